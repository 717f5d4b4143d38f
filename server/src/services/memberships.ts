import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { memberships, type MembershipRow } from '../db/schema/members.js';
import { requireFound } from '../lib/apiError.js';
import type { Notice } from '../schemas/properties.js';

type NewMembership = Omit<typeof memberships.$inferInsert, 'id' | 'colorIndex' | 'joinedAt'>;

export function insertMembership({ db, clock }: AppContext, fields: NewMembership): MembershipRow {
  const colorIndex = findUnusedColorIndex(db, fields.propertyId);
  return db
    .insert(memberships)
    .values({ ...fields, id: randomUUID(), colorIndex, joinedAt: clock.now() })
    .returning()
    .get();
}

export function getMembership(db: Database, membershipId: string): MembershipRow {
  return requireFound(db.select().from(memberships).where(eq(memberships.id, membershipId)).get());
}

export function dismissNotice(db: Database, membershipId: string, dismissedNotice: Notice): void {
  runInTransaction(db, () => {
    const notices = getMembership(db, membershipId).notices.filter(
      (notice) => notice !== dismissedNotice,
    );
    db.update(memberships).set({ notices }).where(eq(memberships.id, membershipId)).run();
  });
}

function findUnusedColorIndex(db: Database, propertyId: string): number {
  const members = db.select().from(memberships).where(eq(memberships.propertyId, propertyId)).all();
  const usedIndexes = new Set(members.map(({ colorIndex }) => colorIndex));
  let colorIndex = 0;
  while (usedIndexes.has(colorIndex)) colorIndex += 1;
  return colorIndex;
}
