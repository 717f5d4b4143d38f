import { eq } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { runInTransaction, type Database } from '../db/database.js';
import { photos, type PhotoRow } from '../db/schema/properties.js';
import { ApiError } from '../lib/apiError.js';
import type { Photo } from '../schemas/photos.js';
import { deletePhotoRows, enqueuePhotoFileRemoval } from './photoCleanup.js';
import { listPhotos, toPhoto } from './photoQueries.js';

export function updatePhotoCaption(db: Database, photo: PhotoRow, caption: string | null): Photo {
  db.update(photos).set({ caption }).where(eq(photos.id, photo.id)).run();
  return toPhoto({ ...photo, caption });
}

export function reorderPhotos(db: Database, propertyId: string, photoIds: string[]): Photo[] {
  return runInTransaction(db, () => {
    const currentPhotos = listPhotos(db, propertyId);
    const isPermutation =
      photoIds.length === currentPhotos.length &&
      currentPhotos.every(({ id }) => photoIds.includes(id));
    if (!isPermutation) {
      const message = `photoIds must list each of the property's ${currentPhotos.length} photos once`;
      throw new ApiError('photo_order_conflict', message);
    }

    for (const [order, id] of photoIds.entries()) {
      db.update(photos).set({ order }).where(eq(photos.id, id)).run();
    }
    return listPhotos(db, propertyId);
  });
}

export function deletePhoto(context: AppContext, { id }: PhotoRow): void {
  deletePhotoRows(context.db, eq(photos.id, id));
  enqueuePhotoFileRemoval(context);
}
