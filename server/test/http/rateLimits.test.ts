import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { signIn, signUp } from '../auth/authRequests.js';
import { createTestUser } from '../support/factories.js';
import { repeatAction } from '../support/repeatAction.js';
import { startTestServer } from '../support/testServer.js';

// Tests connect from loopback, which is a trusted proxy, so this header sets the client's address.
const OTHER_CLIENT_HEADER = { 'X-Forwarded-For': '192.0.2.1' };

const ONE_REQUEST_CONFIG = { rateLimits: { requests: 1, authRequests: 100, failedSignIns: 10 } };

// The limiter reads the system clock, so a window could otherwise end during a slow test.
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('the request limit', () => {
  async function setUpUserAtLimit() {
    const server = await startTestServer({ config: ONE_REQUEST_CONFIG });
    const { api } = createTestUser(server);
    await api.get('/properties').expect(200);
    return { server, api };
  }

  it('rejects request 1,201 of a user', async () => {
    const { api } = createTestUser(await startTestServer());
    await repeatAction(1_200, () => api.get('/properties').expect(200));

    expect(await api.get('/properties')).toMatchObject({
      status: 429,
      headers: { 'retry-after': '60' },
      body: { code: 'rate_limited', details: { limit: 1_200 } },
    });
  });

  it('does not affect another user', async () => {
    const { server } = await setUpUserAtLimit();

    expect((await createTestUser(server).api.get('/properties')).status).toBe(200);
  });

  it.each([
    [59_999, 429],
    [60_000, 200],
  ])('after %i ms returns %i', async (elapsedMs, expectedStatus) => {
    const { api } = await setUpUserAtLimit();

    vi.advanceTimersByTime(elapsedMs);

    expect((await api.get('/properties')).status).toBe(expectedStatus);
  });
});

describe('the /auth limit', () => {
  async function setUpClientAtLimit() {
    const { anonymous } = await startTestServer();
    await repeatAction(100, () => anonymous.post('/auth/sign-up').expect(400));
    return anonymous;
  }

  it('rejects request 101 of an IP address', async () => {
    const client = await setUpClientAtLimit();

    expect(await client.post('/auth/reset')).toMatchObject({
      status: 429,
      body: { code: 'rate_limited', details: { limit: 100 } },
    });
  });

  it('does not affect another IP address', async () => {
    const client = await setUpClientAtLimit();

    expect((await client.post('/auth/reset').set(OTHER_CLIENT_HEADER)).status).toBe(400);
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

  it('counts by the normalized email address', async () => {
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
