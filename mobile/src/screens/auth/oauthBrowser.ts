import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import * as WebBrowser from 'expo-web-browser';
import { getApiUrl } from '../../api/client';
import type { OAuthProvider } from '../../api/generated';
import { APP_SCHEME } from '../../lib/deepLinks';
import { saveOAuthAttempt } from '../../store/oauthAttemptStorage';

interface OAuthResponse {
  state: string;
  code: string | null;
  error: string | null;
}

function getRedirectUri(): string {
  return makeRedirectUri({ native: `${APP_SCHEME}://oauth`, path: 'oauth' });
}

/** Opens the provider's sign-in page. Resolves to the return URL, or null if the browser closed. */
export async function openProviderPage(provider: OAuthProvider): Promise<string | null> {
  const request = new AuthRequest({ clientId: APP_SCHEME, redirectUri: getRedirectUri() });
  const authorizationEndpoint = getApiUrl(`/auth/oauth/${provider}/start`);
  const authorizationUrl = await request.makeAuthUrlAsync({ authorizationEndpoint });
  const { state, codeVerifier, redirectUri } = request;
  if (!codeVerifier) throw new Error('AuthRequest did not generate a codeVerifier');

  await saveOAuthAttempt({ provider, state, codeVerifier });
  const result = await WebBrowser.openAuthSessionAsync(authorizationUrl, redirectUri);
  return result.type === 'success' ? result.url : null;
}

/** Null for a link that is not the return URL of a provider sign-in. */
export function parseReturnUrl(url: string): OAuthResponse | null {
  if (!url.startsWith(getRedirectUri())) return null;
  const { searchParams } = new URL(url);
  const state = searchParams.get('state');
  return state ? { state, code: searchParams.get('code'), error: searchParams.get('error') } : null;
}
