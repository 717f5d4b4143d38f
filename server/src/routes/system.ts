import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { OAUTH_PROVIDER_NAMES } from '../gateways/oauth/OAuthProvider.js';
import { systemOperations } from '../schemas/system.js';
import { createOperationRouter } from './operationRouter.js';

export function createSystemRouter({ db, oauthProviders, push }: AppContext): Router {
  return createOperationRouter(systemOperations, {
    getHealth() {
      // Reads the database header, and throws if that fails.
      db.$client.pragma('schema_version');
      return { status: 'ok' as const };
    },
    getCapabilities: () => ({
      oauthProviders: OAUTH_PROVIDER_NAMES.filter((name) => name in oauthProviders),
      pushAvailable: push !== null,
    }),
  });
}
