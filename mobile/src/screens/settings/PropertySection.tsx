import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LeavePropertySection } from '../../components/LeavePropertySection';
import { ListRow } from '../../components/ListRow';
import { QueryFallback } from '../../components/QueryFallback';
import { RowGroup } from '../../components/RowGroup';
import { SkeletonRows } from '../../components/SkeletonRows';
import { usePropertyQuery } from '../../hooks/properties';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { BookingWindowSection } from './BookingWindowSection';

export function PropertySection({ propertyId }: { propertyId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const propertyQuery = usePropertyQuery(propertyId);
  useRefetchOnFocus(propertyQuery.refetch);
  const property = propertyQuery.data;
  if (!property)
    return <QueryFallback query={propertyQuery} skeleton={<SkeletonRows rowCount={2} />} />;

  return (
    <>
      <BookingWindowSection property={property} />
      {property.permissions.includes('manageSettings') ? (
        <RowGroup>
          <ListRow
            title={t('settings.property.title')}
            chevron
            disabled={!isOnline}
            onPress={() => navigation.navigate('PropertySettings', { propertyId })}
          />
          {property.permissions.includes('deleteProperty') && (
            <ListRow
              title={t('settings.deleteProperty.title')}
              titleColor="danger"
              disabled={!isOnline}
              onPress={() => navigation.navigate('DeleteProperty', { propertyId })}
            />
          )}
        </RowGroup>
      ) : (
        <LeavePropertySection property={property} />
      )}
    </>
  );
}
