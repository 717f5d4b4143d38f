import { describe, expect, it } from 'vitest';
import { signIn, signUp } from '../auth/authRequests.js';
import { createTestUser } from '../support/factories.js';
import { repeatAction } from '../support/repeatAction.js';
import { startTestServer } from '../support/testServer.js';

// Tests connect from loopback, which is a trusted proxy, so this header sets the client's address.
const OTHER_CLIENT_HEADER = { 'X-Forwarded-For': '192.0.2.1' };

describe('the request limit', () => {
  it('rejects request 1,201 of that user only', async () => {
    const server = await startTestServer();
    const { api } = createTestUser(server);
    await repeatAction(1_200, () => api.get('/properties').expect(200));

    expect(await api.get('/properties')).toMatchObject({
      status: 429,
      headers: { 'retry-after': expect.stringMatching(/^\d+$/) },
      body: { code: 'rate_limited', details: { limit: 1_200 } },
    });
    expect((await createTestUser(server).api.get('/properties')).status).toBe(200);
  });
});

describe('the /auth limit', () => {
  it('rejects request 101 of that IP address only', async () => {
    const { anonymous } = await startTestServer();
    await repeatAction(100, () => anonymous.post('/auth/sign-up').expect(400));

    expect(await anonymous.post('/auth/reset')).toMatchObject({
      status: 429,
      body: { details: { limit: 100 } },
    });
    expect((await anonymous.post('/auth/reset').set(OTHER_CLIENT_HEADER)).status).toBe(400);
  });
});

describe('the failed sign-in limit', () => {
  async function setUpTenFailures() {
    const server = await startTestServer();
    await signUp(server);
    await repeatAction(10, () => signIn(server, { password: 'incorrect' }).expect(401));
    return server;
  }

  it('rejects even the correct password after 10 failures', async () => {
    expect(await signIn(await setUpTenFailures())).toMatchObject({
      status: 429,
      body: { code: 'sign_in_limit_reached', details: { limit: 10 } },
    });
  });

  it('counts every spelling of the email address together', async () => {
    expect((await signIn(await setUpTenFailures(), { email: ' SARA@example.com' })).status).toBe(
      429,
    );
  });

  it('does not affect another email address', async () => {
    expect((await signIn(await setUpTenFailures(), { email: 'other@example.com' })).status).toBe(
      401,
    );
  });

  it('does not affect another IP address', async () => {
    expect((await signIn(await setUpTenFailures()).set(OTHER_CLIENT_HEADER)).status).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    const server = await startTestServer();
    await signUp(server);
    await repeatAction(10, () => signIn(server));

    expect((await signIn(server)).status).toBe(200);
  });
});
