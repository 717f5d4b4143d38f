import type { Logger } from 'pino';
import { z } from 'zod';
import type { PushGateway, PushMessage } from './PushGateway.js';

const MAX_BATCH_SIZE = 100;
const DEFAULT_TIMEOUT_MS = 10_000;

// `topic` is the iOS bundle identifier; on Android it would select a broadcast topic.
const PLATFORM_FIELDS = {
  ios: { platform: 1, topic: 'app.kabino', sound: 'default' },
  android: { platform: 2, android: { notification: { channel_id: 'stays' } } },
};

const relayResponseSchema = z.object({
  logs: z
    .array(z.object({ type: z.string(), platform: z.string(), error: z.string() }).partial())
    .nullish(),
});

interface RelayOptions {
  relayUrl: string;
  logger: Logger;
  timeoutMs?: number;
}

/** Posts to an operator-hosted relay in the HTTP format of gorush. */
export class RelayPushGateway implements PushGateway {
  constructor(private readonly options: RelayOptions) {}

  async send(messages: PushMessage[]): Promise<void> {
    await Promise.all(splitIntoBatches(messages).map((batch) => this.sendBatch(batch)));
  }

  private async sendBatch(batch: PushMessage[]): Promise<void> {
    const { relayUrl, logger, timeoutMs = DEFAULT_TIMEOUT_MS } = this.options;
    const response = await fetch(relayUrl, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({ notifications: batch.map(toRelayNotification) }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      throw new Error(`Push relay responded with status ${response.status}`);
    }

    // The relay responds with 200 even when delivery fails, and lists the failures in `logs`.
    const { logs } = relayResponseSchema.parse(await response.json());
    for (const { type, platform, error = '' } of logs ?? []) {
      if (type === 'failed-push') {
        logger.warn({ platform, reason: redactTokens(error, batch) }, 'Push delivery failed');
      }
    }
  }
}

function splitIntoBatches(messages: PushMessage[]): PushMessage[][] {
  const batches: PushMessage[][] = [];
  for (let index = 0; index < messages.length; index += MAX_BATCH_SIZE) {
    batches.push(messages.slice(index, index + MAX_BATCH_SIZE));
  }
  return batches;
}

function toRelayNotification(message: PushMessage): object {
  return {
    ...PLATFORM_FIELDS[message.platform],
    tokens: [message.token],
    title: message.title,
    message: message.body,
    // expo-notifications reads a remote notification's data from the key `body`.
    data: { body: message.payload },
  };
}

/** APNs transport errors quote the request URL, which contains the device token. */
function redactTokens(text: string, batch: PushMessage[]): string {
  return batch.reduce((result, { token }) => result.replaceAll(token, '[token]'), text);
}
