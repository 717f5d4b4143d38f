import type { PhotoCache, PhotoSource } from '../../src/gateways/PhotoCache';

const CACHE_NAME = 'photos';

function getCacheUrl(key: string): string {
  return `${location.origin}/${CACHE_NAME}/${encodeURIComponent(key)}`;
}

async function downloadPhoto(cache: Cache, { key, url, headers }: PhotoSource): Promise<Response> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} failed with status ${response.status}`);
  await cache.put(getCacheUrl(key), new Response(await response.clone().blob()));
  return response;
}

/** Stores photos with the Cache API, so that they survive a reload while offline. */
export const browserPhotoCache: PhotoCache = {
  async loadPhoto(source) {
    const cache = await caches.open(CACHE_NAME);
    const response =
      (await cache.match(getCacheUrl(source.key))) ?? (await downloadPhoto(cache, source));
    return URL.createObjectURL(await response.blob());
  },

  async retainPhotos(keys) {
    const cache = await caches.open(CACHE_NAME);
    const retainedUrls = new Set(keys.map(getCacheUrl));
    const staleRequests = (await cache.keys()).filter(({ url }) => !retainedUrls.has(url));
    await Promise.all(staleRequests.map((request) => cache.delete(request)));
  },
};
