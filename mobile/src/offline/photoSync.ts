import { noop, type QueryClient } from '@tanstack/react-query';
import type { Photo } from '../api/generated';
import { getPhotoQuery, PHOTOS_KEY } from '../api/photoQuery';
import { getPhotoSource, type PhotoSize } from '../api/photoSource';
import type { PhotoCache } from '../gateways/PhotoCache';

const SIZES_BY_PRIORITY: PhotoSize[] = ['thumbnail', 'full'];
const MAX_CONCURRENT_DOWNLOADS = 2;

/**
 * Downloads those of `photos` that are not stored, skipping failures. Returns a function that
 * cancels the downloads that have not started.
 */
export function prefetchPhotos(
  queryClient: QueryClient,
  photoCache: PhotoCache,
  photos: Photo[],
): () => void {
  let queue = SIZES_BY_PRIORITY.flatMap((size) =>
    photos.map((photo) => getPhotoQuery(photoCache, photo, size)),
  );

  async function processQueue(): Promise<void> {
    for (let query = queue.shift(); query; query = queue.shift()) {
      await queryClient.query(query).catch(noop);
    }
  }

  for (let index = 0; index < MAX_CONCURRENT_DOWNLOADS; index += 1) void processQueue();
  return () => {
    queue = [];
  };
}

/** Deletes the file and the cached URI of every photo that is not in `photos`. */
export async function prunePhotos(
  queryClient: QueryClient,
  photoCache: PhotoCache,
  photos: Photo[],
): Promise<void> {
  const photoIds = new Set<unknown>(photos.map(({ id }) => id));
  queryClient.removeQueries({
    queryKey: PHOTOS_KEY,
    predicate: ({ queryKey: [, photoId] }) => !photoIds.has(photoId),
  });
  await photoCache.retainPhotos(
    photos.flatMap((photo) => SIZES_BY_PRIORITY.map((size) => getPhotoSource(photo, size).key)),
  );
}
