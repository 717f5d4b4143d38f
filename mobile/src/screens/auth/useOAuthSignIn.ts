import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  exchangeOAuthCode,
  type OAuthEmailRequired,
  type OAuthProvider,
} from '../../api/generated';
import { useIncomingLinks } from '../../hooks/useIncomingLinks';
import { getCurrentLocale } from '../../i18n/i18n';
import { consumeOAuthAttempt, type OAuthAttempt } from '../../store/oauthAttemptStorage';
import { useSession } from '../../store/session';
import { openProviderPage, parseReturnUrl } from './oauthBrowser';

export type EmailRequiredHandler = (result: OAuthEmailRequired) => void;

/** Why the browser returned without a code. */
interface BrowserFailure {
  provider: OAuthProvider;
  reason: 'cancelled' | 'failed';
}

interface OAuthSignIn {
  startSignIn: (provider: OAuthProvider) => void;
  /** The provider whose sign-in is in progress. */
  activeProvider: OAuthProvider | undefined;
  browserFailure: BrowserFailure | null;
  exchangeError: Error | null;
}

function useCodeExchange(
  onEmailRequired: EmailRequiredHandler,
): UseMutationResult<void, Error, OAuthAttempt & { code: string }> {
  const { startSession } = useSession();
  return useMutation({
    mutationFn: async ({ provider, code, codeVerifier }) => {
      const body = { code, codeVerifier, locale: getCurrentLocale() };
      const { data } = await exchangeOAuthCode({ path: { provider }, body });
      if (data.status === 'authenticated') await startSession(data);
      else onEmailRequired(data);
    },
  });
}

export function useOAuthSignIn(onEmailRequired: EmailRequiredHandler): OAuthSignIn {
  const [browserFailure, setBrowserFailure] = useState<BrowserFailure | null>(null);
  const exchange = useCodeExchange(onEmailRequired);

  async function handleReturnUrl(url: string): Promise<void> {
    const response = parseReturnUrl(url);
    const attempt = response && (await consumeOAuthAttempt(response.state));
    if (!response || !attempt) return;
    if (response.code) {
      exchange.mutate({ ...attempt, code: response.code });
    } else {
      const reason = response.error === 'access_denied' ? 'cancelled' : 'failed';
      setBrowserFailure({ provider: attempt.provider, reason });
    }
  }

  const browser = useMutation({
    mutationFn: async (provider: OAuthProvider) => {
      const returnUrl = await openProviderPage(provider);
      if (returnUrl) await handleReturnUrl(returnUrl);
      else setBrowserFailure({ provider, reason: 'cancelled' });
    },
    onError: (_error, provider) => setBrowserFailure({ provider, reason: 'failed' }),
  });

  // Android can report a closed browser after a successful sign-in, or restart the app with the
  // return URL. In both cases the URL arrives as a link.
  useIncomingLinks((url) => void handleReturnUrl(url));

  const browserProvider = browser.isPending ? browser.variables : undefined;
  return {
    startSignIn: (provider) => {
      setBrowserFailure(null);
      exchange.reset();
      browser.mutate(provider);
    },
    activeProvider: exchange.isPending ? exchange.variables.provider : browserProvider,
    browserFailure: exchange.isIdle ? browserFailure : null,
    exchangeError: exchange.error,
  };
}
