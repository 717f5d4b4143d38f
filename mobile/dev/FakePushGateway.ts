import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { registerDeviceToken, unregisterDeviceToken } from '../src/api/generated';
import type {
  DeviceToken,
  PushGateway,
  PushPayload,
  PushPermission,
  PushPlatform,
} from '../src/gateways/PushGateway';

function createDeviceToken(): DeviceToken {
  return { token: `fake-${randomUUID()}`, platform: Platform.OS === 'android' ? 'android' : 'ios' };
}

/** Simulates the system's push service. Registrations still reach the server. */
export class FakePushGateway implements PushGateway {
  permission: PushPermission = 'undetermined';
  /** The user's answer to the system's permission prompt. */
  promptResult: PushPermission = 'granted';
  deviceToken = createDeviceToken();
  readonly registrations: DeviceToken[] = [];
  readonly unregisteredTokens: string[] = [];

  private launchPayload: PushPayload | null = null;
  private readonly openHandlers = new Set<(payload: PushPayload) => void>();
  private readonly tokenHandlers = new Set<(deviceToken: DeviceToken) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  async getDeviceToken(): Promise<DeviceToken> {
    return this.deviceToken;
  }

  onTokenChange(handler: (deviceToken: DeviceToken) => void): () => void {
    this.tokenHandlers.add(handler);
    return () => this.tokenHandlers.delete(handler);
  }

  async register(token: string, platform: PushPlatform): Promise<void> {
    await registerDeviceToken({ body: { token, platform } });
    this.registrations.push({ token, platform });
  }

  async unregister(token: string): Promise<void> {
    await unregisterDeviceToken({ body: { token } });
    this.unregisteredTokens.push(token);
  }

  onOpen(handler: (payload: PushPayload) => void): () => void {
    this.openHandlers.add(handler);
    if (this.launchPayload) handler(this.launchPayload);
    this.launchPayload = null;
    return () => this.openHandlers.delete(handler);
  }

  /** Simulates a tap on a notification. Without a subscriber it is the tap that starts the app. */
  emitOpen(payload: PushPayload): void {
    if (this.openHandlers.size === 0) this.launchPayload = payload;
    this.openHandlers.forEach((handler) => handler(payload));
  }

  /** Simulates the system replacing the device token. */
  emitTokenChange(): void {
    this.deviceToken = createDeviceToken();
    this.tokenHandlers.forEach((handler) => handler(this.deviceToken));
  }
}
