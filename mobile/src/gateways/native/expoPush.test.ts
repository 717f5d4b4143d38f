import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { registerDeviceToken, unregisterDeviceToken } from '../../api/generated';
import { expoPush } from './expoPush';

jest.mock('../../api/generated', () => ({
  registerDeviceToken: jest.fn(),
  unregisterDeviceToken: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const payload = {
  propertyId: randomUUID(),
  stayId: randomUUID(),
  action: 'changed',
  startDate: '2027-07-16',
};

function createResponse({ identifier = randomUUID(), date = 1, data = payload } = {}) {
  const content: Partial<Notifications.NotificationContent> = { data };
  const request = { identifier, content } as Notifications.NotificationRequest;
  return { actionIdentifier: 'default', notification: { date, request } };
}

function subscribeToTaps(launchResponse: Notifications.NotificationResponse | null = null) {
  notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
  const handler = jest.fn();
  const unsubscribe = expoPush.onOpen(handler);
  const [emitTap] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  return { handler, emitTap, unsubscribe };
}

beforeEach(() => jest.clearAllMocks());

describe('onOpen', () => {
  test('delivers a tap while the app runs', async () => {
    const { handler, emitTap } = subscribeToTaps();
    emitTap(createResponse());
    await flushPromises();
    expect(handler.mock.calls).toEqual([[payload]]);
  });

  test('delivers the tap that started the app', async () => {
    const { handler } = subscribeToTaps(createResponse());
    await flushPromises();

    expect(handler.mock.calls).toEqual([[payload]]);
  });

  test('clears the tap that started the app', () => {
    subscribeToTaps(createResponse());

    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  test('delivers the launch tap once when the listener repeats it', async () => {
    const response = createResponse();
    const { handler, emitTap } = subscribeToTaps(response);
    emitTap(response);
    await flushPromises();
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('delivers a later notification that reuses an identifier', async () => {
    const identifier = randomUUID();
    const { handler, emitTap } = subscribeToTaps(createResponse({ identifier, date: 1 }));
    emitTap(createResponse({ identifier, date: 2 }));
    await flushPromises();
    expect(handler).toHaveBeenCalledTimes(2);
  });

  test('ignores a malformed payload', async () => {
    const { handler } = subscribeToTaps(
      createResponse({ data: { ...payload, startDate: 'July' } }),
    );
    await flushPromises();
    expect(handler).not.toHaveBeenCalled();
  });

  test('removes its listener on unsubscribe', () => {
    subscribeToTaps().unsubscribe();
    const [subscription] = notifications.addNotificationResponseReceivedListener.mock.results;
    expect(subscription?.value.remove).toHaveBeenCalled();
  });

  test('shows a notification that arrives in the foreground', async () => {
    subscribeToTaps();
    const [handler] = notifications.setNotificationHandler.mock.lastCall!;
    const behavior = await handler?.handleNotification(createResponse().notification);
    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
  });
});

describe('permission', () => {
  test.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true, ios: { status: 3 } }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('maps %j to %s', async (status, expected) => {
    notifications.getPermissionsAsync.mockResolvedValue(
      status as Notifications.NotificationPermissionsStatus,
    );
    expect(await expoPush.getPermission()).toBe(expected);
  });

  test('creates the Android channel before the prompt', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await expoPush.requestPermission();
    platform.restore();

    const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
    const [promptOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelOrder).toBeLessThan(promptOrder!);
  });
});

describe('device token', () => {
  test('returns the raw token with its platform', async () => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });
    expect(await expoPush.getDeviceToken()).toEqual({ token: 'apns-token', platform: 'ios' });
  });

  test('reports a changed token', () => {
    const handler = jest.fn();
    expoPush.onTokenChange(handler);
    const [emitToken] = notifications.addPushTokenListener.mock.lastCall!;
    emitToken({ type: 'android', data: 'fcm-token' });
    expect(handler).toHaveBeenCalledWith({ token: 'fcm-token', platform: 'android' });
  });

  test('registers with the server', async () => {
    await expoPush.register('apns-token', 'ios');
    expect(registerDeviceToken).toHaveBeenCalledWith({
      body: { token: 'apns-token', platform: 'ios' },
    });
  });

  test('unregisters with the server', async () => {
    await expoPush.unregister('apns-token');
    expect(unregisterDeviceToken).toHaveBeenCalledWith({ body: { token: 'apns-token' } });
  });
});
