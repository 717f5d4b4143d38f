import { eq, sql } from 'drizzle-orm';
import { countRows, definePreparedQuery, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { memberships } from '../db/schema/members.js';
import type { Member } from '../schemas/members.js';

const getMembersQuery = definePreparedQuery((db) =>
  db
    .select({
      id: memberships.id,
      userId: users.id,
      email: users.email,
      displayName: users.displayName,
      role: memberships.role,
      colorIndex: memberships.colorIndex,
      joinedAt: memberships.joinedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.propertyId, sql.placeholder('propertyId')))
    .orderBy(memberships.joinedAt, memberships.colorIndex)
    .prepare(),
);

/** Returns the members in the order in which they joined. */
export function listMembers(db: Database, propertyId: string): Member[] {
  return getMembersQuery(db)
    .all({ propertyId })
    .map((row) => ({ ...row, joinedAt: row.joinedAt.toISOString() }));
}

export function countMembers(db: Database, propertyId: string): number {
  return countRows(db, memberships, eq(memberships.propertyId, propertyId));
}
