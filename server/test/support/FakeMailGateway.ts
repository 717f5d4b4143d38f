import type { MailContent, MailGateway } from '../../src/gateways/mailGateway.js';
import { extractVerificationCode } from './mailText.js';

export class FakeMailGateway implements MailGateway {
  readonly sentMessages: (MailContent & { recipientEmail: string })[] = [];
  isAvailable = true;

  sendMail(recipientEmail: string, content: MailContent) {
    if (!this.isAvailable) return Promise.reject(new Error('SMTP connection refused'));
    this.sentMessages.push({ ...content, recipientEmail });
    return Promise.resolve();
  }

  getLatestMessage(email: string) {
    const message = this.sentMessages.findLast(({ recipientEmail }) => recipientEmail === email);
    if (!message) throw new Error(`No message was sent to email (${email})`);
    return message;
  }

  getLatestCode(email: string) {
    return extractVerificationCode(this.getLatestMessage(email));
  }
}
