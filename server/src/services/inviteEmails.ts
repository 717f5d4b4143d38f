import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { countRows, type Database } from '../db/database.js';
import type { UserRow } from '../db/schema/accounts.js';
import { inviteEmails, invites, type InviteRow } from '../db/schema/members.js';
import type { MailContent } from '../gateways/mailGateway.js';
import { ApiError } from '../lib/apiError.js';
import { hashToken } from '../lib/tokens.js';
import { LIMITS } from '../limits.js';
import type { Invite } from '../schemas/invites.js';
import { renderInviteEmail } from '../templates/inviteEmail.js';
import { getInviteRow, getInviteSummary, toInvite } from './inviteQueries.js';
import { INVITE_TOKEN_LIFETIME_DAYS, issueInviteToken } from './inviteTokens.js';
import { findUserByEmail } from './users.js';

const LIMIT_WINDOW_HOURS = 24;

interface PreparedInviteEmail {
  id: number;
  invite: InviteRow;
  token: string;
  content: MailContent;
}

/** Counts the email and issues its token. The caller provides the transaction. */
export function prepareInviteEmail(
  context: AppContext,
  sender: UserRow,
  invite: InviteRow,
): PreparedInviteEmail {
  const { db, config } = context;
  const id = recordInviteEmail(context, sender.id);
  const token = issueInviteToken(context, invite.id);
  const { locale } = findUserByEmail(db, invite.email) ?? sender;
  const content = renderInviteEmail(locale, {
    ...getInviteSummary(db, invite.id, token),
    email: invite.email,
    pageUrl: `${config.publicUrl}/invite/${token}`,
    lifetimeDays: INVITE_TOKEN_LIFETIME_DAYS,
  });
  return { id, invite, token, content };
}

/** Call after the commit. If sending fails, the returned invite has a null `sentAt`. */
export async function sendInviteEmail(
  { db, clock, mail, logger }: AppContext,
  { id, invite, token, content }: PreparedInviteEmail,
): Promise<Invite> {
  try {
    await mail.sendMail(invite.email, content);
    // Matches no row if a concurrent resend has replaced the token.
    const hasSentToken = eq(invites.tokenHash, hashToken(token));
    db.update(invites).set({ sentAt: clock.now() }).where(hasSentToken).run();
  } catch (error) {
    logger.error({ err: error, inviteId: invite.id }, 'Invite email was not sent');
    // An unsent email does not count towards the daily limit.
    db.delete(inviteEmails).where(eq(inviteEmails.id, id)).run();
  }
  return toInvite(getInviteRow(db, invite.id));
}

export function pruneInviteEmails(db: Database, now: Date): void {
  db.delete(inviteEmails)
    .where(lte(inviteEmails.createdAt, subHours(now, LIMIT_WINDOW_HOURS)))
    .run();
}

/** Returns the id of the new row, or throws if the user has reached the daily limit. */
function recordInviteEmail({ db, clock }: AppContext, userId: string): number {
  const now = clock.now();
  const limit = LIMITS.inviteEmailsPerDay;
  const isRecent = gt(inviteEmails.createdAt, subHours(now, LIMIT_WINDOW_HOURS));
  if (countRows(db, inviteEmails, and(eq(inviteEmails.userId, userId), isRecent)) >= limit) {
    const message = `A user sends at most ${limit} invite emails per day`;
    throw new ApiError('invite_email_limit_reached', message, { limit });
  }
  return db.insert(inviteEmails).values({ userId, createdAt: now }).returning().get().id;
}
