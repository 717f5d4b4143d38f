import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useInviteLink } from '../../store/inviteLink';
import { useSession } from '../../store/session';

export function SignInNotices(): ReactElement {
  const { t } = useTranslation();
  const { hasExpired } = useSession();
  const { token: inviteToken } = useInviteLink();
  return (
    <>
      <OfflineBanner />
      {hasExpired && (
        <Banner icon="log-out-outline" tone="neutral">
          {t('errors.unauthenticated')}
        </Banner>
      )}
      {!!inviteToken && (
        <Banner icon="mail-open-outline" tone="neutral">
          {t('auth.signIn.pendingInvite')}
        </Banner>
      )}
    </>
  );
}
