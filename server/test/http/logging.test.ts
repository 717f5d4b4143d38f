import { describe, expect, it } from 'vitest';
import { EMAIL, PASSWORD, signUp } from '../auth/authRequests.js';
import { setUpProperty } from '../support/factories.js';
import { setUpInvites } from '../support/invites.js';
import { setUpOAuth } from '../support/oauthFlow.js';
import { startTestServer } from '../support/testServer.js';

describe('the request log', () => {
  it('has the method, route pattern, status and user of a request', async () => {
    const { server, owner, property } = await setUpProperty();

    await owner.api.get(`/properties/${property.id}`);

    expect(server.logEntries).toMatchObject([
      { method: 'GET', route: '/properties/:id', status: 200, userId: owner.id },
    ]);
  });

  it.each([
    '/feed/SECRET.ics',
    '/invite/SECRET',
    '/auth/oauth/google/callback?state=SECRET&code=SECRET',
    '/unknown/SECRET',
  ])('omits the token in %s', async (path) => {
    const server = await startTestServer();

    await server.anonymous.get(path);

    expect(server.logEntries).not.toEqual([]);
    expect(JSON.stringify(server.logEntries)).not.toContain('SECRET');
  });

  it('omits the address, password and session token of a sign-up', async () => {
    const server = await startTestServer();

    const { api, token } = await signUp(server);
    await api.get('/properties');

    const log = JSON.stringify(server.logEntries);
    expect([EMAIL, PASSWORD, token].filter((secret) => log.includes(secret))).toEqual([]);
  });
});

describe('a logged error', () => {
  it('omits the address that the mail server rejected', async () => {
    const { server, postInvite } = await setUpInvites();

    await postInvite({ email: 'ole@example.invalid' });

    const log = JSON.stringify(server.logEntries);
    expect(log).toContain('Unknown recipient ([email])');
    expect(log).not.toContain('ole@example.invalid');
  });

  it.each(['apple', 'google'] as const)(
    'omits the claims of a rejected %s ID token',
    async (providerName) => {
      const { server, flow } = await setUpOAuth(providerName, {
        claims: { exp: 1, name: 'SECRET' },
      });

      await flow.obtainCode();

      const log = JSON.stringify(server.logEntries);
      expect(log).toContain('Provider sign-in failed');
      expect(log).not.toContain('SECRET');
    },
  );
});
