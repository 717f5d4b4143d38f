import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Photo } from '../../api/generated';
import { RowGroup } from '../../components/RowGroup';
import { useDeletePhoto, useReorderPhotos } from '../../hooks/photos';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { moveItem } from '../../lib/arrays';
import { useToast } from '../../store/toast';
import { PhotoRow } from './PhotoRow';

interface PhotoListProps {
  propertyId: string;
  photos: Photo[];
}

export function PhotoList({ propertyId, photos: storedPhotos }: PhotoListProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const getErrorMessage = useErrorMessage();
  const requestConfirmation = useConfirmation();
  const reorderPhotos = useReorderPhotos(propertyId);
  const deletePhoto = useDeletePhoto(propertyId);
  // The requested order shows at once, and reverts if the request fails.
  const photos = reorderPhotos.isPending ? reorderPhotos.variables : storedPhotos;

  // The callbacks of `mutate` fire only for the latest call, and requests can overlap here.
  function reportOutcome(request: Promise<unknown>, successMessage: string): void {
    request.then(
      () => toast.showSuccess(successMessage),
      (error: unknown) => toast.showError(getErrorMessage(error)),
    );
  }

  function movePhoto(photo: Photo, targetIndex: number): void {
    const reorderedPhotos = moveItem(photos, photo, targetIndex);
    const message =
      targetIndex === 0
        ? t('photos.coverChanged')
        : t('photos.moved', { position: targetIndex + 1 });
    reportOutcome(reorderPhotos.mutateAsync(reorderedPhotos), message);
  }

  async function confirmDeletion(photo: Photo): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('photos.delete.title'),
      message: t('photos.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    reportOutcome(deletePhoto.mutateAsync(photo.id), t('photos.delete.done'));
  }

  return (
    <RowGroup>
      {photos.map((photo, photoIndex) => (
        <PhotoRow
          key={photo.id}
          photo={photo}
          photoIndex={photoIndex}
          photoCount={photos.length}
          isDeleting={deletePhoto.isPending && deletePhoto.variables === photo.id}
          onMove={(targetIndex) => movePhoto(photo, targetIndex)}
          onDelete={() => confirmDeletion(photo)}
        />
      ))}
    </RowGroup>
  );
}
