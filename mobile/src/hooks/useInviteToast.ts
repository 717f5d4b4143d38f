import { useTranslation } from 'react-i18next';
import type { Invite } from '../api/generated';
import { useToast } from '../store/toast';

/** Returns a function that reports whether the server could mail a saved invite. */
export function useInviteToast(): (invite: Invite) => void {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  return ({ email, sentAt }) => {
    if (sentAt) showSuccess(t('members.invite.sent', { email }));
    else showError(t('members.invite.sendFailed'));
  };
}
