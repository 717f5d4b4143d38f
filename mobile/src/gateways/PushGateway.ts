export type PushPlatform = 'ios' | 'android';
export type PushPermission = 'granted' | 'undetermined' | 'denied';
type Unsubscribe = () => void;

export interface DeviceToken {
  token: string;
  platform: PushPlatform;
}

export interface PushPayload {
  propertyId: string;
  stayId: string;
  action: 'created' | 'changed' | 'removed';
  startDate: string;
}

export interface PushGateway {
  /** `denied` means that only the system settings can grant the permission. */
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  getDeviceToken(): Promise<DeviceToken>;
  onTokenChange(handler: (deviceToken: DeviceToken) => void): Unsubscribe;
  /** Makes the server send the signed-in user's notifications to `token`. */
  register(token: string, platform: PushPlatform): Promise<void>;
  unregister(token: string): Promise<void>;
  /** Calls `handler` once per tapped notification, including the one that started the app. */
  onOpen(handler: (payload: PushPayload) => void): Unsubscribe;
}
