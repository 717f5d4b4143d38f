import { and, eq, getTableColumns, gt, gte, lt, lte, max, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { definePreparedQuery, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { stays, type StayRow } from '../db/schema/stays.js';
import { requireFound } from '../lib/apiError.js';
import type { DateRange } from '../lib/dateRange.js';
import type { Stay } from '../schemas/stays.js';

type JoinedStayRow = StayRow & Pick<Stay, 'guestName' | 'createdByName'>;

interface StayQuery {
  get(parameters: Record<string, string>): JoinedStayRow | undefined;
  all(parameters: Record<string, string>): JoinedStayRow[];
}

const MIN_DATE = '0000-01-01';
const MAX_DATE = '9999-12-31';

const guests = alias(users, 'guests');
const creators = alias(users, 'creators');

function prepareStayQuery(db: Database, condition: SQL | undefined): StayQuery {
  return db
    .select({
      ...getTableColumns(stays),
      guestName: guests.displayName,
      createdByName: creators.displayName,
    })
    .from(stays)
    .leftJoin(guests, eq(guests.id, stays.guestUserId))
    .leftJoin(creators, eq(creators.id, stays.createdBy))
    .where(condition)
    .orderBy(stays.startDate)
    .prepare();
}

const getStayByIdQuery = definePreparedQuery((db) =>
  prepareStayQuery(db, eq(stays.id, sql.placeholder('id'))),
);

const getStaysInRangeQuery = definePreparedQuery((db) => {
  const isOfProperty = eq(stays.propertyId, sql.placeholder('propertyId'));
  const startDate = sql.placeholder('startDate');
  // Stays never overlap, so of those that start before the range only the last can intersect it.
  // Starting the index scan there makes its cost independent of the property's history.
  const predecessorStartDate = db
    .select({ startDate: max(stays.startDate) })
    .from(stays)
    .where(and(isOfProperty, lte(stays.startDate, startDate)));
  return prepareStayQuery(
    db,
    and(
      isOfProperty,
      gte(stays.startDate, sql`coalesce(${predecessorStartDate}, ${startDate})`),
      lt(stays.startDate, sql.placeholder('endDate')),
      gt(stays.endDate, startDate),
    ),
  );
});

const getInsertStayQuery = definePreparedQuery((db) =>
  db
    .insert(stays)
    .values({
      id: sql.placeholder('id'),
      propertyId: sql.placeholder('propertyId'),
      kind: sql.placeholder('kind'),
      startDate: sql.placeholder('startDate'),
      endDate: sql.placeholder('endDate'),
      guestEmail: sql.placeholder('guestEmail'),
      guestUserId: sql.placeholder('guestUserId'),
      title: sql.placeholder('title'),
      note: sql.placeholder('note'),
      source: sql.placeholder('source'),
      importUid: sql.placeholder('importUid'),
      createdBy: sql.placeholder('createdBy'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .prepare(),
);

export function findStay(db: Database, id: string): Stay | undefined {
  const row = getStayByIdQuery(db).get({ id });
  return row && toStay(row);
}

export function getStay(db: Database, id: string): Stay {
  return requireFound(findStay(db, id));
}

/** Returns the stays that intersect the range, ordered by startDate. An omitted bound is open. */
export function listStays(
  db: Database,
  propertyId: string,
  { startDate = MIN_DATE, endDate = MAX_DATE }: Partial<DateRange> = {},
): Stay[] {
  return getStaysInRangeQuery(db).all({ propertyId, startDate, endDate }).map(toStay);
}

/** Checks nothing: the caller applies the stay rules in the same transaction. */
export function insertStayRow(db: Database, row: Omit<StayRow, 'version'>): void {
  getInsertStayQuery(db).run(row);
}

function toStay(row: JoinedStayRow): Stay {
  return { ...row, updatedAt: row.updatedAt.toISOString() };
}
