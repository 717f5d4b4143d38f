import { randomUUID } from 'node:crypto';
import { createInvite } from '../../src/services/invites.js';
import { uploadPhoto } from '../../src/services/photoUpload.js';
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';
import { extractInviteToken } from '../support/mailText.js';
import { sampleJpeg } from '../support/photos.js';
import type { TestServer } from '../support/testServer.js';

export const CALLERS = ['owner', 'maintainer', 'viewer', 'nonMember', 'anonymous'] as const;

export type Caller = (typeof CALLERS)[number];
export type AccessFixture = Awaited<ReturnType<typeof setUpAccessFixture>>;

/** Sets up a property with one record of each kind. `api` sends requests as `caller`. */
export async function setUpAccessFixture(caller: Caller) {
  const { server, owner, property } = await setUpProperty();
  const propertyId = property.id;
  const photo = await uploadPhoto(server.context, owner.id, {
    id: randomUUID(),
    propertyId,
    content: sampleJpeg,
  });
  const invite = await createInvite(server.context, owner, {
    propertyId,
    email: 'sara@example.com',
    role: 'viewer',
  });

  return {
    server,
    api: createCallerApi(server, property, caller),
    propertyId,
    propertyPath: `/properties/${propertyId}`,
    feedPath: new URL(property.feedUrl).pathname,
    ownerId: owner.id,
    stay: createTestStay(server, property),
    membershipId: createTestMember(server, property, 'viewer').membershipId,
    photoId: photo.id,
    inviteId: invite.id,
    inviteToken: extractInviteToken(server.mail.getLatestMessage(invite.email)),
  };
}

function createCallerApi(server: TestServer, property: { id: string }, caller: Caller) {
  if (caller === 'anonymous') return server.anonymous;
  if (caller !== 'nonMember') return createTestMember(server, property, caller).api;

  const otherOwner = createTestUser(server);
  createTestProperty(server, otherOwner, { name: 'Fjellro' });
  return otherOwner.api;
}
