import { describe, expect, it } from 'vitest';
import { insertMembership } from '../../src/services/memberships.js';
import { createTestMember, createTestProperty } from '../support/factories.js';
import {
  getNotifiedTokens,
  postStay,
  registerDevice,
  setPushEnabled,
  setUpPushRecipient,
} from '../support/pushRecipients.js';

describe('PUT /properties/:id/notifications', () => {
  it("changes only the caller's membership", async () => {
    const { owner, viewer } = await setUpPushRecipient();

    expect((await viewer.api.get('/properties')).body).toMatchObject([{ pushEnabled: true }]);
    expect((await owner.api.get('/properties')).body).toMatchObject([{ pushEnabled: false }]);
  });
});

describe('notification recipients', () => {
  it('exclude the actor', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    await registerDevice(owner, 'owner-device');
    await setPushEnabled(owner, property, true);

    await postStay(owner, property);

    expect(await getNotifiedTokens(server)).toEqual(['viewer-device']);
  });

  it('exclude a member who never enabled push', async () => {
    const { server, owner, property } = await setUpPushRecipient();
    await registerDevice(createTestMember(server, property, 'maintainer'), 'maintainer-device');

    await postStay(owner, property);

    expect(await getNotifiedTokens(server)).toEqual(['viewer-device']);
  });

  it('exclude a member who disabled push', async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();
    await setPushEnabled(viewer, property, false);

    await postStay(owner, property);

    expect(await getNotifiedTokens(server)).toEqual([]);
  });

  it('exclude a member who enabled push for another property only', async () => {
    const { server, owner, viewer } = await setUpPushRecipient();
    const otherProperty = createTestProperty(server, owner);
    insertMembership(server.context, {
      propertyId: otherProperty.id,
      userId: viewer.id,
      role: 'viewer',
    });

    await postStay(owner, otherProperty);

    expect(await getNotifiedTokens(server)).toEqual([]);
  });

  it('exclude a removed member', async () => {
    const { server, owner, viewer, property } = await setUpPushRecipient();
    await owner.api.delete(`/members/${viewer.membershipId}`);

    await postStay(owner, property);

    expect(await getNotifiedTokens(server)).toEqual([]);
  });
});
