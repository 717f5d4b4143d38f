import { describe, expect, it } from 'vitest';
import { getStay } from '../../src/services/stayQueries.js';
import {
  createApiClient,
  createTestProperty,
  createTestStay,
  createTestUser,
} from '../support/factories.js';
import { INVITEE_EMAIL, listOwnProperties, setUpInvites } from '../support/invites.js';
import { extractVerificationCode } from '../support/mailText.js';

const credentials = { email: INVITEE_EMAIL, password: 'correct horse' };
const inviteeBooking = { kind: 'booked', guestEmail: INVITEE_EMAIL };

async function signUpInvitee(server, inbox) {
  await server.anonymous.post('/auth/sign-up').send({ email: INVITEE_EMAIL, locale: 'en' });
  const code = extractVerificationCode(inbox.getLatestMessage(INVITEE_EMAIL));
  const { body } = await server.anonymous
    .post('/auth/sign-up/confirm')
    .send({ ...credentials, code, displayName: 'Ole Dahl', locale: 'en' });
  return { api: createApiClient(server, body.token) };
}

describe('acceptance at sign-in', () => {
  it('gives a new account the invited role and the joined notice', async () => {
    const { server, property, inbox, sendInvite } = await setUpInvites();
    await sendInvite({ role: 'maintainer' });

    const invitee = await signUpInvitee(server, inbox);

    expect(await listOwnProperties(invitee)).toMatchObject([
      { id: property.id, role: 'maintainer', notices: ['joined'] },
    ]);
  });

  it('shows the invite to the owner as accepted', async () => {
    const { server, inbox, sendInvite, listInvites } = await setUpInvites();
    await sendInvite();
    server.clock.advance({ days: 1 });

    await signUpInvitee(server, inbox);

    expect(await listInvites()).toMatchObject([
      { status: 'accepted', acceptedAt: '2027-07-02T10:00:00.000Z' },
    ]);
  });

  it('accepts the invite of an existing account', async () => {
    const { server, property, inbox, sendInvite } = await setUpInvites();
    const invitee = await signUpInvitee(server, inbox);
    await sendInvite();

    await server.anonymous.post('/auth/email').send(credentials).expect(200);

    expect(await listOwnProperties(invitee)).toMatchObject([{ id: property.id }]);
  });

  it('accepts nothing before the address is verified', async () => {
    const { server, sendInvite, listInvites } = await setUpInvites();
    await sendInvite();

    await server.anonymous.post('/auth/sign-up').send({ email: INVITEE_EMAIL, locale: 'en' });

    expect(await listInvites()).toMatchObject([{ status: 'pending' }]);
  });
});

describe('POST /invites/accept', () => {
  async function setUpInvitee() {
    const fixture = await setUpInvites();
    await fixture.sendInvite();
    return { ...fixture, invitee: createTestUser(fixture.server, { email: INVITEE_EMAIL }) };
  }

  async function acceptInvites(user) {
    return (await user.api.post('/invites/accept').expect(200)).body.propertyIds;
  }

  it('accepts the invites of every property', async () => {
    const { server, owner, property, invitee, sendInvite } = await setUpInvitee();
    const secondProperty = createTestProperty(server, owner);
    await sendInvite({ propertyId: secondProperty.id });

    const propertyIds = await acceptInvites(invitee);

    expect(new Set(propertyIds)).toEqual(new Set([property.id, secondProperty.id]));
  });

  it('accepts an invite only once', async () => {
    const { invitee } = await setUpInvitee();
    await acceptInvites(invitee);

    expect(await acceptInvites(invitee)).toEqual([]);
  });

  it('ignores invites for other addresses', async () => {
    const { server } = await setUpInvitee();

    expect(await acceptInvites(createTestUser(server))).toEqual([]);
  });

  it('accepts an invite whose token has expired', async () => {
    const { server, property, invitee } = await setUpInvitee();
    server.clock.advance({ days: 90 });

    expect(await acceptInvites(invitee)).toEqual([property.id]);
  });

  it('links stays that were booked for the address', async () => {
    const { server, property, invitee } = await setUpInvitee();
    const stay = createTestStay(server, property, inviteeBooking);

    await acceptInvites(invitee);

    expect(getStay(server.db, stay.id).guestUserId).toBe(invitee.id);
  });

  it('links no stay of another property', async () => {
    const { server, owner, invitee } = await setUpInvitee();
    const stay = createTestStay(server, createTestProperty(server, owner), inviteeBooking);

    await acceptInvites(invitee);

    expect(getStay(server.db, stay.id).guestUserId).toBeNull();
  });
});
