import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { CodeField } from './CodeField';
import { newPasswordFormSchema, type NewPasswordValues } from './formSchemas';
import { usePasswordInputProps } from './usePasswordInputProps';

interface NewPasswordFormProps {
  submitLabel: string;
  isSubmitting: boolean;
  error: Error | null;
  onSubmit: (values: NewPasswordValues) => void;
}

/** The password goes with the mailed code, so that no unverified address ever has one. */
export function NewPasswordForm({
  submitLabel,
  isSubmitting,
  error,
  onSubmit,
}: NewPasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const passwordInputProps = usePasswordInputProps();
  const form = useSchemaForm(newPasswordFormSchema, { code: '', password: '' });
  const hint = t('auth.passwordHint', { limit: newPasswordFormSchema.shape.password.minLength });
  const submitForm = form.handleSubmit((values) => {
    if (!isSubmitting) onSubmit(values);
  });
  return (
    <>
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <Section hint={form.formState.errors.password ? undefined : hint}>
        <RowGroup>
          <FormTextField
            {...passwordInputProps}
            control={form.control}
            name="password"
            label={t('auth.newPassword')}
            autoComplete="new-password"
            onSubmitEditing={submitForm}
          />
        </RowGroup>
      </Section>
      <RequestError error={error} onRetry={submitForm} />
      <Button label={submitLabel} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
