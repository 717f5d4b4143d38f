import type { PhotoSource } from '../gateways/PhotoCache';
import { getApiUrl, getAuthorizationHeaders } from './client';
import type { Photo } from './generated';

export type PhotoSize = 'full' | 'thumbnail';

export function getPhotoSource(photo: Photo, size: PhotoSize): PhotoSource {
  return {
    key: `${photo.id}-${size}.jpg`,
    url: getApiUrl(size === 'full' ? photo.url : photo.thumbnailUrl),
    headers: getAuthorizationHeaders(),
  };
}
