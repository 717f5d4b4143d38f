import type { PushGateway, PushMessage } from '../src/gateways/push/PushGateway.js';

/** Records messages instead of delivering them. */
export class FakePushGateway implements PushGateway {
  readonly sentMessages: PushMessage[] = [];

  send(messages: PushMessage[]): Promise<void> {
    this.sentMessages.push(...messages);
    return Promise.resolve();
  }
}
