import { describe, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/accounts.js';
import { pruneExpiredRecords } from '../../src/services/pruning.js';
import { createApiClient, createTestUser } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';
import { signIn, signUp } from './authRequests.js';

describe('POST /auth/email', () => {
  it('ignores the case of the address', async () => {
    const server = await startTestServer();
    const { user } = await signUp(server);

    const response = await signIn(server, { email: 'SARA@example.com' });

    expect(response.body).toEqual({ token: expect.any(String), user });
  });

  it.each([
    ['an incorrect password', { password: 'incorrect' }],
    ['an unknown address', { email: 'unknown@example.com' }],
    ['an account without a password', { email: 'provider@example.com' }],
  ])('returns the same 401 for %s', async (_description, fields) => {
    const server = await startTestServer();
    await signUp(server);
    createTestUser(server, { email: 'provider@example.com', passwordHash: null });

    expect(await signIn(server, fields)).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials', message: 'email or password is incorrect' },
    });
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the session that sent it', async () => {
    const server = await startTestServer();
    const { api } = await signUp(server);
    const otherDeviceApi = createApiClient(server, (await signIn(server)).body.token);

    await api.post('/auth/sign-out').expect(204);

    expect((await api.get('/properties')).status).toBe(401);
    expect((await otherDeviceApi.get('/properties')).status).toBe(200);
  });
});

describe('a session token', () => {
  it.each(['Bearer unknown', 'Bearer', 'Basic dXNlcg=='])(
    'returns 401 for the Authorization header %j',
    async (header) => {
      const server = await startTestServer();

      const response = await server.anonymous.get('/properties').set('Authorization', header);

      expect(response).toMatchObject({ status: 401, body: { code: 'unauthenticated' } });
    },
  );

  it('is not stored in the database', async () => {
    const server = await startTestServer();

    const { token } = await signUp(server);

    expect(server.db.$client.serialize().includes(token)).toBe(false);
  });

  it.each([
    [400, 200],
    [401, 401],
  ])('unused for %i days returns %i', async (days, expectedStatus) => {
    const server = await startTestServer();
    const { api } = createTestUser(server);

    server.clock.advance({ days });

    expect((await api.get('/properties')).status).toBe(expectedStatus);
  });

  it('is extended by use', async () => {
    const server = await startTestServer();
    const { api } = createTestUser(server);
    server.clock.advance({ days: 300 });
    await api.get('/properties');

    server.clock.advance({ days: 300 });

    expect((await api.get('/properties')).status).toBe(200);
  });

  it('causes no write when it was used within the hour', async () => {
    const server = await startTestServer();
    const { api } = createTestUser(server);
    const expectedRows = server.db.select().from(sessions).all();

    server.clock.advance({ minutes: 59 });
    await api.get('/properties');

    expect(server.db.select().from(sessions).all()).toEqual(expectedRows);
  });

  it('is pruned only once it has expired', async () => {
    const server = await startTestServer();
    createTestUser(server);
    server.clock.advance({ days: 2 });
    const recentUser = createTestUser(server);

    server.clock.advance({ days: 399 });
    pruneExpiredRecords(server.context);

    expect(server.db.select().from(sessions).all()).toMatchObject([{ userId: recentUser.id }]);
  });
});
