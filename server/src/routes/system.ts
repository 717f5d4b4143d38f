import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { OAUTH_PROVIDER_NAMES } from '../gateways/oauth/OAuthProvider.js';
import { systemOperations } from '../schemas/system.js';
import { createOperationRouter } from './operationRouter.js';

export function createSystemRouter(context: AppContext): Router {
  const { db, oauthProviders, push } = context;
  return createOperationRouter(context, systemOperations, {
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
