import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import type { PushPermission } from '../../gateways/PushGateway';
import { useRequestPushPermission } from '../../hooks/push';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useGateways } from '../../store/gateways';
import { useToast } from '../../store/toast';

interface PermissionRowProps {
  permission: Exclude<PushPermission, 'granted'>;
}

export function PermissionRow({ permission }: PermissionRowProps): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useGateways();
  const { showError } = useToast();
  const getErrorMessage = useErrorMessage();
  const requestPermission = useRequestPushPermission();

  async function allowNotifications(): Promise<void> {
    try {
      if (permission === 'denied') await systemSettings.openSettings();
      else await requestPermission();
    } catch (error) {
      showError(getErrorMessage(error));
    }
  }

  return (
    <ListRow
      leading={<IconDisc icon="notifications-off-outline" tone="warning" />}
      title={t(`push.${permission}.action`)}
      titleColor="accent"
      subtitle={t(`push.${permission}.message`)}
      chevron
      onPress={allowNotifications}
    />
  );
}
