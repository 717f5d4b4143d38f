import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { createNotFoundError } from './lib/apiError.js';
import { createSessionLoader } from './middleware/authentication.js';
import { compressJsonResponses } from './middleware/compression.js';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRateLimiters } from './middleware/rateLimits.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createFeedRouter } from './routes/feed.js';
import { createImportRouter } from './routes/imports.js';
import { createInviteRouter } from './routes/invites.js';
import { createMemberRouter } from './routes/members.js';
import { createNotificationRouter } from './routes/notifications.js';
import { createOAuthRouter } from './routes/oauth.js';
import { createPhotoRouter } from './routes/photos.js';
import { createPropertyRouter } from './routes/properties.js';
import { createRotationRouter } from './routes/rotations.js';
import { createStayRouter } from './routes/stays.js';
import { createSystemRouter } from './routes/system.js';

// Responses hold door codes and addresses, which must not outlive a sign-out in an HTTP cache.
const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  return express()
    .set('trust proxy', config.trustProxy)
    .use(createRequestLogger(logger), helmet(), disableCaching, compressJsonResponses)
    .use(createSessionLoader(context), createRateLimiters(config.rateLimits))
    .use(
      createStayRouter(context),
      createPropertyRouter(context),
      createMemberRouter(context),
      createPhotoRouter(context),
      createFeedRouter(context),
      createSystemRouter(context),
      createAuthRouter(context),
      createOAuthRouter(context),
      createAccountRouter(context),
      createInviteRouter(context),
      createImportRouter(context),
      createRotationRouter(context),
      createNotificationRouter(context),
    )
    .use((_request, _response, next) => next(createNotFoundError()))
    .use(createErrorHandler(logger));
}
