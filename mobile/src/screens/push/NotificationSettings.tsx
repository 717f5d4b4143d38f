import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { usePropertiesQuery } from '../../hooks/properties';
import { useIsPushAvailable, usePushPermission } from '../../hooks/push';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { PermissionRow } from './PermissionRow';
import { PushSwitchRow } from './PushSwitchRow';

export function NotificationSettings(): ReactElement | null {
  const { t } = useTranslation();
  const isPushAvailable = useIsPushAvailable();
  const permission = usePushPermission();
  const { data: properties = [], refetch } = usePropertiesQuery();
  useRefetchOnFocus(refetch);
  if (!isPushAvailable || properties.length === 0) return null;

  // `pushEnabled` belongs to the account, so it can be on before this device has been asked.
  const isPermissionMissing =
    permission === 'denied' ||
    (permission === 'undetermined' && properties.some(({ pushEnabled }) => pushEnabled));
  return (
    <Section title={t('push.title')} hint={t('push.hint')}>
      <RowGroup>
        {properties.map((property) => (
          <PushSwitchRow key={property.id} property={property} />
        ))}
        {isPermissionMissing && <PermissionRow permission={permission} />}
      </RowGroup>
    </Section>
  );
}
