import { describe, expect, it, vi } from 'vitest';
import { createTestUser } from '../support/factories.js';
import { INVITEE_EMAIL, redeemToken, setUpInvites } from '../support/invites.js';

describe('POST /invites/:id/resend', () => {
  it('invalidates the previous token', async () => {
    const { server, owner, sendInvite } = await setUpInvites();
    const invite = await sendInvite();

    await owner.api.post(`/invites/${invite.id}/resend`).expect(200);

    const { body } = await redeemToken(createTestUser(server), invite.token);
    expect(body.code).toBe('invalid_invite_token');
  });

  it('mails a working token after the previous one has expired', async () => {
    const { server, owner, property, sendInvite, readToken } = await setUpInvites();
    const invite = await sendInvite();
    server.clock.advance({ days: 45 });

    await owner.api.post(`/invites/${invite.id}/resend`).expect(200);

    const { body } = await redeemToken(createTestUser(server), readToken());
    expect(body).toEqual({ propertyId: property.id });
  });

  it('sets sentAt of an invite whose first email failed', async () => {
    const { server, owner, postInvite } = await setUpInvites();
    vi.spyOn(server.context.mail, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));
    const { body: invite } = await postInvite();
    server.clock.advance({ hours: 1 });

    const { body } = await owner.api.post(`/invites/${invite.id}/resend`).expect(200);

    expect(body.sentAt).toBe('2027-07-01T11:00:00.000Z');
  });

  it('clears sentAt when the SMTP server is down', async () => {
    const { owner, inbox, sendInvite } = await setUpInvites();
    const invite = await sendInvite();
    await inbox.close();

    const { body } = await owner.api.post(`/invites/${invite.id}/resend`).expect(200);

    expect(body).toMatchObject({ status: 'pending', sentAt: null });
  });

  it('rejects a cancelled invite', async () => {
    const { owner, sendInvite } = await setUpInvites();
    const invite = await sendInvite();
    await owner.api.delete(`/invites/${invite.id}`);

    const { body } = await owner.api.post(`/invites/${invite.id}/resend`).expect(409);

    expect(body.code).toBe('invite_not_pending');
  });
});

describe('DELETE /invites/:id', () => {
  async function setUpCancelledInvite() {
    const fixture = await setUpInvites();
    const invite = await fixture.sendInvite();
    await fixture.owner.api.delete(`/invites/${invite.id}`).expect(204);
    return { ...fixture, invite };
  }

  it('removes the invite from the list', async () => {
    const { listInvites } = await setUpCancelledInvite();

    expect(await listInvites()).toEqual([]);
  });

  it('invalidates the token', async () => {
    const { server, invite } = await setUpCancelledInvite();

    const { body } = await redeemToken(createTestUser(server), invite.token);

    expect(body.code).toBe('invalid_invite_token');
  });

  it('prevents acceptance by address', async () => {
    const { server } = await setUpCancelledInvite();
    const invitee = createTestUser(server, { email: INVITEE_EMAIL });

    const { body } = await invitee.api.post('/invites/accept');

    expect(body).toEqual({ propertyIds: [] });
  });

  it('allows a new invite for the address', async () => {
    const { postInvite } = await setUpCancelledInvite();

    expect((await postInvite()).status).toBe(201);
  });

  it('succeeds when it is retried', async () => {
    const { owner, invite } = await setUpCancelledInvite();

    expect((await owner.api.delete(`/invites/${invite.id}`)).status).toBe(204);
  });

  it('rejects an accepted invite', async () => {
    const { server, owner, sendInvite } = await setUpInvites();
    const invite = await sendInvite();
    await redeemToken(createTestUser(server), invite.token);

    const { body } = await owner.api.delete(`/invites/${invite.id}`).expect(409);

    expect(body.code).toBe('invite_not_pending');
  });
});
