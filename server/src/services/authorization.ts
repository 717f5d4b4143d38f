import { and, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { definePreparedQuery } from '../db/database.js';
import { memberships } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import { ApiError, requireFound } from '../lib/apiError.js';
import { addMonthsToDate } from '../lib/dateRange.js';
import { getLocalDate } from '../lib/timeZone.js';
import type { Role } from '../schemas/common.js';
import { permissionSchema, type Permission } from '../schemas/properties.js';

/** Reading needs no permission: every member reads the calendar, house info and member list. */
const PERMISSIONS_BY_ROLE: Record<Role, Permission[]> = {
  owner: permissionSchema.options,
  maintainer: ['editStays', 'importStays', 'editHouseInfo'],
  viewer: [],
};

/** One member's access to one property, as of the current request. */
export interface PropertyAccess {
  propertyId: string;
  userId: string;
  membershipId: string;
  role: Role;
  permissions: Permission[];
  timezone: string;
  today: string;
  bookingWindowEndDate: string;
}

const getMembershipQuery = definePreparedQuery((db) =>
  db
    .select({
      membershipId: memberships.id,
      role: memberships.role,
      timezone: properties.timezone,
      bookingWindowMonths: properties.bookingWindowMonths,
    })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .where(
      and(
        eq(memberships.propertyId, sql.placeholder('propertyId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    )
    .prepare(),
);

/** Returns undefined if the user is not a member of the property. */
export function findPropertyAccess(
  { db, clock }: AppContext,
  userId: string,
  propertyId: string,
): PropertyAccess | undefined {
  const membership = getMembershipQuery(db).get({ propertyId, userId });
  if (!membership) return undefined;

  const { membershipId, role, timezone, bookingWindowMonths } = membership;
  const today = getLocalDate(clock.now(), timezone);
  return {
    propertyId,
    userId,
    membershipId,
    role,
    permissions: PERMISSIONS_BY_ROLE[role],
    timezone,
    today,
    bookingWindowEndDate: addMonthsToDate(today, bookingWindowMonths),
  };
}

/** Throws 404 for a non-member and 403 for a member who lacks `permission`. */
export function authorizeMember(
  context: AppContext,
  userId: string,
  propertyId: string,
  permission?: Permission,
): PropertyAccess {
  const access = requireFound(findPropertyAccess(context, userId, propertyId));
  if (permission && !access.permissions.includes(permission)) {
    throw new ApiError('forbidden', `role (${access.role}) lacks permission (${permission})`);
  }
  return access;
}
