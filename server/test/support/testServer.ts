import { createServer } from 'node:http';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { FakePushGateway } from '../../dev/FakePushGateway.js';
import { createApp } from '../../src/app.js';
import { loadConfig, type Config } from '../../src/config.js';
import type { AppContext } from '../../src/context.js';
import { openDatabase } from '../../src/db/database.js';
import { createDiskPhotoStorage } from '../../src/gateways/photoStorage.js';
import { BackgroundTasks } from '../../src/lib/BackgroundTasks.js';
import { startListening } from '../../src/lifecycle.js';
import { FakeClock } from './FakeClock.js';
import { FakeMailGateway } from './FakeMailGateway.js';
import { createRecordingLogger } from './recordingLogger.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

export type TestServerOverrides = Partial<
  Omit<AppContext, 'config' | 'clock' | 'db' | 'logger'>
> & {
  config?: Partial<Config>;
};
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestEnvironment(dataDirectory: string) {
  return {
    PUBLIC_URL: 'https://kabino.example',
    DATA_DIRECTORY: dataDirectory,
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Kabino <no-reply@kabino.example>',
  };
}

/** Serves the real app on loopback with its own SQLite file, until the current test finishes. */
export async function startTestServer(overrides: TestServerOverrides = {}) {
  const dataDirectory = overrides.config?.dataDirectory ?? createTemporaryDirectory();
  const { logger, logEntries } = createRecordingLogger();
  const fakes = {
    clock: new FakeClock(),
    mail: new FakeMailGateway(),
    push: new FakePushGateway(),
  };
  const context: AppContext = {
    ...fakes,
    logger,
    db: openDatabase(dataDirectory),
    backgroundTasks: new BackgroundTasks(logger),
    photoStorage: createDiskPhotoStorage(dataDirectory),
    oauthProviders: {},
    ...overrides,
    config: { ...loadConfig(createTestEnvironment(dataDirectory)), ...overrides.config },
  };

  const httpServer = createServer(createApp(context));
  const url = `http://127.0.0.1:${await startListening(httpServer, '127.0.0.1', 0)}`;
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await context.backgroundTasks.drain();
    context.db.$client.close();
  });

  return {
    ...fakes,
    context,
    db: context.db,
    url,
    dataDirectory,
    logEntries,
    anonymous: supertest(url),
    drainTasks: () => context.backgroundTasks.drain(),
  };
}
