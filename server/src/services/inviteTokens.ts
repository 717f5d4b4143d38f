import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import type { Database } from '../db/database.js';
import { invites, type InviteRow } from '../db/schema/members.js';
import { hashToken } from '../lib/tokens.js';

export const INVITE_TOKEN_LIFETIME_DAYS = 30;

/** Returns a new, unsent token for the invite, which invalidates its previous one. */
export function issueInviteToken({ db, clock }: AppContext, inviteId: string): string {
  // Unlike base64url, hex has no punctuation, so a long press in a mail app selects all of it.
  const token = randomBytes(20).toString('hex');
  const tokenExpiresAt = addHours(clock.now(), INVITE_TOKEN_LIFETIME_DAYS * 24);
  db.update(invites)
    .set({ tokenHash: hashToken(token), tokenExpiresAt, sentAt: null })
    .where(eq(invites.id, inviteId))
    .run();
  return token;
}

export function findInviteByToken(db: Database, token: string): InviteRow | undefined {
  return db
    .select()
    .from(invites)
    .where(eq(invites.tokenHash, hashToken(token)))
    .get();
}

export function isInviteRedeemable({ status, tokenExpiresAt }: InviteRow, now: Date): boolean {
  return status === 'pending' && tokenExpiresAt !== null && now < tokenExpiresAt;
}
