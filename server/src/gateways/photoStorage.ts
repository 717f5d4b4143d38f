import { mkdir, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
const MARKER_EXTENSION = '.pending';

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
type PhotoFiles = Record<PhotoVariant, Buffer>;

export interface PhotoStorage {
  /** Durably stores every variant or none. The photo is pending until confirmed or removed. */
  savePhoto(storagePath: string, files: PhotoFiles): Promise<void>;
  /** Call once a committed row refers to the photo. */
  confirmPhoto(storagePath: string): Promise<void>;
  /** Resolves with the `storagePath` of each photo. */
  listPendingPhotos(savedBefore: Date): Promise<string[]>;
  /** Resolves with undefined if the photo does not exist. */
  readPhoto(storagePath: string, variant: PhotoVariant): Promise<Buffer | undefined>;
  removePhoto(storagePath: string): Promise<void>;
}

/**
 * Stores photos as `<dataDirectory>/photos/<storagePath>/<variant>.jpg`. A pending photo has an
 * empty marker file, `<storagePath>.pending`, beside its directory.
 */
export function createDiskPhotoStorage(dataDirectory: string): PhotoStorage {
  const rootDirectory = path.join(dataDirectory, 'photos');
  const getDirectory = (storagePath: string): string => path.join(rootDirectory, storagePath);

  return {
    savePhoto: (storagePath, files) => writePhotoDirectory(getDirectory(storagePath), files),
    confirmPhoto: (storagePath) => removeMarker(getDirectory(storagePath)),
    listPendingPhotos: (savedBefore) => listMarkedDirectoryNames(rootDirectory, savedBefore),
    readPhoto: (storagePath, variant) =>
      readFile(getVariantPath(getDirectory(storagePath), variant)).catch(ignoreMissingFile),
    removePhoto: (storagePath) => removePhotoDirectory(getDirectory(storagePath)),
  };
}

async function writePhotoDirectory(directory: string, files: PhotoFiles): Promise<void> {
  const parentDirectory = path.dirname(directory);
  await mkdir(parentDirectory, { recursive: true, mode: 0o700 });
  await writeFile(directory + MARKER_EXTENSION, '');
  try {
    await mkdir(directory);
    for (const variant of PHOTO_VARIANTS) {
      await writeFile(getVariantPath(directory, variant), files[variant], { flush: true });
    }
    await flushDirectory(directory);
    await flushDirectory(parentDirectory);
  } catch (error) {
    await removePhotoDirectory(directory);
    throw error;
  }
}

async function removePhotoDirectory(directory: string): Promise<void> {
  await rm(directory, { recursive: true, force: true });
  await removeMarker(directory);
}

async function removeMarker(directory: string): Promise<void> {
  await rm(directory + MARKER_EXTENSION, { force: true });
  await flushDirectory(path.dirname(directory)).catch(ignoreMissingFile);
}

async function listMarkedDirectoryNames(
  rootDirectory: string,
  markedBefore: Date,
): Promise<string[]> {
  const entryNames = (await readdir(rootDirectory).catch(ignoreMissingFile)) ?? [];
  const directoryNames: string[] = [];
  for (const markerName of entryNames.filter((name) => name.endsWith(MARKER_EXTENSION))) {
    const stats = await stat(path.join(rootDirectory, markerName)).catch(ignoreMissingFile);
    if (stats && stats.mtime < markedBefore) {
      directoryNames.push(path.basename(markerName, MARKER_EXTENSION));
    }
  }
  return directoryNames;
}

/** Makes the creation and removal of entries of `directory` survive a power loss. */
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

function ignoreMissingFile(error: unknown): undefined {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
  throw error;
}
