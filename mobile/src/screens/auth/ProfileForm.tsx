import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { emailInputProps } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import type { CodeMutation } from '../../hooks/auth';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { profileFormSchema, type ProfileValues } from './formSchemas';

interface ProfileFormProps {
  defaultValues: ProfileValues;
  codeRequest: CodeMutation;
  onCodeSent: (profile: ProfileValues) => void;
}

/** Asks for a name and an email address, and mails a code to that address. */
export function ProfileForm({
  defaultValues,
  codeRequest,
  onCodeSent,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm(profileFormSchema, defaultValues);
  useDiscardConfirmation(form.formState.isDirty && !codeRequest.isSuccess);
  const submitForm = form.handleSubmit((profile) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(profile.email, { onSuccess: () => onCodeSent(profile) });
  });
  return (
    <>
      <RowGroup>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('auth.name')}
          icon="person-outline"
          autoFocus={!defaultValues.displayName}
          autoCapitalize="words"
          autoComplete="name"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('email')}
        />
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('common.email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </RowGroup>
      <RequestError error={codeRequest.error} onRetry={submitForm} />
      <Button label={t('auth.code.send')} loading={codeRequest.isPending} onPress={submitForm} />
    </>
  );
}
