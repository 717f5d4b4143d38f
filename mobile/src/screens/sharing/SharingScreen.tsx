import type { ReactElement } from 'react';
import { FeedResetBanner } from '../../components/FeedResetBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePropertyQuery } from '../../hooks/properties';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { AppScreenProps } from '../../navigation/routes';
import { FeedLinkCard } from './FeedLinkCard';
import { ImportSection } from './ImportSection';
import { ResetLinkSection } from './ResetLinkSection';
import { SubscribeSection } from './SubscribeSection';

export function SharingScreen({ route }: AppScreenProps<'Sharing'>): ReactElement {
  const propertyQuery = usePropertyQuery(route.params.propertyId);
  const property = propertyQuery.data;
  useRefetchOnFocus(propertyQuery.refetch);

  if (!property) {
    return (
      <Screen>
        <QueryFallback query={propertyQuery} />
      </Screen>
    );
  }
  return (
    <Screen onRefresh={propertyQuery.refetch}>
      <FeedResetBanner property={property} />
      <FeedLinkCard feedUrl={property.feedUrl} />
      <SubscribeSection feedUrl={property.feedUrl} />
      {property.permissions.includes('importStays') && <ImportSection property={property} />}
      {property.permissions.includes('resetFeed') && <ResetLinkSection propertyId={property.id} />}
    </Screen>
  );
}
