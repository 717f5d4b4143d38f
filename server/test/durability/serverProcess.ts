import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import supertest from 'supertest';
import { onTestFinished, vi } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { addDaysToDate } from '../../src/lib/dateRange.js';
import type { Stay } from '../../src/schemas/stays.js';
import { createApiClient } from '../support/factories.js';
import { extractVerificationCode } from '../support/mailText.js';
import { createTemporaryDirectory } from '../support/temporaryDirectory.js';
import { createTestEnvironment } from '../support/testServer.js';

export function waitUntil<T>(getValue: () => T) {
  return vi.waitUntil(getValue, { timeout: 60_000, interval: 10 });
}

/** A distinct night per index that an owner can block, independent of the system clock. */
export function getFutureNight(index: number) {
  return {
    startDate: addDaysToDate('2200-01-01', index),
    endDate: addDaysToDate('2200-01-02', index),
  };
}

/** Runs the production entry point as a child process on loopback, with a local SMTP server. */
export async function startServerProcess(dataDirectory: string) {
  const inbox = await startSmtpInbox();
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/index.ts'], {
    env: { ...createTestEnvironment(dataDirectory), SMTP_URL: inbox.smtpUrl, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(([code]) => code);
  const logEntries: { msg: string; port?: number }[] = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));

  function waitForLogEntry(message: string) {
    return waitUntil(() => logEntries.find(({ msg }) => msg === message));
  }

  /** Resolves with the exit code. */
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  onTestFinished(() => sendSignal('SIGKILL').then(() => inbox.close()));
  const { port } = await waitForLogEntry('Listening');
  return { url: `http://127.0.0.1:${port}`, inbox, sendSignal, waitForLogEntry };
}

/** Starts a server process, then signs up and creates a property through its API. */
export async function setUpServerProcess() {
  const dataDirectory = createTemporaryDirectory();
  const server = await startServerProcess(dataDirectory);
  const account = {
    email: 'ingrid@example.com',
    locale: 'en',
    password: 'correct horse',
    displayName: 'Ingrid Berg',
  };
  await supertest(server.url).post('/auth/sign-up').send(account).expect(202);
  const code = extractVerificationCode(server.inbox.getLatestMessage(account.email));
  const { token } = (
    await supertest(server.url)
      .post('/auth/sign-up/confirm')
      .send({ ...account, code })
  ).body;
  const api = createApiClient(server, token);
  const propertyId = randomUUID();
  await api
    .post('/properties')
    .send({ id: propertyId, name: 'Solbakken', timezone: 'UTC' })
    .expect(201);

  function blockNight(index: number) {
    return api
      .post('/stays')
      .send({ id: randomUUID(), propertyId, kind: 'blocked', ...getFutureNight(index) });
  }

  async function fetchStaysAfterRestart(): Promise<Stay[]> {
    const restartedApi = createApiClient(await startServerProcess(dataDirectory), token);
    return (await restartedApi.get(`/properties/${propertyId}/stays`).expect(200)).body;
  }

  return { server, dataDirectory, token, api, propertyId, blockNight, fetchStaysAfterRestart };
}
