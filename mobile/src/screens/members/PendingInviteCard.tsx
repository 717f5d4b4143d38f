import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '../../api/generated';
import { Badge } from '../../components/Badge';
import { ButtonRow } from '../../components/ButtonRow';
import { IconDisc } from '../../components/IconDisc';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { useCancelInvite, useResendInvite } from '../../hooks/invites';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useInviteToast } from '../../hooks/useInviteToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../store/toast';

export function PendingInviteCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const showInviteToast = useInviteToast();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const resendMutation = useResendInvite(invite);
  const cancellation = useCancelInvite(invite);
  const { email } = invite;

  // A toast, because the card unmounts if the invite is no longer pending or the user was demoted.
  const showRequestError = (error: Error): void => showError(getErrorMessage(error));

  function resendInvite(): void {
    resendMutation.mutate(undefined, { onSuccess: showInviteToast, onError: showRequestError });
  }

  async function cancelInvite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('members.invite.cancelTitle'),
      message: t('members.invite.cancelMessage', { email }),
      confirmLabel: t('members.invite.cancel'),
      cancelLabel: t('members.invite.keep'),
      destructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(undefined, {
      onSuccess: () => showSuccess(t('members.invite.cancelled')),
      onError: showRequestError,
    });
  }

  return (
    <RowGroup>
      <DeliveryStatusRow invite={invite} />
      <ButtonRow>
        <TextButton
          label={t('members.invite.resend')}
          accessibilityLabel={t('members.invite.resendLabel', { email })}
          loading={resendMutation.isPending}
          disabled={!isOnline || cancellation.isPending}
          onPress={resendInvite}
        />
        <TextButton
          color="danger"
          label={t('members.invite.cancel')}
          accessibilityLabel={t('members.invite.cancelLabel', { email })}
          loading={cancellation.isPending}
          disabled={!isOnline || resendMutation.isPending}
          onPress={cancelInvite}
        />
      </ButtonRow>
    </RowGroup>
  );
}

function DeliveryStatusRow({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatter();
  const role = t(`common.roles.${invite.role}`);
  if (!invite.sentAt) {
    return (
      <ListRow
        accessible
        title={invite.email}
        subtitle={role}
        leading={<IconDisc icon="alert" tone="danger" />}
        trailing={<Badge label={t('members.invite.notSent')} tone="danger" />}
      />
    );
  }
  return (
    <ListRow
      accessible
      title={invite.email}
      subtitle={t('members.invite.sentStatus', { role, timeAgo: formatTimeAgo(invite.sentAt) })}
      leading={<IconDisc icon="mail-outline" tone="warning" />}
    />
  );
}
