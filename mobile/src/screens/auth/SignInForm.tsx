import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { emailInputProps } from '../../components/emailInputProps';
import { FormTextField } from '../../components/FormTextField';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { useSignIn } from '../../hooks/auth';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { spacing } from '../../theme';
import { signInFormSchema } from './formSchemas';
import { usePasswordInputProps } from './usePasswordInputProps';

/** Both handlers receive the address typed so far. */
interface SignInFormProps {
  onForgotPassword: (email: string) => void;
  onCreateAccount: (email: string) => void;
}

export function SignInForm({ onForgotPassword, onCreateAccount }: SignInFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const passwordInputProps = usePasswordInputProps();
  const form = useSchemaForm(signInFormSchema, { email: '', password: '' });
  const submitForm = form.handleSubmit((credentials) => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });
  return (
    <>
      <RowGroup>
        <FormTextField
          {...emailInputProps}
          control={form.control}
          name="email"
          label={t('common.email')}
          textContentType="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...passwordInputProps}
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={submitForm}
        />
      </RowGroup>
      <RequestError error={signIn.error} onRetry={submitForm} />
      <Button label={t('auth.signIn.submit')} loading={signIn.isPending} onPress={submitForm} />
      <View style={styles.links}>
        <TextButton
          color="text"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => onForgotPassword(form.getValues('email'))}
        />
        <TextButton
          color="text"
          label={t('auth.signIn.createAccount')}
          onPress={() => onCreateAccount(form.getValues('email'))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
  },
});
