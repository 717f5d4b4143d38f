import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RequestError } from '../../components/RequestError';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { CodeMutation } from '../../hooks/auth';
import { useToast } from '../../store/toast';
import { spacing } from '../../theme';

interface CodeActionsProps {
  email: string;
  codeRequest: CodeMutation;
}

/** For a code that has not arrived: resend it, or go back and correct the address. */
export function CodeActions({ email, codeRequest }: CodeActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();

  function resendCode(): void {
    codeRequest.mutate(email, { onSuccess: () => toast.showSuccess(t('auth.code.resent')) });
  }

  return (
    <View style={styles.container}>
      <Text variant="callout" color="textSecondary" align="center">
        {t('auth.code.hint')}
      </Text>
      <View style={styles.actions}>
        <TextButton
          label={t('auth.code.resend')}
          loading={codeRequest.isPending}
          onPress={resendCode}
        />
        <TextButton label={t('auth.code.changeEmail')} onPress={() => navigation.goBack()} />
      </View>
      <RequestError error={codeRequest.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
