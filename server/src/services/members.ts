import { and, eq } from 'drizzle-orm';
import { runInTransaction, type Database } from '../db/database.js';
import { invites, memberships, type MembershipRow } from '../db/schema/members.js';
import { requireFound } from '../lib/apiError.js';
import type { Role } from '../schemas/common.js';
import type { Member } from '../schemas/members.js';
import { resetFeedToken } from './feed.js';
import { cancelInvitesSentBy } from './invites.js';
import { listMembers } from './memberQueries.js';
import { assertNotLastOwner, assertOwnershipCapacity } from './ownership.js';

export function changeMemberRole(db: Database, membership: MembershipRow, role: Role): Member {
  const { id, propertyId, userId } = membership;
  const wasOwner = membership.role === 'owner';
  return runInTransaction(db, () => {
    if (!wasOwner && role === 'owner') assertOwnershipCapacity(db, userId);
    if (wasOwner && role !== 'owner') {
      assertNotLastOwner(db, membership);
      cancelInvitesSentBy(db, membership);
    }
    db.update(memberships).set({ role }).where(eq(memberships.id, id)).run();
    return requireFound(listMembers(db, propertyId).find((member) => member.id === id));
  });
}

/** Also deletes the invite that the member accepted. Their stays remain, with their name. */
export function removeMember(
  db: Database,
  membership: MembershipRow,
  { resetFeed }: { resetFeed: boolean },
): void {
  const { id, propertyId, userId } = membership;
  runInTransaction(db, () => {
    assertNotLastOwner(db, membership);
    cancelInvitesSentBy(db, membership);
    db.delete(invites)
      .where(and(eq(invites.propertyId, propertyId), eq(invites.acceptedBy, userId)))
      .run();
    db.delete(memberships).where(eq(memberships.id, id)).run();
    if (resetFeed) resetFeedToken(db, propertyId);
  });
}

/** Keeps the feed link, which only an owner may reset. */
export function leaveProperty(db: Database, membership: MembershipRow): void {
  removeMember(db, membership, { resetFeed: false });
}
