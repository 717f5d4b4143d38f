import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { getFeedUrl } from '../lib/feedLink.js';
import { feedOperations } from '../schemas/feed.js';
import { authorizeMember } from '../services/authorization.js';
import { getFeed, resetFeedToken } from '../services/feed.js';
import { createOperationRouter } from './operationRouter.js';

export function createFeedRouter(context: AppContext): Router {
  const { db, config } = context;
  return createOperationRouter(context, feedOperations, {
    resetFeed({ user, params }) {
      authorizeMember(context, user.id, params.id, 'resetFeed');
      return { feedUrl: getFeedUrl(config.publicUrl, resetFeedToken(db, params.id)) };
    },

    getFeed({ params, response }) {
      // A calendar client may store the feed, and revalidates it with the ETag that Express adds.
      response.setHeader('Cache-Control', 'private, no-cache');
      return getFeed(db, params.feedToken);
    },
  });
}
