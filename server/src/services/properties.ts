import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { photos, properties, type PropertyRow } from '../db/schema/properties.js';
import { ApiError } from '../lib/apiError.js';
import { generateFeedToken } from '../lib/feedLink.js';
import type {
  CreatePropertyRequest,
  UpdatePropertySettingsRequest,
} from '../schemas/properties.js';
import { insertMembership } from './memberships.js';
import { assertOwnershipCapacity } from './ownership.js';
import { deletePhotoRows, enqueuePhotoFileRemoval } from './photoCleanup.js';
import { assertRetriedRequest } from './retries.js';

const DEFAULT_BOOKING_WINDOW_MONTHS = 12;

/** Creates the property with `userId` as its owner. A retry of the same request writes nothing. */
export function createProperty(
  context: AppContext,
  userId: string,
  request: CreatePropertyRequest,
): void {
  const { db, clock } = context;
  const { id, name, timezone, bookingWindowMonths = DEFAULT_BOOKING_WINDOW_MONTHS } = request;
  const fields = { id, name, timezone, bookingWindowMonths, createdBy: userId };

  runInTransaction(db, () => {
    const savedProperty = findPropertyRow(db, id);
    if (savedProperty) {
      assertRetriedRequest(context, id, savedProperty, fields);
      return;
    }

    assertOwnershipCapacity(db, userId);
    db.insert(properties)
      .values({ ...fields, feedToken: generateFeedToken(), updatedAt: clock.now() })
      .run();
    insertMembership(context, { propertyId: id, userId, role: 'owner' });
  });
}

export function updatePropertySettings(
  { db, clock }: AppContext,
  propertyId: string,
  settings: UpdatePropertySettingsRequest,
): void {
  db.update(properties)
    .set({ ...settings, updatedAt: clock.now() })
    .where(eq(properties.id, propertyId))
    .run();
}

export function deleteProperty(context: AppContext, propertyId: string, confirmName: string): void {
  if (findPropertyRow(context.db, propertyId)?.name !== confirmName) {
    const message = `confirmName (${confirmName}) is not the property's name`;
    throw new ApiError('confirmation_mismatch', message);
  }
  deletePropertyRows(context.db, propertyId);
  enqueuePhotoFileRemoval(context);
}

/** Stays, memberships, invites and contacts are deleted by cascade. */
export function deletePropertyRows(db: Database, propertyId: string): void {
  runInTransaction(db, () => {
    deletePhotoRows(db, eq(photos.propertyId, propertyId));
    db.delete(properties).where(eq(properties.id, propertyId)).run();
  });
}

function findPropertyRow(db: Database, propertyId: string): PropertyRow | undefined {
  return db.select().from(properties).where(eq(properties.id, propertyId)).get();
}
