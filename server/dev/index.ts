import { createServer } from 'node:http';
import cors from 'cors';
import { secondsInDay } from 'date-fns/constants';
import express from 'express';
import { build as createPrettyStream } from 'pino-pretty';
import { createApp } from '../src/app.js';
import type { AppContext } from '../src/context.js';
import { openDatabase } from '../src/db/database.js';
import { createSmtpMailGateway } from '../src/gateways/mailGateway.js';
import { createDiskPhotoStorage } from '../src/gateways/photoStorage.js';
import { BackgroundTasks } from '../src/lib/BackgroundTasks.js';
import { systemClock } from '../src/lib/clock.js';
import { serveUntilSignal, startListening } from '../src/lifecycle.js';
import { createLogger } from '../src/logger.js';
import { getLocalOrigin, loadDevConfig } from './devConfig.js';
import { createDevRouter } from './devRouter.js';
import { FakePushGateway } from './FakePushGateway.js';
import { createMockOAuth, createProvidersForMock } from './mockOAuth/mockOAuth.js';
import { SAMPLE_ACCOUNTS } from './mockOAuth/sampleAccounts.js';
import { SEED_PASSWORD } from './seed/users.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { printMessage, startSmtpInbox } from './smtpInbox.js';

const inbox = await startSmtpInbox({ onMessage: printMessage });
const config = loadDevConfig(inbox.smtpUrl);
const logger = createLogger(config.logLevel, createPrettyStream({ sync: true }));
const push = new FakePushGateway();
const context: AppContext = {
  config,
  logger,
  push,
  clock: systemClock,
  backgroundTasks: new BackgroundTasks(logger),
  oauthProviders: {},
  mail: createSmtpMailGateway(config),
  photoStorage: createDiskPhotoStorage(config.dataDirectory),
  db: openDatabase(config.dataDirectory),
};
await seedDatabase(context);

const server = createServer();
const port = await startListening(server, config.host, config.port);

// With PORT=0, the server's URLs are known only once it listens.
context.config = loadDevConfig(inbox.smtpUrl, String(port));
context.oauthProviders = createProvidersForMock({
  browserOrigin: context.config.publicUrl,
  backChannelOrigin: getLocalOrigin(context.config),
});
const app = express().use(
  // For the browser preview. The app on a phone needs no CORS.
  cors({ maxAge: secondsInDay }),
  createDevRouter(inbox, push, context.backgroundTasks),
  createMockOAuth(SAMPLE_ACCOUNTS).router,
  createApp(context),
);
server.on('request', app);

process.stdout.write(`
Kabino dev server: ${context.config.publicUrl}
Sign in with the password "${SEED_PASSWORD}":
  ingrid@example.com   owner
  jonas@example.com    owner
  maja@example.com     maintainer
  ole@example.com      viewer
Sent mail is printed here.
`);

await serveUntilSignal(server, context);
await inbox.close();
