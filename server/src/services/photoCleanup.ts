import { subMinutes } from 'date-fns/subMinutes';
import { eq, type SQL } from 'drizzle-orm';
import type { AppContext } from '../context.js';
import { countRows, runInTransaction, type Database } from '../db/database.js';
import { deletedPhotos, photos } from '../db/schema/properties.js';

// Files are never removed merely because no row refers to them: after a start on a missing or
// outdated database, that would destroy the only copy of every photo that the database lacks.

const UPLOAD_TIMEOUT_MINUTES = 10;

/** Records the files for removal in the same transaction, so that a crash cannot orphan them. */
export function deletePhotoRows(db: Database, condition: SQL): void {
  runInTransaction(db, () => {
    const { storagePath } = photos;
    const rows = db.delete(photos).where(condition).returning({ storagePath }).all();
    if (rows.length > 0) db.insert(deletedPhotos).values(rows).run();
  });
}

/** Call after `deletePhotoRows` has been committed. */
export function enqueuePhotoFileRemoval({ db, backgroundTasks, photoStorage }: AppContext): void {
  for (const { storagePath } of db.select().from(deletedPhotos).all()) {
    backgroundTasks.enqueue('removePhoto', async () => {
      await photoStorage.removePhoto(storagePath);
      db.delete(deletedPhotos).where(eq(deletedPhotos.storagePath, storagePath)).run();
    });
  }
}

/** Completes the deletions and uploads that a crash or a storage error interrupted. */
export async function cleanUpPhotoFiles(context: AppContext): Promise<void> {
  const { db, clock, photoStorage } = context;
  enqueuePhotoFileRemoval(context);

  // A more recent upload may still be about to insert its row.
  const savedBefore = subMinutes(clock.now(), UPLOAD_TIMEOUT_MINUTES);
  for (const storagePath of await photoStorage.listPendingPhotos(savedBefore)) {
    const hasRow = countRows(db, photos, eq(photos.storagePath, storagePath)) > 0;
    if (hasRow) await photoStorage.confirmPhoto(storagePath);
    else await photoStorage.removePhoto(storagePath);
  }
}
