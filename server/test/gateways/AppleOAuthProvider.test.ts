import { generateKeyPairSync } from 'node:crypto';
import { assert, describe, expect, it } from 'vitest';
import { MOCK_APPLE_CREDENTIALS } from '../../dev/mockOAuth/MockApple.js';
import { getMockEndpoints } from '../../dev/mockOAuth/mockOAuth.js';
import { AppleOAuthProvider } from '../../src/gateways/oauth/AppleOAuthProvider.js';
import {
  AUTHORIZATION_REQUEST,
  authorizeAndFetchProfile,
  PROVIDER_SUBJECT,
  startMockProviders,
} from '../support/mockProviders.js';

describe('AppleOAuthProvider', () => {
  it('separates scopes with %20', () => {
    const provider = new AppleOAuthProvider(MOCK_APPLE_CREDENTIALS);

    expect(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST).search).toContain(
      'scope=name%20email',
    );
  });

  it('returns the profile with the name at first consent', async () => {
    const { providers } = await startMockProviders();

    expect(await authorizeAndFetchProfile(providers.apple)).toMatchObject({
      subject: PROVIDER_SUBJECT,
      email: 'maja@example.com',
      isEmailVerified: true,
      displayName: 'Maja Lind',
    });
  });

  it('returns no name after the first consent', async () => {
    const { providers } = await startMockProviders();
    await authorizeAndFetchProfile(providers.apple);

    expect(await authorizeAndFetchProfile(providers.apple)).toMatchObject({ displayName: null });
  });

  it.each([
    { claim: true, expected: true },
    { claim: 'true', expected: true },
    { claim: false, expected: false },
    { claim: 'false', expected: false },
    { claim: undefined, expected: false },
  ])('reads email_verified $claim as $expected', async ({ claim, expected }) => {
    const { providers } = await startMockProviders({ claims: { email_verified: claim } });

    expect(await authorizeAndFetchProfile(providers.apple)).toMatchObject({
      isEmailVerified: expected,
    });
  });

  it('ignores the email in the unsigned user parameter', async () => {
    const { providers } = await startMockProviders({ email: undefined });
    const user = JSON.stringify({ name: { firstName: 'Maja' }, email: 'other@example.com' });

    expect(await authorizeAndFetchProfile(providers.apple, { user })).toMatchObject({
      email: null,
      displayName: 'Maja',
    });
  });

  it.each(['{', '{}', 'null'])('returns no name for the user parameter %s', async (user) => {
    const { providers } = await startMockProviders();

    expect(await authorizeAndFetchProfile(providers.apple, { user })).toMatchObject({
      displayName: null,
    });
  });

  it('rejects when the client secret is signed with another key', async () => {
    const { origins } = await startMockProviders();
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const provider = new AppleOAuthProvider(
      { ...MOCK_APPLE_CREDENTIALS, privateKey },
      getMockEndpoints('apple', origins),
    );

    await expect(authorizeAndFetchProfile(provider)).rejects.toMatchObject({
      error_description: 'signature verification failed',
    });
  });

  it('revokes the consent with the refresh token', async () => {
    const { providers, mockApple } = await startMockProviders();
    const { refreshToken } = await authorizeAndFetchProfile(providers.apple);
    assert(refreshToken !== null);

    await providers.apple.revokeRefreshToken?.(refreshToken);

    expect(mockApple.authorizedSubjects.size).toBe(0);
  });
});
