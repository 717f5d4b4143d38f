import { z } from 'zod';
import { idParamsSchema, secretTokenSchema } from './common.js';
import { defineOperation } from './operation.js';

const feedLinkSchema = z.object({ feedUrl: z.string() }).meta({ id: 'FeedLink' });

export const feedOperations = {
  resetFeed: defineOperation({
    summary: 'Replace the feed token, so that the previous URL returns 404',
    method: 'post',
    path: '/properties/:id/feed/reset',
    params: idParamsSchema,
    response: { status: 200, schema: feedLinkSchema },
  }),
  getFeed: defineOperation({
    summary: 'Get all stays of a property as iCalendar',
    method: 'get',
    path: '/feed/:feedToken.ics',
    isPublic: true,
    params: z.object({ feedToken: secretTokenSchema }),
    response: { status: 200, contentType: 'text/calendar' },
  }),
};
