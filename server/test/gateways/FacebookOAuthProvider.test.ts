import express from 'express';
import { describe, expect, it } from 'vitest';
import { MOCK_FACEBOOK_CREDENTIALS } from '../../dev/mockOAuth/mockFacebook.js';
import { getMockEndpoints } from '../../dev/mockOAuth/mockOAuth.js';
import { FacebookOAuthProvider } from '../../src/gateways/oauth/FacebookOAuthProvider.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import {
  authorizeAndFetchProfile,
  PROVIDER_SUBJECT,
  startMockProviders,
} from '../support/mockProviders.js';

describe('FacebookOAuthProvider', () => {
  it('returns the Graph profile with an unverified email', async () => {
    const { providers } = await startMockProviders();

    expect(await authorizeAndFetchProfile(providers.facebook)).toEqual({
      subject: PROVIDER_SUBJECT,
      email: 'maja@example.com',
      isEmailVerified: false,
      displayName: 'Maja Lind',
      refreshToken: null,
    });
  });

  it('returns a null email for an account without one', async () => {
    const { providers } = await startMockProviders({ email: undefined });

    expect(await authorizeAndFetchProfile(providers.facebook)).toMatchObject({ email: null });
  });

  it('rejects when the token endpoint returns 400', async () => {
    const { providers } = await startMockProviders();

    await expect(
      authorizeAndFetchProfile(providers.facebook, { code: 'unknown' }),
    ).rejects.toMatchObject({ status: 400 });
  });

  it('rejects when the Graph API responds with an error status', async () => {
    const { origins } = await startMockProviders();
    const profileUrl = await startLoopbackServer(
      express().use((_request, response) => response.sendStatus(500)),
    );
    const provider = new FacebookOAuthProvider(MOCK_FACEBOOK_CREDENTIALS, {
      ...getMockEndpoints('facebook', origins),
      profileUrl,
    });

    await expect(authorizeAndFetchProfile(provider)).rejects.toThrow('status 500');
  });
});
