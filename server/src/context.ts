import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './db/database.js';
import type { MailGateway } from './gateways/mailGateway.js';
import type { OAuthProviders } from './gateways/oauth/OAuthProvider.js';
import type { PhotoStorage } from './gateways/photoStorage.js';
import type { PushGateway } from './gateways/push/PushGateway.js';
import type { BackgroundTasks } from './lib/BackgroundTasks.js';
import type { Clock } from './lib/clock.js';

/** The dependencies of routes and services. Each entry point constructs its own. */
export interface AppContext {
  config: Config;
  db: Database;
  clock: Clock;
  logger: Logger;
  backgroundTasks: BackgroundTasks;
  mail: MailGateway;
  photoStorage: PhotoStorage;
  /** Null if no relay is configured. */
  push: PushGateway | null;
  oauthProviders: OAuthProviders;
}
