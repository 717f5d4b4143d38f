import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { eq, sql } from 'drizzle-orm';
import { countRows, createDatabase, getDatabasePath, type Database } from '../db/database.js';
import { photos, type PhotoRow } from '../db/schema/properties.js';
import {
  createDiskPhotoStorage,
  type PhotoFiles,
  type PhotoStorage,
} from '../gateways/photoStorage.js';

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
  if (existsSync(outputDirectory))
    throw new Error(`outputDirectory (${outputDirectory}) already exists`);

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
  const { id, propertyId, storagePath } = photos;
  for (const photo of target.db.select({ id, propertyId, storagePath }).from(photos).all()) {
    const isThisPhoto = eq(photos.id, photo.id);
    const files = await readPhotoFiles(source.photoStorage, photo);
    if (files) {
      const copiedPath = await target.photoStorage.savePhoto(photo.propertyId, files);
      target.db.update(photos).set({ storagePath: copiedPath }).where(isThisPhoto).run();
    } else {
      target.db.delete(photos).where(isThisPhoto).run();
      // A photo that was deleted after the snapshot is not missing.
      if (countRows(source.db, photos, isThisPhoto) > 0) missingPhotoIds.push(photo.id);
    }
  }
  return { missingPhotoIds };
}

/** Returns null if the files do not exist. */
async function readPhotoFiles(
  storage: PhotoStorage,
  { storagePath }: Pick<PhotoRow, 'storagePath'>,
): Promise<PhotoFiles | null> {
  try {
    return {
      full: await storage.readPhoto(storagePath, 'full'),
      thumbnail: await storage.readPhoto(storagePath, 'thumbnail'),
    };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
    throw error;
  }
}
