import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedImage } from '../lib/resizeImage';
import { useToast } from '../store/toast';
import { useUploadPhoto } from './photos';
import { useConfirmation } from './useConfirmation';

export interface PhotoUpload {
  /** The id of the new photo. A retry reuses it, so the server stores the photo once. */
  id: string;
  image: PickedImage;
  /** From 0 to 1. */
  progress: number;
  error: unknown;
}

export interface UploadQueue {
  /** The uploads that are queued, running or failed. */
  uploads: PhotoUpload[];
  addImages: (images: PickedImage[]) => void;
  retryUpload: (upload: PhotoUpload) => void;
  removeUpload: (id: string) => void;
  /** Asks whether to leave the screen while `uploads` is not empty. */
  confirmExit: () => Promise<boolean>;
}

export function useUploadQueue(propertyId: string): UploadQueue {
  const { t } = useTranslation();
  const toast = useToast();
  const requestConfirmation = useConfirmation();
  const uploadPhoto = useUploadPhoto(propertyId);
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);

  function updateUpload(id: string, changes: Partial<PhotoUpload>): void {
    setUploads((current) =>
      current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
    );
  }

  function removeUpload(id: string): void {
    setUploads((current) => current.filter((upload) => upload.id !== id));
  }

  /** Resolves to whether the photo was stored. */
  async function runUpload({ id, image }: PhotoUpload): Promise<boolean> {
    try {
      await uploadPhoto.mutateAsync({
        id,
        image,
        onProgress: (progress) => updateUpload(id, { progress }),
      });
      removeUpload(id);
      return true;
    } catch (error) {
      updateUpload(id, { error });
      return false;
    }
  }

  async function runBatch(batch: PhotoUpload[]): Promise<void> {
    const storedCount = (await Promise.all(batch.map(runUpload))).filter(Boolean).length;
    if (storedCount > 0) toast.showSuccess(t('photos.upload.done', { count: storedCount }));
  }

  return {
    uploads,
    removeUpload,
    addImages: (images) => {
      const batch = images.map((image) => ({ id: randomUUID(), image, progress: 0, error: null }));
      setUploads((current) => [...current, ...batch]);
      void runBatch(batch);
    },
    retryUpload: (upload) => {
      updateUpload(upload.id, { progress: 0, error: null });
      void runBatch([upload]);
    },
    confirmExit: () =>
      requestConfirmation({
        title: t('photos.unfinished.title', { count: uploads.length }),
        message: t('photos.unfinished.message', { count: uploads.length }),
        confirmLabel: t('photos.unfinished.confirm'),
        cancelLabel: t('photos.unfinished.cancel'),
        destructive: true,
      }),
  };
}
