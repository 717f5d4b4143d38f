import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../hooks/useFormatter';
import { useIsOnline } from '../hooks/useIsOnline';
import { useToday } from '../hooks/useToday';
import { formatLastUpdate, getLastUpdate } from '../offline/lastUpdate';
import { Banner } from './Banner';
import { Text } from './Text';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Banner icon="cloud-offline-outline" tone="warning">
      <Text variant="callout" weight="semibold" color="warning">
        {t('offline.title')}
      </Text>
      <LastUpdate />
    </Banner>
  );
}

function LastUpdate(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const lastUpdate = getLastUpdate(useQueryClient());
  if (!lastUpdate) return null;
  return (
    <Text variant="caption" color="warning">
      {` · ${formatLastUpdate(lastUpdate, today, t, formatter)}`}
    </Text>
  );
}
