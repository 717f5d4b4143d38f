import { eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { stays, type StayRow } from '../db/schema/stays.js';
import type { StayReference } from '../schemas/stays.js';

type StaySummary = StayReference & Pick<StayRow, 'id' | 'importUid' | 'updatedAt' | 'version'>;

const getStaySummariesQuery = definePreparedQuery((db) =>
  db
    .select({
      id: stays.id,
      kind: stays.kind,
      startDate: stays.startDate,
      endDate: stays.endDate,
      title: stays.title,
      guestName: users.displayName,
      importUid: stays.importUid,
      updatedAt: stays.updatedAt,
      version: stays.version,
    })
    .from(stays)
    .leftJoin(users, eq(users.id, stays.guestUserId))
    .where(eq(stays.propertyId, sql.placeholder('propertyId')))
    .orderBy(stays.startDate)
    .prepare(),
);

/** Returns every stay of a property by startDate, without notes or email addresses. */
export function listStaySummaries(db: Database, propertyId: string): StaySummary[] {
  return getStaySummariesQuery(db).all({ propertyId });
}
