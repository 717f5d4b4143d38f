import { describe, expect, it } from 'vitest';
import {
  createTestMember,
  createTestProperty,
  createTestStay,
  createTestUser,
} from '../support/factories.js';
import { requestFeed } from '../support/feed.js';
import { listOwnProperties, redeemToken, setUpInvites } from '../support/invites.js';

async function setUpMember(role = 'viewer') {
  const fixture = await setUpInvites();
  const member = createTestMember(fixture.server, fixture.property, role, { displayName: 'Kari' });
  return { ...fixture, member, memberPath: `/members/${member.membershipId}` };
}

describe('DELETE /members/:id for another member', () => {
  it('revokes their access', async () => {
    const { owner, property, member, memberPath } = await setUpMember();

    await owner.api.delete(memberPath).expect(204);

    expect((await member.api.get(`/properties/${property.id}`)).status).toBe(404);
  });

  it('resets the feed link by default', async () => {
    const { server, owner, property, memberPath } = await setUpMember();

    await owner.api.delete(memberPath);

    expect((await requestFeed(server, property)).status).toBe(404);
  });

  it('adds the feedReset notice for the remaining members', async () => {
    const { server, owner, property, memberPath } = await setUpMember();
    const remainingMember = createTestMember(server, property, 'viewer');

    await owner.api.delete(memberPath);

    expect(await listOwnProperties(remainingMember)).toMatchObject([{ notices: ['feedReset'] }]);
  });

  it('keeps the feed link when resetFeed is false', async () => {
    const { server, owner, property, memberPath } = await setUpMember();

    await owner.api.delete(memberPath).query({ resetFeed: false }).expect(204);

    expect((await requestFeed(server, property)).status).toBe(200);
  });

  it('keeps their stays with their name', async () => {
    const { server, owner, property, member, memberPath } = await setUpMember();
    const guest = { guestEmail: member.email, guestUserId: member.id };
    const stay = createTestStay(server, property, { kind: 'booked', ...guest });

    await owner.api.delete(memberPath);

    expect((await owner.api.get(`/stays/${stay.id}`)).body.guestName).toBe('Kari');
  });

  it('cancels the pending invites that a removed owner sent', async () => {
    const { owner, member, memberPath, sendInvite, listInvites } = await setUpMember('owner');
    await sendInvite({}, member);

    await owner.api.delete(memberPath);

    expect(await listInvites()).toEqual([]);
  });

  it("keeps a removed owner's invites to other properties", async () => {
    const { server, owner, member, memberPath, sendInvite } = await setUpMember('owner');
    const invite = await sendInvite({ propertyId: createTestProperty(server, member).id }, member);

    await owner.api.delete(memberPath);

    expect((await redeemToken(createTestUser(server), invite.token)).status).toBe(200);
  });

  it('removes their accepted invite from the list', async () => {
    const { server, owner, property, sendInvite, listInvites } = await setUpInvites();
    await redeemToken(createTestUser(server), (await sendInvite()).token);
    const { body: members } = await owner.api.get(`/properties/${property.id}/members`);

    await owner.api.delete(`/members/${members[1].id}`).expect(204);

    expect(await listInvites()).toEqual([]);
  });
});

describe("DELETE /members/:id for the caller's own membership", () => {
  it.each(['viewer', 'maintainer', 'owner'])('lets a member with role %s leave', async (role) => {
    const { member, memberPath } = await setUpMember(role);

    await member.api.delete(memberPath).expect(204);

    expect(await listOwnProperties(member)).toEqual([]);
  });

  it('never resets the feed link', async () => {
    const { server, property, member, memberPath } = await setUpMember();

    await member.api.delete(memberPath).query({ resetFeed: true }).expect(204);

    expect((await requestFeed(server, property)).status).toBe(200);
  });

  it('rejects the last owner', async () => {
    const { owner } = await setUpMember();

    const { body } = await owner.api.delete(`/members/${owner.membershipId}`).expect(409);

    expect(body.code).toBe('last_owner');
  });

  it('keeps one owner when two leave concurrently', async () => {
    const { owner, member, memberPath } = await setUpMember('owner');

    const responses = await Promise.all([
      owner.api.delete(`/members/${owner.membershipId}`),
      member.api.delete(memberPath),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([204, 409]);
  });
});
