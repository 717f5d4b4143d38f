import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { Property, Stay } from '../../api/generated';
import { queries } from '../../api/queries';
import { useCreateInvite } from '../../hooks/invites';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useToast } from '../../store/toast';

/** Returns a function that asks an owner whether to invite a saved stay's guest, if they are new. */
export function useGuestInviteOffer(property: Property): (stay: Stay) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const getErrorMessage = useErrorMessage();
  const inviteCreation = useCreateInvite();
  const canInvite = property.permissions.includes('manageMembers');
  const { data: invites = [] } = useQuery({ ...queries.invites(property.id), enabled: canInvite });

  function hasPendingInvite(email: string): boolean {
    return invites.some((invite) => invite.status === 'pending' && invite.email === email);
  }

  async function sendInvite(email: string): Promise<void> {
    try {
      const invite = await inviteCreation.mutateAsync({
        propertyId: property.id,
        email,
        role: 'viewer',
      });
      if (invite.sentAt) toast.showSuccess(t('members.invite.sent', { email }));
      else toast.showError(t('stays.invite.notSent'));
    } catch (error) {
      toast.showError(t('stays.invite.failed', { reason: getErrorMessage(error) }));
    }
  }

  return async ({ guestEmail: email, guestUserId }) => {
    if (!email || guestUserId || !canInvite || hasPendingInvite(email)) return;
    const isConfirmed = await requestConfirmation({
      title: t('stays.invite.title'),
      message: t('stays.invite.message', { email, property: property.name }),
      confirmLabel: t('stays.invite.confirm'),
      cancelLabel: t('stays.invite.cancel'),
    });
    if (isConfirmed) await sendInvite(email);
  };
}
