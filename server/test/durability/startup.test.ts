import { describe, expect, it } from 'vitest';
import { sessions, verificationCodes } from '../../src/db/schema/accounts.js';
import { signUp } from '../auth/authRequests.js';
import { startTestServer } from '../support/testServer.js';
import { startServerProcess } from './serverProcess.js';

describe('start-up', () => {
  it.each([
    ['session', sessions],
    ['verification code', verificationCodes],
  ])('prunes an expired %s', async (_description, table) => {
    const server = await startTestServer();
    // The server process reads the system clock.
    server.clock.set('2000-01-01T00:00:00Z');
    await signUp(server);

    await startServerProcess(server.dataDirectory);

    await expect.poll(() => server.db.$count(table)).toBe(0);
  });
});
