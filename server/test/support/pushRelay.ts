import express, { type RequestHandler } from 'express';
import { startLoopbackServer } from './loopbackServer.js';

const acceptNotifications: RequestHandler = (_request, response) => {
  response.json({ success: 'ok', counts: 1, logs: [] });
};

/** A relay that records each request's `notifications` array, then calls `respond`. */
export async function startPushRelay(respond = acceptNotifications) {
  const batches: object[][] = [];
  const app = express().post('/api/push', express.json(), (request, response, next) => {
    batches.push((request.body as { notifications: object[] }).notifications);
    respond(request, response, next);
  });
  return { relayUrl: `${await startLoopbackServer(app)}/api/push`, batches };
}
