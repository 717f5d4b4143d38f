import { accountOperations } from '../src/schemas/account.js';
import { authOperations } from '../src/schemas/auth.js';
import { feedOperations } from '../src/schemas/feed.js';
import { importOperations } from '../src/schemas/imports.js';
import { inviteOperations } from '../src/schemas/invites.js';
import { memberOperations } from '../src/schemas/members.js';
import { notificationOperations } from '../src/schemas/notifications.js';
import { oauthOperations } from '../src/schemas/oauth.js';
import type { Operation } from '../src/schemas/operation.js';
import { photoOperations } from '../src/schemas/photos.js';
import { propertyOperations } from '../src/schemas/properties.js';
import { rotationOperations } from '../src/schemas/rotations.js';
import { stayOperations } from '../src/schemas/stays.js';
import { systemOperations } from '../src/schemas/system.js';

/** Add each new resource here, so that it appears in openapi.json. */
export const operationsByTag: Record<string, Record<string, Operation>> = {
  system: systemOperations,
  auth: authOperations,
  oauth: oauthOperations,
  account: accountOperations,
  properties: propertyOperations,
  stays: stayOperations,
  members: memberOperations,
  invites: inviteOperations,
  photos: photoOperations,
  feed: feedOperations,
  imports: importOperations,
  rotations: rotationOperations,
  notifications: notificationOperations,
};
