import { useQuery } from '@tanstack/react-query';
import type { Photo } from '../api/generated';
import { getPhotoQuery } from '../api/photoQuery';
import type { PhotoSize } from '../api/photoSource';
import { useGateways } from '../store/gateways';

/** The photo's URI on this device. Undefined until it has been downloaded. */
export function usePhotoUri(photo: Photo, size: PhotoSize): string | undefined {
  const { photoCache } = useGateways();
  return useQuery(getPhotoQuery(photoCache, photo, size)).data;
}
