import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { emailInputProps } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { useRequestPasswordReset } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { AuthStep } from './AuthStep';
import { emailFormSchema } from './formSchemas';

export function PasswordResetScreen({
  navigation,
  route,
}: AuthScreenProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useRequestPasswordReset();
  const form = useSchemaForm(emailFormSchema, { email: route.params.email });
  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => navigation.navigate('PasswordResetCode', { email }),
    });
  });
  return (
    <AuthStep title={t('auth.reset.title')} message={t('auth.reset.message')}>
      <RowGroup>
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('common.email')}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </RowGroup>
      <RequestError error={codeRequest.error} onRetry={submitForm} />
      <Button label={t('auth.code.send')} loading={codeRequest.isPending} onPress={submitForm} />
    </AuthStep>
  );
}
