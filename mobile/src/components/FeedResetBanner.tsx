import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../api/generated';
import { useDismissNotice } from '../hooks/notices';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { Banner } from './Banner';
import { TextButton } from './TextButton';

interface FeedResetBannerProps {
  property: Property;
  /** Adds a button that opens Sharing & sync. */
  withAction?: boolean;
}

export function FeedResetBanner({
  property,
  withAction,
}: FeedResetBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dismissal = useDismissNotice(property.id);
  if (!property.notices.includes('feedReset')) return null;

  const action = withAction && (
    <TextButton
      label={t('sharing.resetNotice.action')}
      onPress={() => navigation.navigate('Sharing', { propertyId: property.id })}
    />
  );
  return (
    <Banner
      icon="link-outline"
      tone="accent"
      action={action}
      onDismiss={() => dismissal.mutate('feedReset')}
    >
      {t('sharing.resetNotice.message')}
    </Banner>
  );
}
