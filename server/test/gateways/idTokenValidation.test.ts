import { generateKeyPairSync } from 'node:crypto';
import { inspect } from 'node:util';
import express from 'express';
import { describe, expect, it } from 'vitest';
import { MOCK_JWKS } from '../../dev/mockOAuth/idTokens.js';
import { MOCK_APPLE_CREDENTIALS } from '../../dev/mockOAuth/MockApple.js';
import { MOCK_GOOGLE_CREDENTIALS } from '../../dev/mockOAuth/mockGoogle.js';
import { getMockEndpoints } from '../../dev/mockOAuth/mockOAuth.js';
import { AppleOAuthProvider } from '../../src/gateways/oauth/AppleOAuthProvider.js';
import { GoogleOAuthProvider } from '../../src/gateways/oauth/GoogleOAuthProvider.js';
import { startLoopbackServer } from '../support/loopbackServer.js';
import { authorizeAndFetchProfile, startMockProviders } from '../support/mockProviders.js';

async function createProviderWithUnrelatedKeys(providerName: 'apple' | 'google') {
  const { origins } = await startMockProviders();
  const { publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const keys = MOCK_JWKS.keys.map((key) => ({ ...key, ...publicKey.export({ format: 'jwk' }) }));
  const jwksUrl = await startLoopbackServer(
    express().use((_request, response) => response.json({ keys })),
  );
  const endpoints = { ...getMockEndpoints(providerName, origins), jwksUrl };
  return providerName === 'apple'
    ? new AppleOAuthProvider(MOCK_APPLE_CREDENTIALS, endpoints)
    : new GoogleOAuthProvider(MOCK_GOOGLE_CREDENTIALS, endpoints);
}

// openid-client names the failed check in the error's cause, which `inspect` includes.
describe.each(['apple', 'google'] as const)('%s ID token validation', (providerName) => {
  it.each([
    { claim: 'iss', value: 'https://issuer.test' },
    { claim: 'aud', value: 'other-client-id' },
    { claim: 'nonce', value: 'other-nonce' },
    { claim: 'exp', value: 1 },
  ])('rejects a token whose $claim claim is $value', async ({ claim, value }) => {
    const { providers } = await startMockProviders({ claims: { [claim]: value } });

    const errorText = await authorizeAndFetchProfile(providers[providerName]).catch(inspect);

    expect(errorText).toContain(`"${claim}"`);
  });

  it('rejects a token that no published key has signed', async () => {
    const provider = await createProviderWithUnrelatedKeys(providerName);

    const errorText = await authorizeAndFetchProfile(provider).catch(inspect);

    expect(errorText).toContain('signature verification failed');
  });
});
