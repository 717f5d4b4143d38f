import { and, eq } from 'drizzle-orm';
import { countRows, type Database } from '../db/database.js';
import { memberships, type MembershipRow } from '../db/schema/members.js';
import { ApiError } from '../lib/apiError.js';
import { LIMITS } from '../limits.js';

const isOwner = eq(memberships.role, 'owner');

export function hasOwnershipCapacity(db: Database, userId: string): boolean {
  const ownedCount = countRows(db, memberships, and(eq(memberships.userId, userId), isOwner));
  return ownedCount < LIMITS.ownedPropertiesPerUser;
}

export function assertOwnershipCapacity(db: Database, userId: string): void {
  if (hasOwnershipCapacity(db, userId)) return;
  const limit = LIMITS.ownedPropertiesPerUser;
  const message = `A user owns at most ${limit} properties`;
  throw new ApiError('property_limit_reached', message, { limit });
}

export function isLastOwner(db: Database, { propertyId, role }: MembershipRow): boolean {
  const isOwnerOfProperty = and(eq(memberships.propertyId, propertyId), isOwner);
  return role === 'owner' && countRows(db, memberships, isOwnerOfProperty) === 1;
}

export function assertNotLastOwner(db: Database, membership: MembershipRow): void {
  if (isLastOwner(db, membership)) {
    throw new ApiError('last_owner', `Member (${membership.id}) is the property's only owner`);
  }
}
