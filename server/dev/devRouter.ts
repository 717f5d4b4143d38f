import { Router } from 'express';
import type { BackgroundTasks } from '../src/lib/BackgroundTasks.js';
import { emailSchema } from '../src/schemas/common.js';
import type { FakePushGateway } from './FakePushGateway.js';
import type { SmtpInbox } from './smtpInbox.js';

/** Lets tests in other processes read the mail and pushes that were sent, oldest first. */
export function createDevRouter(
  inbox: SmtpInbox,
  push: FakePushGateway,
  backgroundTasks: BackgroundTasks,
): Router {
  return Router()
    .get('/dev/mail', async (request, response) => {
      const to = emailSchema.parse(request.query.to);
      await backgroundTasks.drain();
      response.json(
        inbox.listMessages(to).map(({ subject, text, html }) => ({ to, subject, text, html })),
      );
    })
    .get('/dev/push', async (_request, response) => {
      await backgroundTasks.drain();
      response.json(push.sentMessages);
    });
}
