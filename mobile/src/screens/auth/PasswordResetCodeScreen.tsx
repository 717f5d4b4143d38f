import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmPasswordReset, useRequestPasswordReset } from '../../hooks/auth';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { useToast } from '../../store/toast';
import { AuthStep } from './AuthStep';
import { CodeActions } from './CodeActions';
import { NewPasswordForm } from './NewPasswordForm';

export function PasswordResetCodeScreen({
  route,
}: AuthScreenProps<'PasswordResetCode'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const toast = useToast();
  const codeRequest = useRequestPasswordReset();
  const confirmation = useConfirmPasswordReset(() => toast.showSuccess(t('auth.reset.saved')));
  return (
    <AuthStep title={t('auth.code.title')} message={t('auth.reset.codeMessage', { email })}>
      <NewPasswordForm
        submitLabel={t('auth.reset.submit')}
        isSubmitting={confirmation.isPending}
        error={confirmation.error}
        onSubmit={(values) => confirmation.mutate({ email, ...values })}
      />
      <CodeActions email={email} codeRequest={codeRequest} />
    </AuthStep>
  );
}
