import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

export interface InboxMessage {
  /** Envelope recipients, which decide delivery whatever the headers say. */
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  headers: ParsedMail['headers'];
  attachments: ParsedMail['attachments'];
}

export interface SmtpInbox {
  smtpUrl: string;
  /** Returns the messages delivered to `email`, oldest first. */
  listMessages(email: string): InboxMessage[];
  /** Throws if no message was delivered to `email`. */
  getLatestMessage(email: string): InboxMessage;
  close(): Promise<void>;
}

interface SmtpInboxOptions {
  onMessage?: (message: InboxMessage) => void;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts an SMTP server on a free loopback port that stores messages and relays none. */
export async function startSmtpInbox({ onMessage }: SmtpInboxOptions = {}): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = createSmtpServer((message) => {
    messages.push(message);
    onMessage?.(message);
  });
  const listener = smtpServer.listen(0, LOOPBACK_ADDRESS);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  function listMessages(email: string): InboxMessage[] {
    return messages.filter((message) => message.recipients.includes(email));
  }

  function getLatestMessage(email: string): InboxMessage {
    const message = listMessages(email).at(-1);
    if (!message) throw new Error(`Inbox has no message for email (${email})`);
    return message;
  }

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    listMessages,
    getLatestMessage,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

/** Pass as `onMessage` to read codes and invite links in the terminal. */
export function printMessage({ recipients, subject, text }: InboxMessage): void {
  const body = text.trim().replaceAll(/^/gm, '│ ');
  process.stdout.write(`\n┌ Mail to ${recipients.join(', ')}: ${subject}\n${body}\n└\n`);
}

function createSmtpServer(storeMessage: (message: InboxMessage) => void): SMTPServer {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Lets a developer see how the app reports mail that could not be sent.
    onRcptTo({ address }, _session, respond) {
      respond(address.endsWith('.invalid') ? new Error(`Unknown recipient (${address})`) : null);
    },
    // The message is stored before it is acknowledged, so readers need no polling.
    onData(stream, session, acknowledge) {
      simpleParser(stream, { keepCidLinks: true })
        .then((mail) => {
          storeMessage(toInboxMessage(mail, session));
          acknowledge();
        })
        .catch(acknowledge);
    },
  });
  // Without a listener, a client that disconnects mid-message would end the process.
  smtpServer.on('error', (error) => process.emitWarning(error));
  return smtpServer;
}

function toInboxMessage(mail: ParsedMail, session: SMTPServerSession): InboxMessage {
  return {
    recipients: session.envelope.rcptTo.map(({ address }) => address),
    subject: mail.subject ?? '',
    text: mail.text ?? '',
    html: mail.html || '',
    headers: mail.headers,
    attachments: mail.attachments,
  };
}
