import { randomUUID } from 'node:crypto';
import { and, eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import type { UserRow } from '../db/schema/accounts.js';
import { invites, type InviteRow, type MembershipRow } from '../db/schema/members.js';
import { ApiError } from '../lib/apiError.js';
import { LIMITS } from '../limits.js';
import type { CreateInviteRequest, Invite } from '../schemas/invites.js';
import { prepareInviteEmail, sendInviteEmail } from './inviteEmails.js';
import { isPendingInvite, listInvites } from './inviteQueries.js';
import { listMembers } from './memberQueries.js';

export async function createInvite(
  context: AppContext,
  sender: UserRow,
  request: CreateInviteRequest,
): Promise<Invite> {
  const { db, clock } = context;
  const fields = { ...request, id: randomUUID(), invitedBy: sender.id, createdAt: clock.now() };
  const preparedEmail = runInTransaction(db, () => {
    assertInviteAllowed(db, request);
    const invite = db
      .insert(invites)
      .values({ ...fields, status: 'pending' })
      .returning()
      .get();
    return prepareInviteEmail(context, sender, invite);
  });
  return sendInviteEmail(context, preparedEmail);
}

export async function resendInvite(
  context: AppContext,
  sender: UserRow,
  invite: InviteRow,
): Promise<Invite> {
  assertInvitePending(invite);
  const preparedEmail = runInTransaction(context.db, () =>
    prepareInviteEmail(context, sender, invite),
  );
  return sendInviteEmail(context, preparedEmail);
}

export function cancelInvite(db: Database, invite: InviteRow): void {
  // A retry after a timeout succeeds.
  if (invite.status === 'cancelled') return;
  assertInvitePending(invite);
  cancelPendingInvites(db, eq(invites.id, invite.id));
}

export function cancelInvitesSentBy(db: Database, { propertyId, userId }: MembershipRow): void {
  cancelPendingInvites(db, eq(invites.propertyId, propertyId), eq(invites.invitedBy, userId));
}

function cancelPendingInvites(db: Database, ...conditions: SQL[]): void {
  db.update(invites)
    .set({ status: 'cancelled', tokenHash: null })
    .where(and(isPendingInvite, ...conditions))
    .run();
}

function assertInviteAllowed(db: Database, { propertyId, email }: CreateInviteRequest): void {
  const members = listMembers(db, propertyId);
  if (members.some((member) => member.email === email)) {
    throw new ApiError('already_member', `email (${email}) belongs to a member`);
  }

  const pendingInvites = listInvites(db, propertyId).filter(({ status }) => status === 'pending');
  if (pendingInvites.some((invite) => invite.email === email)) {
    throw new ApiError('invite_already_pending', `email (${email}) has a pending invite`);
  }

  const limit = LIMITS.membersAndInvitesPerProperty;
  if (members.length + pendingInvites.length >= limit) {
    const message = `A property has at most ${limit} members and pending invites`;
    throw new ApiError('member_limit_reached', message, { limit });
  }
}

function assertInvitePending({ status }: InviteRow): void {
  if (status !== 'pending') {
    throw new ApiError('invite_not_pending', `Invite status (${status}) must be pending`);
  }
}
