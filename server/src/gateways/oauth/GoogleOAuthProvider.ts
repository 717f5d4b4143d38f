import { createRemoteJWKSet, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as client from 'openid-client';
import { z } from 'zod';
import { calculateCodeChallenge } from '../../lib/pkce.js';
import type {
  AuthorizationRequest,
  CallbackParameters,
  OAuthProvider,
  ProviderProfile,
} from './OAuthProvider.js';
import {
  createClientConfiguration,
  PROVIDER_TIMEOUT_MS,
  type ClientCredentials,
  type ProviderEndpoints,
} from './openIdClient.js';

export interface GoogleEndpoints extends ProviderEndpoints {
  jwksUrl: string;
}

const GOOGLE_ENDPOINTS: GoogleEndpoints = {
  issuer: 'https://accounts.google.com',
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  jwksUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const tokenResponseSchema = z.object({ id_token: z.string() });

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  name: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.boolean().default(false),
  hd: z.string().optional(),
});

type GoogleClaims = z.infer<typeof claimsSchema>;

/**
 * Google's `iss` claim comes with or without "https://". openid-client's code grant accepts one
 * spelling only, so this class posts the token request itself and verifies the ID token with jose.
 */
export class GoogleOAuthProvider implements OAuthProvider {
  readonly cancellationError = 'access_denied';
  private readonly signingKeys: JWTVerifyGetKey;

  constructor(
    private readonly credentials: ClientCredentials,
    private readonly endpoints: GoogleEndpoints = GOOGLE_ENDPOINTS,
  ) {
    this.signingKeys = createRemoteJWKSet(new URL(endpoints.jwksUrl));
  }

  buildAuthorizationUrl(request: AuthorizationRequest): URL {
    const configuration = createClientConfiguration(this.endpoints, this.credentials.clientId);
    return client.buildAuthorizationUrl(configuration, {
      redirect_uri: request.callbackUrl,
      scope: 'openid email profile',
      state: request.state,
      nonce: request.nonce,
      code_challenge: calculateCodeChallenge(request.codeVerifier),
      code_challenge_method: 'S256',
      // RFC 8252, section 8.6: a native app's request is not approved without user interaction.
      prompt: 'select_account',
    });
  }

  async fetchProfile(
    request: AuthorizationRequest,
    { code, error }: CallbackParameters,
  ): Promise<ProviderProfile> {
    if (code === undefined) {
      throw new Error(`Google callback has no code (error: ${error ?? 'none'})`);
    }
    const claims = await this.verifyIdToken(await this.fetchIdToken(request, code), request.nonce);
    return {
      subject: claims.sub,
      email: claims.email ?? null,
      isEmailVerified: isAuthoritativeForEmail(claims),
      displayName: claims.name ?? null,
      refreshToken: null,
    };
  }

  private async fetchIdToken(request: AuthorizationRequest, code: string): Promise<string> {
    const response = await fetch(this.endpoints.tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'authorization_code',
        code,
        code_verifier: request.codeVerifier,
        redirect_uri: request.callbackUrl,
        client_id: this.credentials.clientId,
        client_secret: this.credentials.clientSecret,
      }),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    });
    if (!response.ok) {
      const body = await response.text();
      throw new Error(`Google token endpoint responded with status ${response.status}: ${body}`);
    }
    return tokenResponseSchema.parse(await response.json()).id_token;
  }

  private async verifyIdToken(idToken: string, expectedNonce: string): Promise<GoogleClaims> {
    const { issuer } = this.endpoints;
    const { payload } = await jwtVerify(idToken, this.signingKeys, {
      algorithms: ['RS256'],
      issuer: [issuer, new URL(issuer).host],
      audience: this.credentials.clientId,
      requiredClaims: ['exp'],
      clockTolerance: '30 seconds',
    });
    const claims = claimsSchema.parse(payload);
    if (claims.nonce !== expectedNonce) {
      throw new Error('Google ID token "nonce" claim does not match the authorization request');
    }
    return claims;
  }
}

/** For a mailbox that Google does not host, `email_verified` may describe a previous owner. */
function isAuthoritativeForEmail(claims: GoogleClaims): boolean {
  const isGmailAddress = claims.email?.endsWith('@gmail.com') ?? false;
  const isWorkspaceAddress = claims.email_verified && Boolean(claims.hd);
  return isGmailAddress || isWorkspaceAddress;
}
