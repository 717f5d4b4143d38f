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

// Requests wait for delivery, so a stalled SMTP step must fail before the app's 15 s timeout.
const SMTP_TIMEOUTS = {
  dnsTimeout: 2_000,
  connectionTimeout: 3_000,
  greetingTimeout: 3_000,
  socketTimeout: 5_000,
};

export function createSmtpMailGateway(options: { smtpUrl: string; mailFrom: string }): MailGateway {
  const transport = createTransport({ url: options.smtpUrl, ...SMTP_TIMEOUTS });

  return {
    async sendMail(recipientEmail, { subject, text, html, inlineImages }) {
      await transport.sendMail({
        from: options.mailFrom,
        // The object form is never parsed as a list of recipients.
        to: { name: '', address: recipientEmail },
        headers: { 'Auto-Submitted': 'auto-generated' },
        subject,
        text,
        html,
        attachments: inlineImages,
      });
    },
  };
}
