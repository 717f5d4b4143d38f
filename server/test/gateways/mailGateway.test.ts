import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startSmtpInbox } from '../../dev/smtpInbox.js';
import { createSmtpMailGateway } from '../../src/gateways/mailGateway.js';
import { renderCodeEmail } from '../../src/templates/codeEmail.js';

const recipientEmail = 'ole@example.com';
const content = renderCodeEmail('nb', { purpose: 'signUp', code: '123456', lifetimeMinutes: 15 });

function sendMail(options, overrides) {
  const gateway = createSmtpMailGateway({ ...options, mailFrom: 'Kabino <kabino@example.com>' });
  return gateway.sendMail(recipientEmail, { ...content, ...overrides });
}

async function deliverMessage(overrides) {
  const inbox = await startSmtpInbox();
  onTestFinished(() => inbox.close());
  await sendMail({ smtpUrl: inbox.smtpUrl }, overrides);
  return inbox.getLatestMessage(recipientEmail);
}

async function startTcpServer(handleConnection) {
  const server = createServer(handleConnection).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return `smtp://127.0.0.1:${server.address().port}`;
}

describe('SMTP mail gateway', () => {
  it('delivers the subject and both parts with non-ASCII text intact', async () => {
    const message = await deliverMessage();

    expect(message).toMatchObject({
      subject: content.subject,
      text: content.text,
      html: content.html,
    });
  });

  it('sends from mailFrom', async () => {
    const message = await deliverMessage();

    expect(message.headers.get('from').value).toEqual([
      { name: 'Kabino', address: 'kabino@example.com' },
    ]);
  });

  it('attaches the logo that the HTML part references', async () => {
    const { html, attachments } = await deliverMessage();

    expect(attachments).toMatchObject([{ contentType: 'image/png', related: true }]);
    expect(html).toContain(`src="cid:${attachments[0].cid}"`);
  });

  it('adds no header for a line break in the subject', async () => {
    const message = await deliverMessage({ subject: 'Hello\r\nReply-To: other@example.com' });

    expect(message.headers.has('reply-to')).toBe(false);
  });

  it('rejects when the server refuses service', async () => {
    const smtpUrl = await startTcpServer((socket) => socket.end('554 No service\r\n'));

    await expect(sendMail({ smtpUrl })).rejects.toMatchObject({ responseCode: 554 });
  });

  it('rejects with a timeout when the server never responds', async () => {
    const smtpUrl = await startTcpServer((socket) => socket.resume());

    await expect(sendMail({ smtpUrl, timeoutMs: 200 })).rejects.toThrow(/timeout/i);
  });
});
