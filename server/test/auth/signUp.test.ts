import { describe, expect, it } from 'vitest';
import { countRows } from '../../src/db/database.js';
import { users } from '../../src/db/schema/accounts.js';
import { findUserByEmail } from '../../src/services/users.js';
import { startTestServer } from '../support/testServer.js';
import {
  confirmSignUp,
  EMAIL,
  receiveSignUpCode,
  requestSignUpCode,
  signIn,
  signUp,
} from './authRequests.js';

describe('POST /auth/sign-up', () => {
  it('mails a six-digit code', async () => {
    const server = await startTestServer();

    expect(await receiveSignUpCode(server)).toMatch(/^\d{6}$/);
  });

  it('creates no account before the code is confirmed', async () => {
    const server = await startTestServer();

    await requestSignUpCode(server);

    expect(countRows(server.db, users)).toBe(0);
  });

  it.each([
    ['with an account', EMAIL],
    ['without an account', 'other@example.com'],
  ])('returns an empty 202 for an address %s', async (_description, email) => {
    const server = await startTestServer();
    await signUp(server);

    expect(await requestSignUpCode(server, { email })).toMatchObject({ status: 202, text: '' });
  });

  it.each([
    'sara',
    'sara@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('rejects the address %j', async (email) => {
    const server = await startTestServer();

    const response = await requestSignUpCode(server, { email });

    expect(response).toMatchObject({ status: 400, body: { code: 'validation_failed' } });
  });

  it('returns 503 when the mail server is down', async () => {
    const server = await startTestServer();
    server.mail.isAvailable = false;

    const response = await requestSignUpCode(server);

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });
});

describe('POST /auth/sign-up/confirm', () => {
  it('returns the new user with a normalized address', async () => {
    const server = await startTestServer();

    const { user } = await signUp(server, { email: ' Sara@Example.com ', locale: 'nb' });

    expect(user).toEqual({
      id: expect.any(String),
      email: EMAIL,
      displayName: 'Sara Holm',
      locale: 'nb',
      createdAt: '2027-07-01T10:00:00.000Z',
    });
  });

  it('returns a valid session token', async () => {
    const { api } = await signUp(await startTestServer());

    expect((await api.get('/properties')).status).toBe(200);
  });

  it('stores the password as an Argon2id hash', async () => {
    const server = await startTestServer();

    await signUp(server);

    expect(findUserByEmail(server.db, EMAIL)?.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it.each([8, 128])('accepts a password of %i characters', async (length) => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    const response = await confirmSignUp(server, { code, password: 'x'.repeat(length) });

    expect(response.status).toBe(200);
  });

  it.each([
    [7, 8],
    [129, 128],
  ])('rejects a password of %i characters and names the limit of %i', async (length, limit) => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    const response = await confirmSignUp(server, { code, password: 'x'.repeat(length) });

    expect(response.body.details.issues).toEqual([
      { path: 'password', message: expect.stringContaining(`${limit} characters`) },
    ]);
  });

  it('keeps the code valid when the password is rejected', async () => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);
    await confirmSignUp(server, { code, password: 'short' }).expect(400);

    expect((await confirmSignUp(server, { code })).status).toBe(200);
  });

  it('only replaces the password of an existing account', async () => {
    const server = await startTestServer();
    const { user } = await signUp(server);

    await signUp(server, { password: 'second password', displayName: 'Another Name' });

    expect((await signIn(server, { password: 'second password' })).body.user).toEqual(user);
  });

  it('revokes the earlier sessions of an existing account', async () => {
    const server = await startTestServer();
    const { api } = await signUp(server);

    await signUp(server);

    expect((await api.get('/properties')).status).toBe(401);
  });
});
