import { Router, type NextFunction, type Request, type Response } from 'express';
import { allowInsecureRequests } from 'openid-client';
import { AppleOAuthProvider } from '../../src/gateways/oauth/AppleOAuthProvider.js';
import {
  FacebookOAuthProvider,
  type FacebookEndpoints,
} from '../../src/gateways/oauth/FacebookOAuthProvider.js';
import { GoogleOAuthProvider } from '../../src/gateways/oauth/GoogleOAuthProvider.js';
import type { OAuthProviderName, OAuthProviders } from '../../src/gateways/oauth/OAuthProvider.js';
import type { MockAccounts } from './accounts.js';
import { keepPopupOpener } from './keepPopupOpener.js';
import { APPLE_ISSUER, MOCK_APPLE_CREDENTIALS, MockApple } from './MockApple.js';
import { createMockFacebookRouter, MOCK_FACEBOOK_CREDENTIALS } from './mockFacebook.js';
import { createMockGoogleRouter, GOOGLE_ISSUER, MOCK_GOOGLE_CREDENTIALS } from './mockGoogle.js';

const BASE_PATH = '/dev/oauth';
const ISSUERS = {
  apple: APPLE_ISSUER,
  google: GOOGLE_ISSUER,
  facebook: 'https://www.facebook.com',
};

/** Two addresses of the server on which the mock router is mounted. */
export interface MockOrigins {
  /** For the consent page, which a phone must be able to open. */
  browserOrigin: string;
  /** For token, key, profile and revocation requests. */
  backChannelOrigin: string;
}

/** Mount `router` before the app. */
export function createMockOAuth(accounts: MockAccounts): { router: Router; apple: MockApple } {
  const apple = new MockApple(accounts.apple);
  const router = Router()
    .use('/auth/oauth', keepPopupOpener)
    .use(`${BASE_PATH}/apple`, apple.router)
    .use(`${BASE_PATH}/google`, createMockGoogleRouter(accounts.google))
    .use(`${BASE_PATH}/facebook`, createMockFacebookRouter(accounts.facebook))
    .use(BASE_PATH, sendOAuthError);
  return { router, apple };
}

/** Creates the production provider classes with the mock's credentials and endpoints. */
export function createProvidersForMock(origins: MockOrigins): Required<OAuthProviders> {
  return {
    apple: new AppleOAuthProvider(MOCK_APPLE_CREDENTIALS, getMockEndpoints('apple', origins)),
    google: new GoogleOAuthProvider(MOCK_GOOGLE_CREDENTIALS, getMockEndpoints('google', origins)),
    facebook: new FacebookOAuthProvider(
      MOCK_FACEBOOK_CREDENTIALS,
      getMockEndpoints('facebook', origins),
    ),
  };
}

export function getMockEndpoints(
  providerName: OAuthProviderName,
  { browserOrigin, backChannelOrigin }: MockOrigins,
): Required<FacebookEndpoints> {
  const path = `${BASE_PATH}/${providerName}`;
  return {
    issuer: ISSUERS[providerName],
    authorizationUrl: `${browserOrigin}${path}/authorize`,
    tokenUrl: `${backChannelOrigin}${path}/token`,
    jwksUrl: `${backChannelOrigin}${path}/keys`,
    revocationUrl: `${backChannelOrigin}${path}/revoke`,
    profileUrl: `${backChannelOrigin}${path}/me`,
    configureClient: allowInsecureRequests,
  };
}

function sendOAuthError(
  error: Error,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
  } else {
    response.status(400).json({ error: 'invalid_request', error_description: error.message });
  }
}
