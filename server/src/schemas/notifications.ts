import { z } from 'zod';
import { idParamsSchema } from './common.js';
import { defineOperation } from './operation.js';

const devicePlatformSchema = z.enum(['ios', 'android']).meta({ id: 'DevicePlatform' });
const deviceTokenSchema = z.string().min(1).max(4_096);

const updateNotificationsRequestSchema = z
  .object({ pushEnabled: z.boolean() })
  .meta({ id: 'UpdateNotificationsRequest' });

const registerDeviceTokenRequestSchema = z
  .object({ token: deviceTokenSchema, platform: devicePlatformSchema })
  .meta({ id: 'RegisterDeviceTokenRequest' });

const unregisterDeviceTokenRequestSchema = z
  .object({ token: deviceTokenSchema })
  .meta({ id: 'UnregisterDeviceTokenRequest' });

export const notificationOperations = {
  updateNotifications: defineOperation({
    summary: "Turn the caller's push notifications for a property on or off",
    method: 'put',
    path: '/properties/:id/notifications',
    params: idParamsSchema,
    body: updateNotificationsRequestSchema,
    response: { status: 204 },
  }),
  registerDeviceToken: defineOperation({
    summary: 'Register a device for push notifications until its session ends',
    method: 'post',
    path: '/device-tokens',
    body: registerDeviceTokenRequestSchema,
    response: { status: 204 },
  }),
  unregisterDeviceToken: defineOperation({
    summary: 'Stop push notifications to a device',
    method: 'post',
    path: '/device-tokens/unregister',
    body: unregisterDeviceTokenRequestSchema,
    response: { status: 204 },
  }),
};

export type DevicePlatform = z.infer<typeof devicePlatformSchema>;
export type RegisterDeviceTokenRequest = z.infer<typeof registerDeviceTokenRequestSchema>;
