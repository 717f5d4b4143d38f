import { useQuery } from '@tanstack/react-query';
import type { Photo } from '../api/generated';
import { getPhotoSource, type PhotoSize } from '../api/photoSource';
import { useGateways } from '../store/gateways';

/** The photo's URI on this device. Undefined until it has been downloaded. */
export function usePhotoUri(photo: Photo, size: PhotoSize): string | undefined {
  const { photoCache } = useGateways();
  return useQuery({
    queryKey: ['photo', photo.id, size],
    queryFn: () => photoCache.loadPhoto(getPhotoSource(photo, size)),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
  }).data;
}
