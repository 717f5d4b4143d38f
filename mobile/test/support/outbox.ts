import type { PushPayload } from '../../src/gateways/PushGateway';
import { fetchUrl } from './apiClient';

interface Mail {
  subject: string;
  text: string;
}

/** Returns the messages that the server mailed to `email`, oldest first. */
export async function listMail(email: string): Promise<Mail[]> {
  const { data } = await fetchUrl(`/dev/mail?to=${encodeURIComponent(email)}`);
  return data;
}

async function findInLatestMail(email: string, pattern: RegExp) {
  const match = (await listMail(email)).at(-1)?.text.match(pattern);
  if (!match) throw new Error(`The latest mail to email (${email}) does not match ${pattern}`);
  return match[0];
}

export function readMailedCode(email: string) {
  return findInLatestMail(email, /^\d{6}$/m);
}

export function readInviteToken(email: string) {
  return findInLatestMail(email, /(?<=\/invite\/)[\w-]+/);
}

interface PushMessage {
  token: string;
  payload: PushPayload;
}

/** Returns the notifications that the server sent to `deviceToken`, oldest first. */
export async function listPushMessages(deviceToken: string) {
  const messages: PushMessage[] = (await fetchUrl('/dev/push')).data;
  return messages.filter(({ token }) => token === deviceToken);
}
