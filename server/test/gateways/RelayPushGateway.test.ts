import type { RequestHandler } from 'express';
import { describe, expect, it } from 'vitest';
import type { PushMessage } from '../../src/gateways/push/PushGateway.js';
import { RelayPushGateway } from '../../src/gateways/push/RelayPushGateway.js';
import { startPushRelay } from '../support/pushRelay.js';
import { createRecordingLogger } from '../support/recordingLogger.js';

const MESSAGE: PushMessage = {
  token: 'device-token-1',
  platform: 'ios',
  title: 'Solbakken',
  body: 'Ole added a stay',
  payload: {
    propertyId: 'property-1',
    stayId: 'stay-1',
    action: 'created',
    startDate: '2027-07-05',
  },
};

function createMessages(length: number) {
  return Array.from({ length }, (_, index) => ({ ...MESSAGE, token: `device-token-${index}` }));
}

async function createGateway(respond?: RequestHandler, timeoutMs?: number) {
  const { relayUrl, batches } = await startPushRelay(respond);
  const { logger, logEntries } = createRecordingLogger();
  return { gateway: new RelayPushGateway({ relayUrl, logger, timeoutMs }), batches, logEntries };
}

describe('RelayPushGateway', () => {
  it('posts an iOS notification with the bundle identifier as topic', async () => {
    const { gateway, batches } = await createGateway();

    await gateway.send([MESSAGE]);

    expect(batches.flat()).toEqual([
      {
        tokens: ['device-token-1'],
        platform: 1,
        topic: 'app.kabino',
        sound: 'default',
        title: 'Solbakken',
        message: 'Ole added a stay',
        data: { body: MESSAGE.payload },
      },
    ]);
  });

  it('posts an Android notification with a channel and no topic', async () => {
    const { gateway, batches } = await createGateway();

    await gateway.send([{ ...MESSAGE, platform: 'android' }]);

    expect(batches.flat()).toEqual([
      {
        tokens: ['device-token-1'],
        platform: 2,
        android: { notification: { channel_id: 'stays' } },
        title: 'Solbakken',
        message: 'Ole added a stay',
        data: { body: MESSAGE.payload },
      },
    ]);
  });

  it.each([
    { messageCount: 0, expectedSizes: [] },
    { messageCount: 100, expectedSizes: [100] },
    { messageCount: 201, expectedSizes: [1, 100, 100] },
  ])(
    'splits $messageCount messages into batches of $expectedSizes',
    async ({ messageCount, expectedSizes }) => {
      const { gateway, batches } = await createGateway();

      await gateway.send(createMessages(messageCount));

      expect(batches.map((batch) => batch.length).sort((a, b) => a - b)).toEqual(expectedSizes);
    },
  );

  it('logs a failed push without its device token', async () => {
    const failure = {
      type: 'failed-push',
      platform: 'ios',
      token: MESSAGE.token,
      error: `Post "/3/device/${MESSAGE.token}": EOF`,
    };
    const { gateway, logEntries } = await createGateway((_request, response) => {
      response.json({ success: 'ok', counts: 1, logs: [failure] });
    });

    await gateway.send([MESSAGE]);

    expect(logEntries).toMatchObject([
      { platform: 'ios', reason: 'Post "/3/device/[token]": EOF' },
    ]);
    expect(JSON.stringify(logEntries)).not.toContain(MESSAGE.token);
  });

  it('rejects when the relay responds with an error status', async () => {
    const { gateway } = await createGateway((_request, response) => response.sendStatus(503));

    await expect(gateway.send([MESSAGE])).rejects.toThrow('status 503');
  });

  it('submits the second batch when the first fails', async () => {
    const { gateway, batches } = await createGateway((request, response) => {
      const isFirstBatch = request.body.notifications.length === 100;
      response.status(isFirstBatch ? 503 : 200).json({ logs: [] });
    });

    await expect(gateway.send(createMessages(101))).rejects.toThrow('status 503');

    await expect.poll(() => batches.flat()).toHaveLength(101);
  });

  it('rejects when the relay drops the connection', async () => {
    const { gateway } = await createGateway((request) => request.socket.destroy());

    await expect(gateway.send([MESSAGE])).rejects.toThrow('fetch failed');
  });

  it('rejects after timeoutMs when the relay does not respond', async () => {
    const { gateway } = await createGateway(() => undefined, 50);

    await expect(gateway.send([MESSAGE])).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
