import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmSignUp, useRequestSignUpCode } from '../../hooks/auth';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { AuthStep } from './AuthStep';
import { CodeActions } from './CodeActions';
import { NewPasswordForm } from './NewPasswordForm';

export function SignUpCodeScreen({ route }: AuthScreenProps<'SignUpCode'>): ReactElement {
  const { email, displayName } = route.params;
  const { t } = useTranslation();
  const codeRequest = useRequestSignUpCode();
  const confirmation = useConfirmSignUp();
  return (
    <AuthStep title={t('auth.code.title')} message={t('auth.signUp.codeMessage', { email })}>
      <NewPasswordForm
        submitLabel={t('auth.signUp.submit')}
        isSubmitting={confirmation.isPending}
        error={confirmation.error}
        onSubmit={(values) => confirmation.mutate({ email, displayName, ...values })}
      />
      <CodeActions email={email} codeRequest={codeRequest} />
    </AuthStep>
  );
}
