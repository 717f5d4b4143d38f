import { and, eq, inArray, isNull, or } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import type { UserRow } from '../db/schema/accounts.js';
import { invites, type InviteRow } from '../db/schema/members.js';
import { stays } from '../db/schema/stays.js';
import { ApiError } from '../lib/apiError.js';
import { findPropertyAccess } from './authorization.js';
import { isPendingInvite } from './inviteQueries.js';
import { findInviteByToken, isInviteRedeemable } from './inviteTokens.js';
import { insertMembership } from './memberships.js';
import { assertOwnershipCapacity, hasOwnershipCapacity } from './ownership.js';

/** Accepts the invites for the user's verified address; returns the ids of their properties. */
export function acceptPendingInvites(context: AppContext, user: UserRow): string[] {
  const { db } = context;
  return runInTransaction(db, () => {
    const isForUser = and(eq(invites.email, user.email), isPendingInvite);
    const propertyIds: string[] = [];
    for (const invite of db.select().from(invites).where(isForUser).all()) {
      // The invite stays pending, because an error here would prevent the user from signing in.
      if (invite.role === 'owner' && !hasOwnershipCapacity(db, user.id)) continue;
      joinProperty(context, user, invite);
      propertyIds.push(invite.propertyId);
    }
    return propertyIds;
  });
}

/** Accepts an invite for any address by its token, and returns the id of its property. */
export function redeemInvite(context: AppContext, user: UserRow, token: string): string {
  const { db, clock } = context;
  return runInTransaction(db, () => {
    const invite = findInviteByToken(db, token);
    // For a member the invite is unchanged: it is already accepted, or is for another user.
    if (invite && findPropertyAccess(context, user.id, invite.propertyId)) return invite.propertyId;

    if (!invite || !isInviteRedeemable(invite, clock.now())) {
      throw new ApiError('invalid_invite_token', 'token is unknown, expired, used or cancelled');
    }
    if (invite.role === 'owner') assertOwnershipCapacity(db, user.id);
    joinProperty(context, user, invite);
    return invite.propertyId;
  });
}

function joinProperty(context: AppContext, user: UserRow, invite: InviteRow): void {
  const { db, clock } = context;
  const { propertyId, role } = invite;
  insertMembership(context, { propertyId, userId: user.id, role, notices: ['joined'] });
  linkGuestStays(db, user, invite);

  // No invite stays pending for a member's address, since it would readmit them after a removal.
  const isForUser = inArray(invites.email, [invite.email, user.email]);
  db.update(invites)
    .set({ status: 'accepted', acceptedBy: user.id, acceptedAt: clock.now() })
    .where(and(eq(invites.propertyId, propertyId), isForUser, isPendingInvite))
    .run();
}

function linkGuestStays(db: Database, user: UserRow, invite: InviteRow): void {
  const hasUserEmail = eq(stays.guestEmail, user.email);
  // A token can be forwarded, so it never takes over a stay that is linked to another account.
  const hasUnlinkedInviteEmail = and(eq(stays.guestEmail, invite.email), isNull(stays.guestUserId));
  db.update(stays)
    .set({ guestUserId: user.id })
    .where(and(eq(stays.propertyId, invite.propertyId), or(hasUserEmail, hasUnlinkedInviteEmail)))
    .run();
}
