import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { eq, sql } from 'drizzle-orm';
import { countRows, createDatabase, getDatabasePath, type Database } from '../db/database.js';
import { photos } from '../db/schema/properties.js';
import { createDiskPhotoStorage, type PhotoStorage } from '../gateways/photoStorage.js';

interface BackupResult {
  /** Photos that are omitted because the data directory has their row but not their files. */
  missingPhotoIds: string[];
}

interface DataStore {
  db: Database;
  photoStorage: PhotoStorage;
}

/**
 * Copies the database and its photos, also while a server writes to them. `outputDirectory` must
 * not exist; it appears only when the copy is complete, and is itself a valid data directory.
 */
export async function createBackup(
  dataDirectory: string,
  outputDirectory: string,
): Promise<BackupResult> {
  if (!existsSync(getDatabasePath(dataDirectory))) {
    throw new Error(`dataDirectory (${dataDirectory}) contains no database`);
  }
  if (existsSync(outputDirectory)) {
    throw new Error(`outputDirectory (${outputDirectory}) already exists`);
  }

  await mkdir(path.dirname(outputDirectory), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${path.resolve(outputDirectory)}.partial-`);
  try {
    const result = await copyDataDirectory(dataDirectory, temporaryDirectory);
    await rename(temporaryDirectory, outputDirectory);
    return result;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

function copyDataDirectory(
  sourceDirectory: string,
  targetDirectory: string,
): Promise<BackupResult> {
  return runWithDataStore(sourceDirectory, (source) => {
    // VACUUM INTO reads one snapshot, whereas the backup API restarts on every concurrent write.
    source.db.run(sql`vacuum into ${getDatabasePath(targetDirectory)}`);
    return runWithDataStore(targetDirectory, (target) => copyPhotos(source, target));
  });
}

/** Applies no migration, so a backup before an upgrade keeps the previous schema. */
async function runWithDataStore<T>(
  directory: string,
  callback: (store: DataStore) => Promise<T>,
): Promise<T> {
  const connection = new Sqlite(getDatabasePath(directory), { fileMustExist: true });
  try {
    return await callback({
      db: createDatabase(connection),
      photoStorage: createDiskPhotoStorage(directory),
    });
  } finally {
    connection.close();
  }
}

async function copyPhotos(source: DataStore, target: DataStore): Promise<BackupResult> {
  const missingPhotoIds: string[] = [];
  const columns = { id: photos.id, storagePath: photos.storagePath };
  for (const { id, storagePath } of target.db.select(columns).from(photos).all()) {
    const full = await source.photoStorage.readPhoto(storagePath, 'full');
    const thumbnail = await source.photoStorage.readPhoto(storagePath, 'thumbnail');
    if (full && thumbnail) {
      await target.photoStorage.savePhoto(storagePath, { full, thumbnail });
      await target.photoStorage.confirmPhoto(storagePath);
    } else {
      target.db.delete(photos).where(eq(photos.id, id)).run();
      // A photo that was deleted after the snapshot is not missing.
      if (countRows(source.db, photos, eq(photos.id, id)) > 0) missingPhotoIds.push(id);
    }
  }
  return { missingPhotoIds };
}
