import { setTimeout } from 'node:timers/promises';
import { createTransport } from 'nodemailer';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
  /** Images that `html` references as `cid:<cid>`. */
  inlineImages: { cid: string; filename: string; content: Buffer }[];
}

export interface MailGateway {
  /** Resolves once the mail server has accepted the message, and rejects otherwise. */
  sendMail(recipientEmail: string, content: MailContent): Promise<void>;
}

interface SmtpOptions {
  smtpUrl: string;
  mailFrom: string;
  timeoutMs?: number;
}

// Requests wait for delivery, so it must fail well before the app's 15 s timeout.
const DEFAULT_TIMEOUT_MS = 8_000;

export function createSmtpMailGateway(options: SmtpOptions): MailGateway {
  const { smtpUrl, mailFrom, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const transport = createTransport({
    url: smtpUrl,
    // These only close a stalled connection, after sendMail has already rejected.
    connectionTimeout: timeoutMs * 2,
    socketTimeout: timeoutMs * 2,
  });

  return {
    async sendMail(recipientEmail, { subject, text, html, inlineImages }) {
      const delivery = transport.sendMail({
        from: mailFrom,
        // The object form is never parsed as a list of recipients.
        to: { name: '', address: recipientEmail },
        headers: { 'Auto-Submitted': 'auto-generated' },
        subject,
        text,
        html,
        attachments: inlineImages,
      });
      // Nodemailer's timeouts bound each SMTP step, but not their sum.
      await Promise.race([delivery, rejectAfterTimeout(timeoutMs)]);
    },
  };
}

async function rejectAfterTimeout(timeoutMs: number): Promise<never> {
  await setTimeout(timeoutMs, undefined, { ref: false });
  throw new Error(`SMTP delivery exceeded timeoutMs (${timeoutMs})`);
}
