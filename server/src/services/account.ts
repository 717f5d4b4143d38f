import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { users, verificationCodes, type UserRow } from '../db/schema/accounts.js';
import { invites, memberships } from '../db/schema/members.js';
import { properties } from '../db/schema/properties.js';
import { stays } from '../db/schema/stays.js';
import { ApiError, requireFound } from '../lib/apiError.js';
import type { AccountDeletionPreview, UpdateAccountRequest } from '../schemas/account.js';
import { countMembers } from './memberQueries.js';
import { leaveProperty } from './members.js';
import { listRefreshTokens, revokeRefreshTokens } from './oauth/revocation.js';
import { isLastOwner } from './ownership.js';
import { enqueuePhotoFileRemoval } from './photoCleanup.js';
import { deletePropertyRows } from './properties.js';

export function updateAccount(db: Database, user: UserRow, changes: UpdateAccountRequest): UserRow {
  if (Object.keys(changes).length === 0) return user;
  return requireFound(db.update(users).set(changes).where(eq(users.id, user.id)).returning().get());
}

export function getAccountDeletionPreview(db: Database, userId: string): AccountDeletionPreview {
  const rows = db
    .select({ property: { id: properties.id, name: properties.name }, membership: memberships })
    .from(memberships)
    .innerJoin(properties, eq(properties.id, memberships.propertyId))
    .where(eq(memberships.userId, userId))
    .orderBy(properties.name)
    .all();

  const preview: AccountDeletionPreview = { deletedProperties: [], blockingProperties: [] };
  for (const { property, membership } of rows) {
    if (countMembers(db, property.id) === 1) preview.deletedProperties.push(property);
    else if (isLastOwner(db, membership)) preview.blockingProperties.push(property);
  }
  return preview;
}

export function deleteAccount(context: AppContext, user: UserRow): void {
  const { db } = context;
  const refreshTokens = listRefreshTokens(db, user.id);
  runInTransaction(db, () => {
    leaveAllProperties(db, user.id);
    anonymizeStays(context, user);
    db.delete(invites).where(eq(invites.email, user.email)).run();
    db.delete(verificationCodes).where(eq(verificationCodes.email, user.email)).run();
    // Sessions, device tokens and provider identities are deleted by cascade.
    db.delete(users).where(eq(users.id, user.id)).run();
  });

  enqueuePhotoFileRemoval(context);
  revokeRefreshTokens(context, refreshTokens);
}

/** Deletes the properties that have no other member. */
function leaveAllProperties(db: Database, userId: string): void {
  const { deletedProperties, blockingProperties } = getAccountDeletionPreview(db, userId);
  if (blockingProperties.length > 0) {
    const message = 'The user is the only owner of a property that has other members';
    throw new ApiError('account_deletion_blocked', message, { blockingProperties });
  }

  for (const { id } of deletedProperties) deletePropertyRows(db, id);
  const remainingMemberships = db.select().from(memberships).where(eq(memberships.userId, userId));
  for (const membership of remainingMemberships.all()) leaveProperty(db, membership);
}

function anonymizeStays({ db, clock }: AppContext, user: UserRow): void {
  // An invite token can link a stay with this address to another account, which keeps it.
  const hasUnlinkedEmail = and(eq(stays.guestEmail, user.email), isNull(stays.guestUserId));
  // The new version keeps an edit form that is still open from writing the address back.
  const version = sql`${stays.version} + 1`;
  db.update(stays)
    .set({ guestEmail: null, guestUserId: null, version, updatedAt: clock.now() })
    .where(or(eq(stays.guestUserId, user.id), hasUnlinkedEmail))
    .run();
}
