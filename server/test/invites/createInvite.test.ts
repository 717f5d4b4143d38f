import { describe, expect, it } from 'vitest';
import { createTestProperty } from '../support/factories.js';
import { INVITEE_EMAIL, setUpInvites } from '../support/invites.js';

describe('POST /invites', () => {
  it('returns a pending invite without its token', async () => {
    const { owner, property, postInvite } = await setUpInvites();

    const { body } = await postInvite().expect(201);

    expect(body).toEqual({
      id: expect.any(String),
      propertyId: property.id,
      email: INVITEE_EMAIL,
      role: 'maintainer',
      status: 'pending',
      invitedBy: owner.id,
      createdAt: '2027-07-01T10:00:00.000Z',
      sentAt: '2027-07-01T10:00:00.000Z',
      acceptedAt: null,
    });
  });

  it('trims and lowercases the address', async () => {
    const { sendInvite } = await setUpInvites();

    const invite = await sendInvite({ email: ' Ole@Example.COM ' });

    expect(invite.email).toBe('ole@example.com');
  });

  it.each(['ole', 'ole@example.com, kari@example.com', 'ole@example.com\nkari@example.com'])(
    'rejects the address %j',
    async (email) => {
      const { postInvite } = await setUpInvites();

      const { body } = await postInvite({ email }).expect(400);

      expect(body.details.issues).toMatchObject([{ path: 'email' }]);
    },
  );

  it('rejects the address of a member', async () => {
    const { owner, postInvite } = await setUpInvites();

    const { body } = await postInvite({ email: owner.email }).expect(409);

    expect(body.code).toBe('already_member');
  });

  it('rejects a second pending invite for the address', async () => {
    const { postInvite, sendInvite } = await setUpInvites();
    await sendInvite();

    const { body } = await postInvite({ role: 'viewer' }).expect(409);

    expect(body.code).toBe('invite_already_pending');
  });

  it('sends one email for two concurrent requests', async () => {
    const { inbox, postInvite } = await setUpInvites();

    await Promise.all([postInvite(), postInvite()]);

    expect(inbox.listMessages(INVITEE_EMAIL)).toHaveLength(1);
  });

  it('keeps invites for the same address separate per property', async () => {
    const { server, owner, sendInvite, listInvites } = await setUpInvites();
    const invite = await sendInvite();

    await sendInvite({ propertyId: createTestProperty(server, owner).id });

    expect(await listInvites()).toMatchObject([{ id: invite.id }]);
  });

  it('stores only a hash of the token', async () => {
    const { server, sendInvite } = await setUpInvites();

    const { token } = await sendInvite();

    expect(server.db.$client.serialize().includes(token)).toBe(false);
  });
});

describe('POST /invites while the SMTP server is down', () => {
  it('keeps the invite with a null sentAt', async () => {
    const { inbox, postInvite, listInvites } = await setUpInvites();
    await inbox.close();

    const { body } = await postInvite().expect(201);

    expect(body).toMatchObject({ status: 'pending', sentAt: null });
    expect(await listInvites()).toEqual([body]);
  });

  it('logs the failure', async () => {
    const { server, inbox, postInvite } = await setUpInvites();
    await inbox.close();

    const { body } = await postInvite();

    expect(server.logEntries).toContainEqual(
      expect.objectContaining({ msg: 'Invite email was not sent', inviteId: body.id }),
    );
  });
});
