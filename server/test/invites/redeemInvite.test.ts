import { describe, expect, it } from 'vitest';
import { getStay } from '../../src/services/stayQueries.js';
import { createTestMember, createTestStay, createTestUser } from '../support/factories.js';
import { INVITEE_EMAIL, listOwnProperties, redeemToken, setUpInvites } from '../support/invites.js';

async function setUpToken() {
  const fixture = await setUpInvites();
  const { token } = await fixture.sendInvite({ role: 'maintainer' });
  return {
    ...fixture,
    token,
    user: createTestUser(fixture.server, { email: 'relay@example.com' }),
  };
}

describe('POST /invites/redeem', () => {
  it('adds an account that has another address as a member', async () => {
    const { property, token, user } = await setUpToken();

    await redeemToken(user, token).expect(200, { propertyId: property.id });

    expect(await listOwnProperties(user)).toMatchObject([
      { id: property.id, role: 'maintainer', notices: ['joined'] },
    ]);
  });

  it('ignores whitespace around a pasted token', async () => {
    const { token, user } = await setUpToken();

    expect((await redeemToken(user, ` ${token}\n`)).status).toBe(200);
  });

  it('rejects an unknown token', async () => {
    const { user } = await setUpToken();

    const { body } = await redeemToken(user, 'unknown').expect(404);

    expect(body.code).toBe('invalid_invite_token');
  });

  it('accepts only one of two concurrent requests', async () => {
    const { server, token, user } = await setUpToken();

    const responses = await Promise.all([
      redeemToken(user, token),
      redeemToken(createTestUser(server), token),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 404]);
  });

  it.each([
    [{ days: 29, hours: 23, minutes: 59 }, 200],
    [{ days: 30 }, 404],
  ])('after %j returns %i', async (duration, expectedStatus) => {
    const { server, token, user } = await setUpToken();
    server.clock.advance(duration);

    expect((await redeemToken(user, token)).status).toBe(expectedStatus);
  });

  it('returns the property when the invite was already accepted by address', async () => {
    const { server, property, token } = await setUpToken();
    const invitee = createTestUser(server, { email: INVITEE_EMAIL });
    await invitee.api.post('/invites/accept');

    const { body } = await redeemToken(invitee, token);

    expect(body).toEqual({ propertyId: property.id });
  });

  it('keeps the role of an existing member', async () => {
    const { server, property, token } = await setUpToken();
    const viewer = createTestMember(server, property, 'viewer');

    await redeemToken(viewer, token).expect(200);

    expect(await listOwnProperties(viewer)).toMatchObject([{ role: 'viewer' }]);
  });

  it('leaves the invite pending when an existing member opens it', async () => {
    const { owner, token, listInvites } = await setUpToken();

    await redeemToken(owner, token).expect(200);

    expect(await listInvites()).toMatchObject([{ status: 'pending' }]);
  });

  it("also accepts the property's invite for the user's own address", async () => {
    const { token, user, sendInvite, listInvites } = await setUpToken();
    await sendInvite({ email: user.email });

    await redeemToken(user, token);

    expect(await listInvites()).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }]);
  });

  it('rejects the used token of a removed member', async () => {
    const { owner, property, token, user } = await setUpToken();
    await redeemToken(user, token);
    const { body: members } = await owner.api.get(`/properties/${property.id}/members`);
    await owner.api.delete(`/members/${members[1].id}`).expect(204);

    const { body } = await redeemToken(user, token);

    expect(body.code).toBe('invalid_invite_token');
  });

  it.each([INVITEE_EMAIL, 'relay@example.com'])(
    'links a stay booked for %s',
    async (guestEmail) => {
      const { server, property, token, user } = await setUpToken();
      const stay = createTestStay(server, property, { kind: 'booked', guestEmail });

      await redeemToken(user, token);

      expect(getStay(server.db, stay.id).guestUserId).toBe(user.id);
    },
  );

  it('does not relink a stay of another account', async () => {
    const { server, property, token, user } = await setUpToken();
    const formerMember = createTestUser(server, { email: INVITEE_EMAIL });
    const guest = { guestEmail: INVITEE_EMAIL, guestUserId: formerMember.id };
    const stay = createTestStay(server, property, { kind: 'booked', ...guest });

    await redeemToken(user, token);

    expect(getStay(server.db, stay.id)).toMatchObject(guest);
  });
});
