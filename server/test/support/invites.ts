import { onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createSmtpMailGateway } from '../../src/gateways/mailGateway.js';
import { createTestProperty, setUpProperty } from './factories.js';
import { extractInviteToken } from './mailText.js';

export const INVITEE_EMAIL = 'ole@example.com';

/** Starts a server with one property, whose mail goes to a real local SMTP server. */
export async function setUpInvites() {
  const inbox = await startSmtpInbox();
  onTestFinished(() => inbox.close());
  const mail = createSmtpMailGateway({ smtpUrl: inbox.smtpUrl, mailFrom: 'kabino@example.com' });
  const { server, owner, property } = await setUpProperty({ mail });

  function postInvite(fields = {}, sender = owner) {
    const request = { propertyId: property.id, email: INVITEE_EMAIL, role: 'maintainer' };
    return sender.api.post('/invites').send({ ...request, ...fields });
  }

  function readToken(email = INVITEE_EMAIL) {
    return extractInviteToken(inbox.getLatestMessage(email));
  }

  /** Returns the invite and the token from its email. */
  async function sendInvite(fields = {}, sender = owner) {
    const { body: invite } = await postInvite(fields, sender).expect(201);
    return { ...invite, token: readToken(invite.email) };
  }

  async function listInvites() {
    return (await owner.api.get('/invites').query({ propertyId: property.id }).expect(200)).body;
  }

  return { server, owner, property, inbox, postInvite, readToken, sendInvite, listInvites };
}

export function redeemToken(user, token) {
  return user.api.post('/invites/redeem').send({ token });
}

export async function listOwnProperties(user) {
  return (await user.api.get('/properties').expect(200)).body;
}

export function createOwnedProperties(server, user, propertyCount) {
  for (let index = 0; index < propertyCount; index++) createTestProperty(server, user);
}
