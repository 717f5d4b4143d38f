import { createServer } from 'node:http';
import { createApp } from './app.js';
import { loadConfig } from './config.js';
import type { AppContext } from './context.js';
import { openDatabase } from './db/database.js';
import { createSmtpMailGateway } from './gateways/mailGateway.js';
import { createOAuthProviders } from './gateways/oauth/oauthEnvironment.js';
import { createDiskPhotoStorage } from './gateways/photoStorage.js';
import { RelayPushGateway } from './gateways/push/RelayPushGateway.js';
import { BackgroundTasks } from './lib/BackgroundTasks.js';
import { systemClock } from './lib/clock.js';
import { serveUntilSignal, startListening } from './lifecycle.js';
import { createLogger } from './logger.js';

const config = loadConfig(process.env);
const logger = createLogger(config.logLevel);
const context: AppContext = {
  config,
  logger,
  clock: systemClock,
  backgroundTasks: new BackgroundTasks(logger),
  oauthProviders: createOAuthProviders(process.env),
  mail: createSmtpMailGateway(config),
  push: config.pushRelayUrl
    ? new RelayPushGateway({ relayUrl: config.pushRelayUrl, logger })
    : null,
  photoStorage: createDiskPhotoStorage(config.dataDirectory),
  db: openDatabase(config.dataDirectory),
};

const server = createServer(createApp(context));
const port = await startListening(server, config.host, config.port);
logger.info({ host: config.host, port }, 'Listening');
await serveUntilSignal(server, context);
