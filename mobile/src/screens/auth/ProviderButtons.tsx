import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OAuthProvider } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { RequestError } from '../../components/RequestError';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useCapabilitiesQuery } from '../../hooks/capabilities';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyles } from '../../store/palette';
import { spacing } from '../../theme';
import { useOAuthSignIn, type EmailRequiredHandler } from './useOAuthSignIn';

const PROVIDER_NAMES: Record<OAuthProvider, string> = {
  apple: 'Apple',
  google: 'Google',
  facebook: 'Facebook',
};

interface ProviderButtonsProps {
  onEmailRequired: EmailRequiredHandler;
}

/** A button for each provider that the server has credentials for. */
export function ProviderButtons({ onEmailRequired }: ProviderButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const capabilities = useCapabilitiesQuery();
  const providers = capabilities.data?.oauthProviders ?? [];
  const { startSignIn, activeProvider, browserFailure, exchangeError } =
    useOAuthSignIn(onEmailRequired);
  return (
    <>
      {capabilities.isLoadingError && isOnline && (
        <Banner
          icon="alert-circle-outline"
          tone="neutral"
          action={
            <TextButton color="text" label={t('common.retry')} onPress={capabilities.refetch} />
          }
        >
          {t('auth.oauth.loadFailed')}
        </Banner>
      )}
      {browserFailure?.reason === 'cancelled' && (
        <Banner icon="information-circle-outline" tone="neutral">
          {t('auth.oauth.cancelled', { provider: PROVIDER_NAMES[browserFailure.provider] })}
        </Banner>
      )}
      {browserFailure?.reason === 'failed' && (
        <InlineError
          message={t('auth.oauth.failed', { provider: PROVIDER_NAMES[browserFailure.provider] })}
        />
      )}
      <RequestError error={exchangeError} />
      {providers.map((provider) => (
        <Button
          key={provider}
          variant="inverse"
          icon={`logo-${provider}`}
          label={t('auth.oauth.continue', { provider: PROVIDER_NAMES[provider] })}
          loading={provider === activeProvider}
          disabled={!!activeProvider && provider !== activeProvider}
          onPress={() => startSignIn(provider)}
        />
      ))}
      {providers.length > 0 && <EmailDivider />}
    </>
  );
}

function EmailDivider(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" color="textSecondary">
        {t('auth.signIn.emailDivider')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
}));
