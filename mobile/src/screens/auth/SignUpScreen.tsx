import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestSignUpCode } from '../../hooks/auth';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { AuthStep } from './AuthStep';
import { ProfileForm } from './ProfileForm';

export function SignUpScreen({ navigation, route }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestSignUpCode();
  return (
    <AuthStep title={t('auth.signUp.title')} message={t('auth.signUp.message')}>
      <ProfileForm
        defaultValues={{ displayName: '', email: route.params.email }}
        codeRequest={codeRequest}
        onCodeSent={(profile) => navigation.navigate('SignUpCode', profile)}
      />
    </AuthStep>
  );
}
