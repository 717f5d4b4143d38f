import { OAuth2Server } from 'oauth2-mock-server';
import { allowInsecureRequests } from 'openid-client';
import { describe, expect, it, onTestFinished } from 'vitest';
import { MOCK_GOOGLE_CREDENTIALS } from '../../dev/mockOAuth/mockGoogle.js';
import { GoogleOAuthProvider } from '../../src/gateways/oauth/GoogleOAuthProvider.js';
import {
  AUTHORIZATION_REQUEST,
  authorizeAndFetchProfile,
  PROVIDER_SUBJECT,
  startMockProviders,
} from '../support/mockProviders.js';

async function createProviderForIndependentServer() {
  const server = new OAuth2Server();
  await server.issuer.keys.generate('RS256');
  await server.start(0, '127.0.0.1');
  onTestFinished(() => server.stop());
  const origin = `http://127.0.0.1:${server.address().port}`;
  server.issuer.url = origin;
  return new GoogleOAuthProvider(MOCK_GOOGLE_CREDENTIALS, {
    issuer: origin,
    authorizationUrl: `${origin}/authorize`,
    tokenUrl: `${origin}/token`,
    jwksUrl: `${origin}/jwks`,
    configureClient: allowInsecureRequests,
  });
}

describe('GoogleOAuthProvider', () => {
  it.each(['https://accounts.google.com', 'accounts.google.com'])(
    'returns the profile for the issuer %s',
    async (iss) => {
      const { providers } = await startMockProviders({ claims: { iss } });

      expect(await authorizeAndFetchProfile(providers.google)).toMatchObject({
        subject: PROVIDER_SUBJECT,
        email: 'maja@example.com',
        displayName: 'Maja Lind',
        refreshToken: null,
      });
    },
  );

  it.each([
    { email: 'maja@gmail.com', claims: {}, expected: true },
    { email: 'Maja@GMAIL.com', claims: {}, expected: true },
    {
      email: 'maja@example.com',
      claims: { email_verified: true, hd: 'example.com' },
      expected: true,
    },
    {
      email: 'maja@example.com',
      claims: { email_verified: false, hd: 'example.com' },
      expected: false,
    },
    { email: 'maja@example.com', claims: { email_verified: true }, expected: false },
    { email: 'maja@gmail.com.example.com', claims: { email_verified: true }, expected: false },
  ])(
    'sets isEmailVerified to $expected for $email with $claims',
    async ({ email, claims, expected }) => {
      const { providers } = await startMockProviders({ email, claims });

      expect(await authorizeAndFetchProfile(providers.google)).toMatchObject({
        isEmailVerified: expected,
      });
    },
  );

  it('rejects when the token endpoint returns 400', async () => {
    const { providers } = await startMockProviders();

    await expect(authorizeAndFetchProfile(providers.google, { code: 'unknown' })).rejects.toThrow(
      'status 400',
    );
  });

  it('completes the flow against an independent OpenID Connect implementation', async () => {
    const provider = await createProviderForIndependentServer();
    const response = await fetch(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST), {
      redirect: 'manual',
    });
    const { searchParams } = new URL(response.headers.get('Location') ?? '');

    const profile = await provider.fetchProfile(
      AUTHORIZATION_REQUEST,
      Object.fromEntries(searchParams),
    );

    expect(profile.subject).toBe('johndoe');
  });
});
