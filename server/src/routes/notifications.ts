import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { notificationOperations } from '../schemas/notifications.js';
import { authorizeMember } from '../services/authorization.js';
import { registerDeviceToken, unregisterDeviceToken } from '../services/deviceTokens.js';
import { setPushEnabled } from '../services/notifications.js';
import { createOperationRouter } from './operationRouter.js';

export function createNotificationRouter(context: AppContext): Router {
  return createOperationRouter(context, notificationOperations, {
    updateNotifications({ user, params, body }) {
      const { membershipId } = authorizeMember(context, user.id, params.id);
      setPushEnabled(context.db, membershipId, body.pushEnabled);
    },
    registerDeviceToken({ sessionId, user, body }) {
      registerDeviceToken(context, { sessionId, user }, body);
    },
    unregisterDeviceToken({ user, body }) {
      unregisterDeviceToken(context.db, user.id, body.token);
    },
  });
}
