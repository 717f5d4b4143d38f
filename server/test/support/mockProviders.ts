import express from 'express';
import type { MockAccount } from '../../dev/mockOAuth/accounts.js';
import { createMockOAuth, createProvidersForMock } from '../../dev/mockOAuth/mockOAuth.js';
import type { OAuthProvider } from '../../src/gateways/oauth/OAuthProvider.js';
import { startLoopbackServer } from './loopbackServer.js';

export const PROVIDER_SUBJECT = 'subject-1';

export const AUTHORIZATION_REQUEST = {
  callbackUrl: 'https://kabino.test/auth/oauth/callback',
  state: 'server-state',
  nonce: 'server-nonce',
  codeVerifier: 'v'.repeat(43),
};

export type ConsentForm = { subject: string } | { outcome: 'cancel' | 'error' };

/** Starts the three mocks with one shared account. A test can mutate `account` between sign-ins. */
export async function startMockProviders(overrides: Partial<MockAccount> = {}) {
  const account: MockAccount = {
    subject: PROVIDER_SUBJECT,
    firstName: 'Maja',
    lastName: 'Lind',
    email: 'maja@example.com',
    ...overrides,
  };
  const mock = createMockOAuth({ apple: [account], google: [account], facebook: [account] });
  const origin = await startLoopbackServer(express().use(mock.router));
  const origins = { browserOrigin: origin, backChannelOrigin: origin };
  return { account, origins, mockApple: mock.apple, providers: createProvidersForMock(origins) };
}

/** Submits the consent page and returns the callback request that a browser would send next. */
export async function submitConsent(
  authorizationUrl: URL | string,
  form: ConsentForm = { subject: PROVIDER_SUBJECT },
) {
  const response = await fetch(authorizationUrl, {
    method: 'POST',
    headers: { Accept: 'application/json' },
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  const location = response.headers.get('Location');
  if (location !== null) {
    return { method: 'GET', parameters: Object.fromEntries(new URL(location).searchParams) };
  }
  if (!response.ok) throw new Error(`Authorization request rejected: ${await response.text()}`);
  const { parameters } = (await response.json()) as { parameters: Record<string, string> };
  return { method: 'POST', parameters };
}

export async function authorizeAndFetchProfile(
  provider: OAuthProvider,
  parameterOverrides: Record<string, string> = {},
) {
  const { parameters } = await submitConsent(provider.buildAuthorizationUrl(AUTHORIZATION_REQUEST));
  return provider.fetchProfile(AUTHORIZATION_REQUEST, { ...parameters, ...parameterOverrides });
}
