import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import {
  deletePhoto,
  reorderPhotos,
  updatePhoto,
  type Photo,
  type UpdatePhotoRequest,
} from '../api/generated';
import { invalidateProperty } from '../api/propertyCache';
import { queries } from '../api/queries';
import { postFormData } from '../api/upload';
import { resizeImage, type PickedImage } from '../lib/resizeImage';
import { useGateways } from '../store/gateways';

interface PhotoMutationOptions<Variables, Result> {
  sendRequest: (variables: Variables) => Promise<Result>;
  updatePhotos: (cachedPhotos: Photo[], result: Result, variables: Variables) => Photo[];
  /** Mutations that share a queue run one at a time, in order. */
  queueName?: string;
}

interface UploadVariables {
  id: string;
  image: PickedImage;
  onProgress: (progress: number) => void;
}

function usePhotoMutation<Variables, Result>(
  propertyId: string,
  { sendRequest, updatePhotos, queueName }: PhotoMutationOptions<Variables, Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const { queryKey } = queries.property(propertyId);
  return useMutation({
    scope: queueName ? { id: queueName } : undefined,
    mutationFn: sendRequest,
    onSuccess: (result, variables) => {
      queryClient.setQueryData(
        queryKey,
        (property) =>
          property && { ...property, photos: updatePhotos(property.photos, result, variables) },
      );
    },
    // A failure can mean that another member changed the photos, so it refetches too.
    onSettled: () => invalidateProperty(queryClient, propertyId),
  });
}

/** The queue keeps the picked order, and only one decoded image in memory. */
export function useUploadPhoto(
  propertyId: string,
): UseMutationResult<Photo, Error, UploadVariables> {
  const { upload } = useGateways();
  return usePhotoMutation(propertyId, {
    queueName: 'uploadPhoto',
    sendRequest: async ({ id, image, onProgress }) => {
      const formData = new FormData();
      formData.append('id', id);
      formData.append('propertyId', propertyId);
      await upload.appendFile(formData, await resizeImage(image));
      return postFormData('/photos', formData, onProgress);
    },
    updatePhotos: (photos, newPhoto) =>
      photos.some(({ id }) => id === newPhoto.id) ? photos : [...photos, newPhoto],
  });
}

export function useUpdatePhoto({
  id,
  propertyId,
}: Photo): UseMutationResult<Photo, Error, UpdatePhotoRequest> {
  return usePhotoMutation(propertyId, {
    sendRequest: async (body) => (await updatePhoto({ path: { id }, body })).data,
    updatePhotos: (photos, savedPhoto) =>
      photos.map((photo) => (photo.id === id ? savedPhoto : photo)),
  });
}

export function useDeletePhoto(propertyId: string): UseMutationResult<unknown, Error, string> {
  return usePhotoMutation<string, unknown>(propertyId, {
    sendRequest: (id) => deletePhoto({ path: { id } }),
    updatePhotos: (photos, _response, id) => photos.filter((photo) => photo.id !== id),
  });
}

export function useReorderPhotos(propertyId: string): UseMutationResult<Photo[], Error, Photo[]> {
  return usePhotoMutation(propertyId, {
    queueName: 'reorderPhotos',
    sendRequest: async (photos) => {
      const body = { photoIds: photos.map(({ id }) => id) };
      return (await reorderPhotos({ path: { id: propertyId }, body })).data;
    },
    updatePhotos: (_cachedPhotos, savedPhotos) => savedPhotos,
  });
}
