import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { registerDeviceToken, unregisterDeviceToken } from '../../api/generated';
import type { DeviceToken, PushGateway, PushPayload, PushPermission } from '../PushGateway';
import { recordTap } from './tapHistory';

/** The server names this channel in every Android message. */
const CHANNEL_ID = 'stays';

const payloadSchema = z.object({
  propertyId: z.uuid(),
  stayId: z.uuid(),
  action: z.enum(['created', 'changed', 'removed']),
  startDate: z.iso.date(),
});

function parsePermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  const isProvisional = status.ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;
  if (status.granted || isProvisional) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function parseDeviceToken({ type, data }: Notifications.DevicePushToken): DeviceToken {
  return { token: String(data), platform: type === 'ios' ? 'ios' : 'android' };
}

/** Android shows no permission prompt until the app has a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t('push.channelName'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function deliverTap(
  { notification }: Notifications.NotificationResponse,
  handler: (payload: PushPayload) => void,
): Promise<void> {
  Notifications.clearLastNotificationResponse();
  // A notification that replaces another one reuses its identifier.
  const isNewTap = await recordTap(`${notification.request.identifier}/${notification.date}`);
  const payload = payloadSchema.safeParse(notification.request.content.data);
  if (isNewTap && payload.success) handler(payload.data);
}

/** Without a handler, a notification that arrives in the foreground is not shown. */
const foregroundHandler: Notifications.NotificationHandler = {
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
};

export const expoPush: PushGateway = {
  getPermission: async () => parsePermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async getDeviceToken() {
    await createAndroidChannel();
    return parseDeviceToken(await Notifications.getDevicePushTokenAsync());
  },

  onTokenChange(handler) {
    const subscription = Notifications.addPushTokenListener((token) =>
      handler(parseDeviceToken(token)),
    );
    return () => subscription.remove();
  },

  async register(token, platform) {
    await registerDeviceToken({ body: { token, platform } });
  },

  async unregister(token) {
    await unregisterDeviceToken({ body: { token } });
  },

  onOpen(handler) {
    Notifications.setNotificationHandler(foregroundHandler);
    const subscription = Notifications.addNotificationResponseReceivedListener(
      (response) => void deliverTap(response, handler),
    );
    const pendingResponse = Notifications.getLastNotificationResponse();
    if (pendingResponse) void deliverTap(pendingResponse, handler);
    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },
};
