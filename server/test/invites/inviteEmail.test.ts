import { describe, expect, it } from 'vitest';
import { createTestProperty, createTestUser } from '../support/factories.js';
import { INVITEE_EMAIL, setUpInvites } from '../support/invites.js';

async function receiveInvite({ propertyName = 'Solbakken', ...senderFields } = {}) {
  const { server, inbox, sendInvite } = await setUpInvites();
  const sender = createTestUser(server, { displayName: 'Åse', ...senderFields });
  const property = createTestProperty(server, sender, { name: propertyName });
  const { token } = await sendInvite({ propertyId: property.id }, sender);
  return { ...inbox.getLatestMessage(INVITEE_EMAIL), token };
}

describe('invite email', () => {
  it.each(['text', 'html'])('links to the invite page in the %s part', async (part) => {
    const message = await receiveInvite();

    expect(message[part]).toContain(`https://kabino.example/invite/${message.token}`);
  });

  it.each(['text', 'html'])('names the role in the %s part', async (part) => {
    const message = await receiveInvite();

    expect(message[part]).toContain('Your role: maintainer');
  });

  it('shows the token on its own for pasting', async () => {
    const { html, token } = await receiveInvite();

    expect(html).toContain(`>${token}<`);
  });

  it.each([
    ['en', 'Åse invited you to Solbakken'],
    ['da', 'Åse har inviteret dig til Solbakken'],
    ['de', 'Åse lädt dich zu Solbakken ein'],
    ['fr', 'Åse vous invite à rejoindre Solbakken'],
    ['it', 'Åse ti invita a unirti a Solbakken'],
    ['nb', 'Åse har invitert deg til Solbakken'],
    ['sv', 'Åse har bjudit in dig till Solbakken'],
  ])("uses the sender's locale %s for a new address", async (locale, expectedSubject) => {
    const { subject } = await receiveInvite({ locale });

    expect(subject).toBe(expectedSubject);
  });

  it("uses the recipient's locale if they have an account", async () => {
    const { server, inbox, sendInvite } = await setUpInvites();
    createTestUser(server, { email: INVITEE_EMAIL, locale: 'sv' });

    await sendInvite();

    expect(inbox.getLatestMessage(INVITEE_EMAIL).text).toContain('Din roll: förvaltare');
  });
});

describe('invite email with markup in names', () => {
  const names = { displayName: '<b>Åse</b>', propertyName: '</title>"A" & {{token}}' };

  it('escapes it in the HTML part', async () => {
    const { html } = await receiveInvite(names);

    expect(html).toContain('&lt;b&gt;Åse&lt;/b&gt; would like');
    expect(html).toContain('invited to &lt;/title&gt;&quot;A&quot; &amp; {{token}}</h1>');
    expect(html).not.toMatch(/<b>|<\/title>"/);
  });

  it('keeps it as written in the subject', async () => {
    const { subject } = await receiveInvite(names);

    expect(subject).toBe('<b>Åse</b> invited you to </title>"A" & {{token}}');
  });

  it('keeps it as written in the text part', async () => {
    const { text } = await receiveInvite(names);

    expect(text).toContain('invited to </title>"A" & {{token}}\n\n<b>Åse</b> would like');
  });
});

describe('invite email with line breaks in names', () => {
  const names = { displayName: 'Åse\r\nCc: kari@example.com', propertyName: 'Sol\n\nbakken' };

  it('has no additional header or recipient', async () => {
    const { headers, recipients } = await receiveInvite(names);

    expect(headers.has('cc')).toBe(false);
    expect(recipients).toEqual([INVITEE_EMAIL]);
  });

  it('has a single-line subject', async () => {
    const { subject } = await receiveInvite(names);

    expect(subject).toBe('Åse Cc: kari@example.com invited you to Sol bakken');
  });

  it('has no additional line in the text part', async () => {
    const { text } = await receiveInvite(names);

    expect(text).toContain('invited to Sol bakken\n\nÅse Cc: kari@example.com would like');
  });
});
