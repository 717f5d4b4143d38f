import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RequestError } from '../../components/RequestError';
import { useConfirmOAuthEmail, useRequestOAuthEmailCode } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { AuthStep } from './AuthStep';
import { CodeActions } from './CodeActions';
import { CodeField } from './CodeField';
import { codeFormSchema } from './formSchemas';
import { RestartSignInButton } from './RestartSignInButton';

export function OAuthEmailCodeScreen({ route }: AuthScreenProps<'OAuthEmailCode'>): ReactElement {
  const { pendingToken, email, displayName } = route.params;
  const { t } = useTranslation();
  const codeRequest = useRequestOAuthEmailCode(pendingToken);
  const confirmation = useConfirmOAuthEmail();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const submitForm = form.handleSubmit(({ code }) => {
    if (!confirmation.isPending) confirmation.mutate({ pendingToken, email, displayName, code });
  });
  return (
    <AuthStep title={t('auth.code.title')} message={t('auth.oauth.codeMessage', { email })}>
      <CodeField control={form.control} name="code" onComplete={submitForm} />
      <RequestError error={confirmation.error} onRetry={submitForm} />
      <Button
        label={t('auth.oauth.submit')}
        loading={confirmation.isPending}
        onPress={submitForm}
      />
      <RestartSignInButton error={codeRequest.error ?? confirmation.error} />
      <CodeActions email={email} codeRequest={codeRequest} />
    </AuthStep>
  );
}
