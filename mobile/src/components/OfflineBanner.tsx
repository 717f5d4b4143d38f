import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useIsOnline';
import { Banner } from './Banner';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner icon="cloud-offline-outline" tone="warning">
      {t('offline.title')}
    </Banner>
  );
}
