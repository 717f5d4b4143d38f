import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestOAuthEmailCode } from '../../hooks/auth';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { AuthStep } from './AuthStep';
import { ProfileForm } from './ProfileForm';
import { RestartSignInButton } from './RestartSignInButton';

/** Follows a provider sign-in that returned no email address, or an unverified one. */
export function OAuthEmailScreen({
  navigation,
  route,
}: AuthScreenProps<'OAuthEmail'>): ReactElement {
  const { pendingToken, email, displayName } = route.params;
  const { t } = useTranslation();
  const codeRequest = useRequestOAuthEmailCode(pendingToken);
  return (
    <AuthStep title={t('auth.oauth.emailTitle')} message={t('auth.oauth.emailMessage')}>
      <ProfileForm
        defaultValues={{ displayName, email }}
        codeRequest={codeRequest}
        onCodeSent={(profile) =>
          navigation.navigate('OAuthEmailCode', { pendingToken, ...profile })
        }
      />
      <RestartSignInButton error={codeRequest.error} />
    </AuthStep>
  );
}
