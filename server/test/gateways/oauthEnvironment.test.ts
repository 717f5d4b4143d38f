import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createOAuthProviders } from '../../src/gateways/oauth/oauthEnvironment.js';
import { AUTHORIZATION_REQUEST } from '../support/mockProviders.js';

function generatePem(namedCurve: string) {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}

const APPLE = {
  APPLE_CLIENT_ID: 'services-id',
  APPLE_TEAM_ID: 'team-id',
  APPLE_KEY_ID: 'key-id',
  APPLE_PRIVATE_KEY: generatePem('P-256'),
};
const GOOGLE = { GOOGLE_CLIENT_ID: 'client-id', GOOGLE_CLIENT_SECRET: 'client-secret' };
const FACEBOOK = { FACEBOOK_CLIENT_ID: 'app-id', FACEBOOK_CLIENT_SECRET: 'app-secret' };

describe('createOAuthProviders', () => {
  it('treats empty variables as unset', () => {
    expect(createOAuthProviders({ GOOGLE_CLIENT_ID: '', GOOGLE_CLIENT_SECRET: '' })).toEqual({});
  });

  it('creates only the configured providers', () => {
    expect(Object.keys(createOAuthProviders({ ...GOOGLE, PORT: '3000' }))).toEqual(['google']);
  });

  it.each([
    ['apple', 'https://appleid.apple.com/auth/authorize?'],
    ['google', 'https://accounts.google.com/o/oauth2/v2/auth?'],
    ['facebook', 'https://www.facebook.com/v26.0/dialog/oauth?'],
  ] as const)('uses the production authorization endpoint of %s', (providerName, expectedUrl) => {
    const provider = createOAuthProviders({ ...APPLE, ...GOOGLE, ...FACEBOOK })[providerName];

    expect(provider?.buildAuthorizationUrl(AUTHORIZATION_REQUEST).href).toContain(expectedUrl);
  });

  it('applies FACEBOOK_GRAPH_VERSION', () => {
    const { facebook } = createOAuthProviders({ ...FACEBOOK, FACEBOOK_GRAPH_VERSION: 'v27.0' });

    expect(facebook?.buildAuthorizationUrl(AUTHORIZATION_REQUEST).pathname).toBe(
      '/v27.0/dialog/oauth',
    );
  });

  it.each(Object.keys({ ...APPLE, ...GOOGLE, ...FACEBOOK }))(
    'throws when only %s is missing',
    (variableName) => {
      const environment = { ...APPLE, ...GOOGLE, ...FACEBOOK, [variableName]: undefined };

      expect(() => createOAuthProviders(environment)).toThrow(variableName);
    },
  );

  it('accepts APPLE_PRIVATE_KEY with escaped line breaks', () => {
    const environment = {
      ...APPLE,
      APPLE_PRIVATE_KEY: APPLE.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n'),
    };

    expect(createOAuthProviders(environment)).toHaveProperty('apple');
  });

  it.each([
    { description: 'a file path', value: '/etc/kabino/AuthKey.p8' },
    { description: 'a P-384 key', value: generatePem('P-384') },
  ])('throws when APPLE_PRIVATE_KEY is $description', ({ value }) => {
    expect(() => createOAuthProviders({ ...APPLE, APPLE_PRIVATE_KEY: value })).toThrow(
      'APPLE_PRIVATE_KEY',
    );
  });
});
