import type { PhotoCache } from '../gateways/PhotoCache';
import type { Photo } from './generated';
import { getPhotoSource, type PhotoSize } from './photoSource';
import type { UseQueryOptions } from '@tanstack/react-query';

export const PHOTOS_KEY = ['photo'];

/** Resolves to the photo's URI on this device. Only a failed download is repeated. */
export function getPhotoQuery(
  photoCache: PhotoCache,
  photo: Photo,
  size: PhotoSize,
): UseQueryOptions<string> {
  return {
    queryKey: [...PHOTOS_KEY, photo.id, size],
    queryFn: () => photoCache.loadPhoto(getPhotoSource(photo, size)),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  };
}
