import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetryable } from '../api/failure';
import { useErrorMessage } from '../hooks/useErrorMessage';
import { InlineError } from './InlineError';
import { TextButton } from './TextButton';

interface RequestErrorProps {
  /** A mutation's `error`. Null renders nothing. */
  error: Error | null;
  /** Offered when repeating the same request can succeed. */
  onRetry?: () => void;
}

export function RequestError({ error, onRetry }: RequestErrorProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <View>
      <InlineError message={getErrorMessage(error)} />
      {onRetry && isRetryable(error) && (
        <TextButton label={t('common.retry')} onPress={onRetry} style={styles.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ retry: { alignSelf: 'flex-start', marginLeft: 28 } });
