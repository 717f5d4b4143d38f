import type { RequestHandler, Response } from 'express';
import { describe, expect, it } from 'vitest';
import { RelayPushGateway } from '../../src/gateways/push/RelayPushGateway.js';
import { postStay, setUpPushRecipient } from '../support/pushRecipients.js';
import { startPushRelay } from '../support/pushRelay.js';

const FAILURE_LOG_ENTRY = expect.objectContaining({ taskName: 'notifyStayChange' });

async function setUpRelay(respond?: RequestHandler) {
  const { relayUrl, batches } = await startPushRelay(respond);
  const fixture = await setUpPushRecipient();
  const { context } = fixture.server;
  context.push = new RelayPushGateway({ relayUrl, logger: context.logger });
  return { ...fixture, batches };
}

describe('stay changes with the relay gateway', () => {
  it('posts the payload to the relay', async () => {
    const { server, owner, property, batches } = await setUpRelay();

    const stay = await postStay(owner, property);

    await server.drainTasks();
    expect(batches.flat()).toMatchObject([
      { tokens: ['viewer-device'], data: { body: { stayId: stay.id, action: 'created' } } },
    ]);
  });

  it.each<[string, RequestHandler]>([
    ['drops the connection', (request) => request.socket.destroy()],
    ['responds with 500', (_request, response) => response.sendStatus(500)],
    ['responds with HTML', (_request, response) => response.send('<h1>Proxy</h1>')],
  ])('saves the stay and logs the failure when the relay %s', async (_description, respond) => {
    const { server, owner, property } = await setUpRelay(respond);

    const stay = await postStay(owner, property);

    await server.drainTasks();
    await owner.api.get(`/stays/${stay.id}`).expect(200);
    expect(server.logEntries).toContainEqual(FAILURE_LOG_ENTRY);
  });

  it('responds to the save while the relay request is pending', async () => {
    const pendingResponses: Response[] = [];
    const { server, owner, property } = await setUpRelay((_request, response) =>
      pendingResponses.push(response),
    );

    await postStay(owner, property);

    await expect.poll(() => pendingResponses.length).toBe(1);
    pendingResponses[0]?.json({ logs: [] });
    await server.drainTasks();
    expect(server.logEntries).not.toContainEqual(FAILURE_LOG_ENTRY);
  });

  it('saves the stay without a failure when no relay is configured', async () => {
    const { server, owner, property } = await setUpPushRecipient({ push: null });

    await postStay(owner, property);

    await server.drainTasks();
    expect(server.logEntries).not.toContainEqual(FAILURE_LOG_ENTRY);
  });
});
