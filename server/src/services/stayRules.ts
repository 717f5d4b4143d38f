import { count, eq, sql } from 'drizzle-orm';
import { definePreparedQuery, type Database } from '../db/database.js';
import { stays } from '../db/schema/stays.js';
import { ApiError } from '../lib/apiError.js';
import { countNights, type DateRange } from '../lib/dateRange.js';
import { LIMITS } from '../limits.js';
import type { Stay } from '../schemas/stays.js';
import type { PropertyAccess } from './authorization.js';
import { listStays } from './stayQueries.js';

type StayEnd = Pick<Stay, 'kind' | 'endDate'>;

const getStayCountQuery = definePreparedQuery((db) =>
  db
    .select({ stayCount: count() })
    .from(stays)
    .where(eq(stays.propertyId, sql.placeholder('propertyId')))
    .prepare(),
);

export function assertDateOrder({ startDate, endDate }: DateRange): void {
  if (endDate <= startDate) {
    throw new ApiError(
      'invalid_date_range',
      `endDate (${endDate}) must be after startDate (${startDate})`,
    );
  }
}

export function assertStayLength(range: DateRange): void {
  assertDateOrder(range);
  const limit = LIMITS.stayNightCount;
  const nightCount = countNights(range);
  if (nightCount > limit) {
    throw new ApiError('stay_too_long', `Night count (${nightCount}) exceeds ${limit}`, { limit });
  }
}

export function isInPast({ today }: PropertyAccess, startDate: string): boolean {
  return startDate < today;
}

export function assertNotInPast(access: PropertyAccess, startDate: string): void {
  if (isInPast(access, startDate)) {
    const { today, bookingWindowEndDate } = access;
    const message = `startDate (${startDate}) is before today (${today})`;
    throw new ApiError('outside_booking_window', message, { reason: 'past', bookingWindowEndDate });
  }
}

export function isBeyondBookingWindow(
  {
    permissions,
    bookingWindowEndDate,
  }: Pick<PropertyAccess, 'permissions' | 'bookingWindowEndDate'>,
  { kind, endDate }: StayEnd,
): boolean {
  const isExempt = kind === 'blocked' && permissions.includes('blockPastWindow');
  return endDate > bookingWindowEndDate && !isExempt;
}

export function assertWithinBookingWindow(access: PropertyAccess, stay: StayEnd): void {
  if (isBeyondBookingWindow(access, stay)) {
    const { bookingWindowEndDate } = access;
    throw new ApiError(
      'outside_booking_window',
      `endDate (${stay.endDate}) is after bookingWindowEndDate (${bookingWindowEndDate})`,
      { reason: 'beyond_window', bookingWindowEndDate },
    );
  }
}

/** A stay does not conflict with the stored stay of the same `id`, which it is about to replace. */
export function assertNoOverlap(
  db: Database,
  stay: DateRange & Pick<Stay, 'id' | 'propertyId'>,
): void {
  const conflictingStay = listStays(db, stay.propertyId, stay).find(({ id }) => id !== stay.id);
  if (conflictingStay) {
    throw new ApiError(
      'stay_overlap',
      `Range [${stay.startDate}, ${stay.endDate}) overlaps stay (${conflictingStay.id})`,
      { conflictingStay },
    );
  }
}

export function assertStayCapacity(db: Database, propertyId: string, addedCount: number): void {
  const limit = LIMITS.staysPerProperty;
  const stayCount = getStayCountQuery(db).get({ propertyId })?.stayCount ?? 0;
  if (stayCount + addedCount > limit) {
    throw new ApiError('stay_limit_reached', `A property has at most ${limit} stays`, { limit });
  }
}

export function assertCurrentVersion(currentStay: Stay, version: number): void {
  if (version !== currentStay.version) {
    throw new ApiError(
      'version_conflict',
      `version (${version}) is not the stay's current version (${currentStay.version})`,
      { currentStay },
    );
  }
}
