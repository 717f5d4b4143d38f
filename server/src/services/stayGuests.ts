import { and, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../db/database.js';
import { users } from '../db/schema/accounts.js';
import { memberships } from '../db/schema/members.js';
import { ApiError } from '../lib/apiError.js';
import type { Stay } from '../schemas/stays.js';

const getMemberByEmailQuery = definePreparedQuery((db) =>
  db
    .select({ userId: users.id })
    .from(users)
    .innerJoin(memberships, eq(memberships.userId, users.id))
    .where(
      and(
        eq(users.email, sql.placeholder('guestEmail')),
        eq(memberships.propertyId, sql.placeholder('propertyId')),
      ),
    )
    .prepare(),
);

/** Returns null for a block or a guest who is not a member. Throws if a booking has no guest. */
export function resolveGuestUserId(
  db: Database,
  { propertyId, kind, guestEmail }: Pick<Stay, 'propertyId' | 'kind' | 'guestEmail'>,
): string | null {
  if (kind === 'blocked') return null;
  if (!guestEmail) {
    throw new ApiError('guest_email_required', 'guestEmail is required when kind is booked');
  }
  return getMemberByEmailQuery(db).get({ propertyId, guestEmail })?.userId ?? null;
}
