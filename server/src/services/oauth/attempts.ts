import { addMinutes } from 'date-fns/addMinutes';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context.js';
import type { Database } from '../../db/database.js';
import { oauthAttempts, type OAuthAttemptRow } from '../../db/schema/oauth.js';
import type { OAuthProvider, OAuthProviderName } from '../../gateways/oauth/OAuthProvider.js';
import { ApiError } from '../../lib/apiError.js';
import { generateToken, hashToken } from '../../lib/tokens.js';
import type { OAuthCallbackParameters, StartOAuthQuery } from '../../schemas/oauth.js';
import { issueOneTimeCode } from './oneTimeCodes.js';

const ATTEMPT_LIFETIME_MINUTES = 15;

type AttemptResult = { code: string } | { error: 'access_denied' | 'server_error' };

/** Records the app's request and returns the URL of the provider's sign-in page. */
export function startAttempt(
  context: AppContext,
  providerName: OAuthProviderName,
  query: StartOAuthQuery,
): string {
  const { config, db, clock } = context;
  const provider = getProvider(context, providerName);
  if (!config.oauthReturnUrls.includes(query.redirect_uri)) {
    throw new ApiError('invalid_return_url', `redirect_uri (${query.redirect_uri}) is not allowed`);
  }

  const state = generateToken();
  const nonce = generateToken();
  const codeVerifier = generateToken();
  db.insert(oauthAttempts)
    .values({
      stateHash: hashToken(state),
      provider: providerName,
      nonce,
      codeVerifier,
      appReturnUrl: query.redirect_uri,
      appState: query.state,
      appCodeChallenge: query.code_challenge,
      expiresAt: addMinutes(clock.now(), ATTEMPT_LIFETIME_MINUTES),
    })
    .run();
  const callbackUrl = getCallbackUrl(context, providerName);
  return provider.buildAuthorizationUrl({ callbackUrl, state, nonce, codeVerifier }).href;
}

/** Handles the provider's callback. Returns the app's return URL with `code` or `error` added. */
export async function completeAttempt(
  context: AppContext,
  providerName: OAuthProviderName,
  parameters: OAuthCallbackParameters,
): Promise<string> {
  const attempt = consumeAttempt(context.db, providerName, parameters.state);
  let result: AttemptResult;
  try {
    result = await processCallback(context, attempt, parameters);
  } catch (error) {
    context.logger.warn({ err: error, provider: providerName }, 'Provider sign-in failed');
    result = { error: 'server_error' };
  }
  const query = new URLSearchParams({ state: attempt.appState, ...result });
  return `${attempt.appReturnUrl}?${query.toString()}`;
}

function consumeAttempt(
  db: Database,
  providerName: OAuthProviderName,
  state: string,
): OAuthAttemptRow {
  const attempt = db
    .delete(oauthAttempts)
    .where(
      and(eq(oauthAttempts.stateHash, hashToken(state)), eq(oauthAttempts.provider, providerName)),
    )
    .returning()
    .get();
  if (!attempt) {
    throw new ApiError('invalid_oauth_state', `state matches no pending ${providerName} sign-in`);
  }
  return attempt;
}

async function processCallback(
  context: AppContext,
  attempt: OAuthAttemptRow,
  parameters: OAuthCallbackParameters,
): Promise<AttemptResult> {
  const provider = getProvider(context, attempt.provider);
  if (parameters.error === provider.cancellationError) return { error: 'access_denied' };
  if (attempt.expiresAt <= context.clock.now()) {
    throw new Error(`Sign-in attempt is older than ${ATTEMPT_LIFETIME_MINUTES} minutes`);
  }

  const request = {
    callbackUrl: getCallbackUrl(context, attempt.provider),
    state: parameters.state,
    nonce: attempt.nonce,
    codeVerifier: attempt.codeVerifier,
  };
  const profile = await provider.fetchProfile(request, parameters);
  return { code: issueOneTimeCode(context, attempt, profile) };
}

function getProvider(
  { oauthProviders }: AppContext,
  providerName: OAuthProviderName,
): OAuthProvider {
  const provider = oauthProviders[providerName];
  if (!provider) {
    throw new ApiError(
      'oauth_provider_unavailable',
      `provider (${providerName}) is not configured`,
    );
  }
  return provider;
}

function getCallbackUrl({ config }: AppContext, providerName: OAuthProviderName): string {
  return `${config.publicUrl}/auth/oauth/${providerName}/callback`;
}
