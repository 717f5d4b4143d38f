import { describe, expect, it } from 'vitest';
import { inviteEmails } from '../../src/db/schema/members.js';
import { pruneExpiredRecords } from '../../src/services/pruning.js';
import { createTestMember, createTestUser } from '../support/factories.js';
import {
  createOwnedProperties,
  INVITEE_EMAIL,
  redeemToken,
  setUpInvites,
} from '../support/invites.js';

describe('limit of 100 members and pending invites', () => {
  async function setUpFullProperty() {
    const fixture = await setUpInvites();
    for (let memberCount = 1; memberCount < 99; memberCount++) {
      createTestMember(fixture.server, fixture.property, 'viewer');
    }
    return { ...fixture, lastInvite: await fixture.sendInvite({ email: 'last@example.com' }) };
  }

  it('rejects the 101st and writes nothing', async () => {
    const { postInvite, listInvites } = await setUpFullProperty();

    const { body } = await postInvite().expect(422);

    expect(body).toMatchObject({ code: 'member_limit_reached', details: { limit: 100 } });
    expect(await listInvites()).toHaveLength(1);
  });

  it('does not count a cancelled invite', async () => {
    const { owner, lastInvite, postInvite } = await setUpFullProperty();
    await owner.api.delete(`/invites/${lastInvite.id}`);

    expect((await postInvite()).status).toBe(201);
  });

  it('lets the 100th join', async () => {
    const { server, lastInvite } = await setUpFullProperty();

    expect((await redeemToken(createTestUser(server), lastInvite.token)).status).toBe(200);
  });
});

describe('limit of 100 invite emails per day', () => {
  async function setUpSentEmails(emailCount) {
    const fixture = await setUpInvites();
    const { server, owner } = fixture;
    const row = { userId: owner.id, createdAt: server.clock.now() };
    server.db.insert(inviteEmails).values(Array(emailCount).fill(row)).run();
    return fixture;
  }

  it('rejects the 101st and writes nothing', async () => {
    const { postInvite, listInvites } = await setUpSentEmails(100);

    const { body } = await postInvite().expect(429);

    expect(body).toMatchObject({ code: 'invite_email_limit_reached', details: { limit: 100 } });
    expect(await listInvites()).toEqual([]);
  });

  it('counts resent and cancelled invites', async () => {
    const { owner, postInvite, sendInvite } = await setUpSentEmails(98);
    const invite = await sendInvite();
    await owner.api.post(`/invites/${invite.id}/resend`).expect(200);
    await owner.api.delete(`/invites/${invite.id}`);

    expect((await postInvite()).status).toBe(429);
  });

  it('keeps the previous token when a resend is rejected', async () => {
    const { server, owner, sendInvite } = await setUpSentEmails(99);
    const invite = await sendInvite();

    await owner.api.post(`/invites/${invite.id}/resend`).expect(429);

    expect((await redeemToken(createTestUser(server), invite.token)).status).toBe(200);
  });

  it('does not count an email that failed', async () => {
    const { inbox, postInvite } = await setUpSentEmails(99);
    await inbox.close();
    await postInvite({ email: 'kari@example.com' });

    expect((await postInvite()).status).toBe(201);
  });

  it('counts each user separately', async () => {
    const { server, property, postInvite } = await setUpSentEmails(100);
    const secondOwner = createTestMember(server, property, 'owner');

    expect((await postInvite({}, secondOwner)).status).toBe(201);
  });

  it('allows invites again after 24 hours', async () => {
    const { server, postInvite } = await setUpSentEmails(100);
    server.clock.advance({ hours: 24 });

    expect((await postInvite()).status).toBe(201);
  });

  it.each([
    [23, 1],
    [24, 0],
  ])('after %i hours pruning keeps %i rows', async (hours, expectedRowCount) => {
    const { server } = await setUpSentEmails(1);
    server.clock.advance({ hours });

    pruneExpiredRecords(server.context);

    expect(await server.db.$count(inviteEmails)).toBe(expectedRowCount);
  });
});

describe('owner invite for a user who owns 50 properties', () => {
  async function setUpOwnerInvite() {
    const fixture = await setUpInvites();
    const invitee = createTestUser(fixture.server, { email: INVITEE_EMAIL });
    createOwnedProperties(fixture.server, invitee, 50);
    return { ...fixture, invitee, invite: await fixture.sendInvite({ role: 'owner' }) };
  }

  it('stays pending on automatic acceptance', async () => {
    const { invitee, listInvites } = await setUpOwnerInvite();

    await invitee.api.post('/invites/accept').expect(200);

    expect(await listInvites()).toMatchObject([{ status: 'pending' }]);
  });

  it('names the limit when it is redeemed', async () => {
    const { invitee, invite } = await setUpOwnerInvite();

    const { body } = await redeemToken(invitee, invite.token).expect(422);

    expect(body).toMatchObject({ code: 'property_limit_reached', details: { limit: 50 } });
  });
});
