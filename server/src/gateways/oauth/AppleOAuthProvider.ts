import type { KeyObject } from 'node:crypto';
import { SignJWT } from 'jose';
import * as client from 'openid-client';
import { z } from 'zod';
import type {
  AuthorizationRequest,
  CallbackParameters,
  OAuthProvider,
  ProviderProfile,
} from './OAuthProvider.js';
import {
  buildResponseUrl,
  createClientConfiguration,
  type ProviderEndpoints,
} from './openIdClient.js';

export interface AppleCredentials {
  /** The Services ID, not the bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

const APPLE_ENDPOINTS: ProviderEndpoints = {
  issuer: 'https://appleid.apple.com',
  authorizationUrl: 'https://appleid.apple.com/auth/authorize',
  tokenUrl: 'https://appleid.apple.com/auth/token',
  jwksUrl: 'https://appleid.apple.com/auth/keys',
  revocationUrl: 'https://appleid.apple.com/auth/revoke',
};

const claimsSchema = z.object({
  sub: z.string().min(1),
  email: z.string().optional(),
  // Apple sends either a boolean or the string "true" or "false".
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const userParameterSchema = z.object({
  name: z.object({ firstName: z.string().nullish(), lastName: z.string().nullish() }),
});

export class AppleOAuthProvider implements OAuthProvider {
  readonly cancellationError = 'user_cancelled_authorize';

  constructor(
    private readonly credentials: AppleCredentials,
    private readonly endpoints: ProviderEndpoints = APPLE_ENDPOINTS,
  ) {}

  // Apple does not document PKCE, so the nonce binds the ID token to this request.
  buildAuthorizationUrl(request: AuthorizationRequest): URL {
    const configuration = createClientConfiguration(this.endpoints, this.credentials.clientId);
    const url = client.buildAuthorizationUrl(configuration, {
      redirect_uri: request.callbackUrl,
      response_mode: 'form_post',
      scope: 'name email',
      state: request.state,
      nonce: request.nonce,
    });
    // Apple specifies %20 between scopes; URLSearchParams encodes a space as "+".
    url.search = url.search.replaceAll('+', '%20');
    return url;
  }

  async fetchProfile(
    request: AuthorizationRequest,
    parameters: CallbackParameters,
  ): Promise<ProviderProfile> {
    const configuration = await this.createAuthenticatedConfiguration();
    client.enableNonRepudiationChecks(configuration);
    const tokens = await client.authorizationCodeGrant(
      configuration,
      buildResponseUrl(request, parameters),
      { expectedState: request.state, expectedNonce: request.nonce },
    );
    const claims = claimsSchema.parse(tokens.claims());
    return {
      subject: claims.sub,
      email: claims.email ?? null,
      isEmailVerified: claims.email_verified,
      displayName: parseDisplayName(parameters.user),
      refreshToken: tokens.refresh_token ?? null,
    };
  }

  async revokeRefreshToken(refreshToken: string): Promise<void> {
    const configuration = await this.createAuthenticatedConfiguration();
    await client.tokenRevocation(configuration, refreshToken, { token_type_hint: 'refresh_token' });
  }

  /** Apple's client secret is an expiring JWT, so each request gets a new one. */
  private async createAuthenticatedConfiguration(): Promise<client.Configuration> {
    const { clientId, teamId, keyId, privateKey } = this.credentials;
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(this.endpoints.issuer)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
    return createClientConfiguration(this.endpoints, clientId, clientSecret);
  }
}

/** `user` is unsigned JSON, sent at first consent only. Nothing but the name is read from it. */
function parseDisplayName(userParameter: string | undefined): string | null {
  if (userParameter === undefined) return null;
  try {
    const { name } = userParameterSchema.parse(JSON.parse(userParameter));
    return [name.firstName, name.lastName].filter(Boolean).join(' ');
  } catch {
    // The name is optional, so a malformed value does not fail the sign-in.
    return null;
  }
}
