import { describe, expect, it } from 'vitest';
import { countRows } from '../../src/db/database.js';
import { verificationCodes } from '../../src/db/schema/accounts.js';
import { pruneExpiredRecords } from '../../src/services/pruning.js';
import { repeatAction } from '../support/repeatAction.js';
import { startTestServer } from '../support/testServer.js';
import {
  confirmSignUp,
  EMAIL,
  getIncorrectCode,
  PASSWORD,
  receiveSignUpCode,
  requestSignUpCode,
  signUp,
} from './authRequests.js';

const INVALID_CODE = { status: 400, body: { code: 'invalid_code' } };

async function confirmAfterIncorrectAttempts(attemptCount: number) {
  const server = await startTestServer();
  const code = await receiveSignUpCode(server);
  await repeatAction(attemptCount, () =>
    confirmSignUp(server, { code: getIncorrectCode(code) }).expect(400),
  );
  return confirmSignUp(server, { code });
}

describe('a verification code', () => {
  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes returns %i', async (minutes, expectedStatus) => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    server.clock.advance({ minutes });

    expect((await confirmSignUp(server, { code })).status).toBe(expectedStatus);
  });

  it('is accepted after 4 incorrect attempts', async () => {
    expect((await confirmAfterIncorrectAttempts(4)).status).toBe(200);
  });

  it('is rejected after 5 incorrect attempts, with the limit in the message', async () => {
    expect((await confirmAfterIncorrectAttempts(5)).body).toEqual({
      code: 'invalid_code',
      message: expect.stringContaining('5 attempts'),
    });
  });

  it('is accepted once, even from concurrent requests', async () => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    const responses = await Promise.all([
      confirmSignUp(server, { code }),
      confirmSignUp(server, { code }),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it('is superseded by a newer code', async () => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    await signUp(server);

    expect(await confirmSignUp(server, { code })).toMatchObject(INVALID_CODE);
  });

  it('is invalid for another address', async () => {
    const server = await startTestServer();
    const code = await receiveSignUpCode(server);

    expect(await confirmSignUp(server, { code, email: 'other@example.com' })).toMatchObject(
      INVALID_CODE,
    );
  });

  it('is invalid for another purpose', async () => {
    const server = await startTestServer();
    await signUp(server);
    const code = await receiveSignUpCode(server);

    const response = await server.anonymous
      .post('/auth/reset/confirm')
      .send({ email: EMAIL, code, password: PASSWORD });

    expect(response).toMatchObject(INVALID_CODE);
  });

  it.each([
    [23, 1],
    [24, 0],
  ])('pruned after %i hours leaves %i rows', async (hours, expectedRowCount) => {
    const server = await startTestServer();
    await receiveSignUpCode(server);

    server.clock.advance({ hours });
    pruneExpiredRecords(server.context);

    expect(countRows(server.db, verificationCodes)).toBe(expectedRowCount);
  });
});

describe('the daily code limit', () => {
  it('rejects the sixth code for an address', async () => {
    const server = await startTestServer();
    await repeatAction(5, () => receiveSignUpCode(server));

    expect(await requestSignUpCode(server)).toMatchObject({
      status: 429,
      body: { code: 'code_limit_reached', details: { limit: 5 } },
    });
  });

  it('ends after 24 hours', async () => {
    const server = await startTestServer();
    await repeatAction(5, () => receiveSignUpCode(server));

    server.clock.advance({ hours: 24 });

    expect((await requestSignUpCode(server)).status).toBe(202);
  });

  it('does not count codes that could not be mailed', async () => {
    const server = await startTestServer();
    server.mail.isAvailable = false;
    await repeatAction(5, () => requestSignUpCode(server).expect(503));

    server.mail.isAvailable = true;

    expect((await requestSignUpCode(server)).status).toBe(202);
  });
});
