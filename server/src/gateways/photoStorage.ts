import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoFiles = Record<PhotoVariant, Buffer>;

export interface PhotoStorage {
  /** Durably stores every variant or none, and returns the photo's new `storagePath`. */
  savePhoto(propertyId: string, files: PhotoFiles): Promise<string>;
  readPhoto(storagePath: string, variant: PhotoVariant): Promise<Buffer>;
  removePhoto(storagePath: string): Promise<void>;
  removePropertyPhotos(propertyId: string): Promise<void>;
}

/** Stores photos as `<dataDirectory>/photos/<propertyId>/<random name>/<variant>.jpg`. */
export function createDiskPhotoStorage(dataDirectory: string): PhotoStorage {
  const rootDirectory = path.join(dataDirectory, 'photos');

  return {
    async savePhoto(propertyId, files) {
      // A random name keeps concurrent uploads of one photo id from sharing files.
      const storagePath = `${propertyId}/${randomUUID()}`;
      await writeDirectoryAtomically(path.join(rootDirectory, storagePath), files);
      return storagePath;
    },
    readPhoto: (storagePath, variant) =>
      readFile(getVariantPath(path.join(rootDirectory, storagePath), variant)),
    removePhoto: (storagePath) => removeDirectory(path.join(rootDirectory, storagePath)),
    removePropertyPhotos: (propertyId) => removeDirectory(path.join(rootDirectory, propertyId)),
  };
}

async function writeDirectoryAtomically(directory: string, files: PhotoFiles): Promise<void> {
  const temporaryDirectory = `${directory}.tmp`;
  await mkdir(temporaryDirectory, { recursive: true, mode: 0o700 });
  try {
    for (const variant of PHOTO_VARIANTS) {
      await writeFile(getVariantPath(temporaryDirectory, variant), files[variant], { flush: true });
    }
    await flushDirectory(temporaryDirectory);
    await rename(temporaryDirectory, directory);
    await flushDirectory(path.dirname(directory));
  } catch (error) {
    await Promise.all([removeDirectory(temporaryDirectory), removeDirectory(directory)]);
    throw error;
  }
}

/** Makes new and renamed entries of `directory` survive a power loss. */
async function flushDirectory(directory: string): Promise<void> {
  // Windows has no fsync for directories.
  if (process.platform === 'win32') return;

  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

function getVariantPath(directory: string, variant: PhotoVariant): string {
  return path.join(directory, `${variant}.jpg`);
}

function removeDirectory(directory: string): Promise<void> {
  // An upload in progress can add an entry during the removal.
  return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}
