import { createHmac } from 'node:crypto';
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
  type ClientCredentials,
  type ProviderEndpoints,
} from './openIdClient.js';

export interface FacebookEndpoints extends ProviderEndpoints {
  profileUrl: string;
}

export function getFacebookEndpoints(graphVersion: string): FacebookEndpoints {
  return {
    issuer: 'https://www.facebook.com',
    authorizationUrl: `https://www.facebook.com/${graphVersion}/dialog/oauth`,
    tokenUrl: `https://graph.facebook.com/${graphVersion}/oauth/access_token`,
    profileUrl: `https://graph.facebook.com/${graphVersion}/me`,
  };
}

const graphUserSchema = z.object({
  id: z.string().min(1),
  name: z.string().optional(),
  email: z.string().optional(),
});

/** Uses the classic OAuth flow, since Facebook documents PKCE only for its OIDC variant. */
export class FacebookOAuthProvider implements OAuthProvider {
  readonly cancellationError = 'access_denied';
  private readonly configuration: client.Configuration;

  constructor(
    private readonly credentials: ClientCredentials,
    private readonly endpoints: FacebookEndpoints,
  ) {
    const { clientId, clientSecret } = credentials;
    this.configuration = createClientConfiguration(endpoints, clientId, clientSecret);
  }

  buildAuthorizationUrl(request: AuthorizationRequest): URL {
    return client.buildAuthorizationUrl(this.configuration, {
      redirect_uri: request.callbackUrl,
      scope: 'email',
      state: request.state,
    });
  }

  async fetchProfile(
    request: AuthorizationRequest,
    parameters: CallbackParameters,
  ): Promise<ProviderProfile> {
    const tokens = await client.authorizationCodeGrant(
      this.configuration,
      buildResponseUrl(request, parameters),
      { expectedState: request.state },
    );
    const user = await this.fetchGraphUser(tokens.access_token);
    return {
      subject: user.id,
      email: user.email ?? null,
      // The Graph API has no usable verification flag.
      isEmailVerified: false,
      displayName: user.name ?? null,
      refreshToken: null,
    };
  }

  private async fetchGraphUser(accessToken: string): Promise<z.infer<typeof graphUserSchema>> {
    const url = new URL(this.endpoints.profileUrl);
    url.searchParams.set('fields', 'id,name,email');
    url.searchParams.set(
      'appsecret_proof',
      createHmac('sha256', this.credentials.clientSecret).update(accessToken).digest('hex'),
    );
    const response = await client.fetchProtectedResource(
      this.configuration,
      accessToken,
      url,
      'GET',
    );
    if (!response.ok) {
      throw new Error(`Facebook Graph API responded with status ${response.status}`);
    }
    return graphUserSchema.parse(await response.json());
  }
}
