import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoCache, PhotoSource } from '../PhotoCache';

/** Restarts with each progress event, so that a download on a slow connection can finish. */
const IDLE_TIMEOUT_MS = 30_000;

interface Download {
  controller: AbortController;
  completion: Promise<void>;
}

const downloadsByKey = new Map<string, Download>();

function openPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

async function downloadPhoto(
  { url, headers }: PhotoSource,
  destination: File,
  controller: AbortController,
): Promise<void> {
  const { signal } = controller;
  let timer: ReturnType<typeof setTimeout> | undefined;
  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
  }

  // An interrupted download leaves a partial file, so it goes to a temporary path first.
  const temporaryFile = new File(Paths.cache, randomUUID());
  restartTimer();
  try {
    await File.downloadFileAsync(url, temporaryFile, { headers, signal, onProgress: restartTimer });
    // A download that has finished natively resolves despite an abort. The move is synchronous, so
    // that `retainPhotos` cannot run between this check and the file's arrival.
    if (signal.aborted) throw new Error(`Download of ${url} was aborted`);
    temporaryFile.moveSync(destination, { overwrite: true });
  } catch (error) {
    if (temporaryFile.exists) temporaryFile.delete();
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

function startDownload(source: PhotoSource, destination: File): Download {
  const controller = new AbortController();
  const completion = downloadPhoto(source, destination, controller).finally(() =>
    downloadsByKey.delete(source.key),
  );
  const download = { controller, completion };
  downloadsByKey.set(source.key, download);
  return download;
}

export const fileSystemPhotoCache: PhotoCache = {
  async loadPhoto(source) {
    const file = new File(openPhotoDirectory(), source.key);
    if (!file.exists) {
      const download = downloadsByKey.get(source.key) ?? startDownload(source, file);
      await download.completion;
    }
    return file.uri;
  },

  async retainPhotos(keys) {
    const retainedKeys = new Set(keys);
    downloadsByKey.forEach(({ controller }, key) => {
      if (!retainedKeys.has(key)) controller.abort();
    });
    for (const entry of openPhotoDirectory().list()) {
      if (!retainedKeys.has(entry.name)) entry.delete();
    }
  },
};
