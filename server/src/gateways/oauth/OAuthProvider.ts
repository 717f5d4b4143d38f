export const OAUTH_PROVIDER_NAMES = ['apple', 'google', 'facebook'] as const;

export type OAuthProviderName = (typeof OAUTH_PROVIDER_NAMES)[number];

/** The values that bind a provider's callback to the authorization request that caused it. */
export interface AuthorizationRequest {
  callbackUrl: string;
  state: string;
  nonce: string;
  /** PKCE verifier between this server and the provider; unrelated to the app's verifier. */
  codeVerifier: string;
}

export interface ProviderProfile {
  subject: string;
  email: string | null;
  /** True only if the provider vouches that the user controls `email` at present. */
  isEmailVerified: boolean;
  displayName: string | null;
  /** Set only by providers that require revocation when the account is deleted. */
  refreshToken: string | null;
}

export type CallbackParameters = Record<string, string>;

export interface OAuthProvider {
  /** Value of the callback's `error` parameter when the user cancels. */
  readonly cancellationError: string;
  buildAuthorizationUrl(request: AuthorizationRequest): URL;
  /** Redeems the callback's authorization code. Rejects if any validation fails. */
  fetchProfile(
    request: AuthorizationRequest,
    parameters: CallbackParameters,
  ): Promise<ProviderProfile>;
  revokeRefreshToken?(refreshToken: string): Promise<void>;
}

/** Contains only the providers that are configured. */
export type OAuthProviders = Partial<Record<OAuthProviderName, OAuthProvider>>;
