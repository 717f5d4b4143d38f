import { describe, expect, it } from 'vitest';
import { createApiClient, createTestUser } from '../support/factories.js';
import { repeatAction } from '../support/repeatAction.js';
import { startTestServer, type TestServer } from '../support/testServer.js';
import { EMAIL, signIn, signUp } from './authRequests.js';

const NEW_PASSWORD = 'battery staple';

async function requestReset(server: TestServer) {
  const response = await server.anonymous.post('/auth/reset').send({ email: EMAIL, locale: 'en' });
  await server.drainTasks();
  return response;
}

async function resetPassword(server: TestServer) {
  await requestReset(server);
  return server.anonymous
    .post('/auth/reset/confirm')
    .send({ email: EMAIL, code: server.mail.getLatestCode(EMAIL), password: NEW_PASSWORD })
    .expect(200);
}

describe('POST /auth/reset', () => {
  it('accepts an address without an account and mails nothing', async () => {
    const server = await startTestServer();

    expect((await requestReset(server)).status).toBe(202);
    expect(server.mail.sentMessages).toEqual([]);
  });

  it('applies the daily limit to an address without an account too', async () => {
    const server = await startTestServer();
    await repeatAction(5, () => requestReset(server));

    expect((await requestReset(server)).body.code).toBe('code_limit_reached');
  });

  it('logs a mail failure instead of revealing the account', async () => {
    const server = await startTestServer();
    await signUp(server);
    server.mail.isAvailable = false;

    expect((await requestReset(server)).status).toBe(202);
    expect(server.logEntries).toContainEqual(
      expect.objectContaining({ taskName: 'sendPasswordResetCode' }),
    );
  });
});

describe('POST /auth/reset/confirm', () => {
  it('replaces the password', async () => {
    const server = await startTestServer();
    await signUp(server);

    await resetPassword(server);

    expect((await signIn(server)).status).toBe(401);
    expect((await signIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });

  it('revokes every session but the new one', async () => {
    const server = await startTestServer();
    const { api } = await signUp(server);

    const { body } = await resetPassword(server);

    expect((await api.get('/properties')).status).toBe(401);
    expect((await createApiClient(server, body.token).get('/properties')).status).toBe(200);
  });

  it('sets the password of an account that had none', async () => {
    const server = await startTestServer();
    createTestUser(server, { email: EMAIL, passwordHash: null });

    await resetPassword(server);

    expect((await signIn(server, { password: NEW_PASSWORD })).status).toBe(200);
  });
});
