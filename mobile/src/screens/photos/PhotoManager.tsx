import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { InlineError } from '../../components/InlineError';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { useImagePicker } from '../../hooks/useImagePicker';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { UploadQueue } from '../../hooks/useUploadQueue';
import { MAX_PHOTO_COUNT } from '../../lib/limits';
import { useGateways } from '../../store/gateways';
import { PhotoList } from './PhotoList';
import { UploadRow } from './UploadRow';

interface PhotoManagerProps {
  property: Property;
  uploadQueue: UploadQueue;
}

/** Adds, captions, reorders and deletes the photos of `property`. Each change is saved at once. */
export function PhotoManager({ property, uploadQueue }: PhotoManagerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const picker = useImagePicker();
  const photoCount = property.photos.length;
  const remainingCount = MAX_PHOTO_COUNT - photoCount - uploadQueue.uploads.length;
  const isEmpty = remainingCount === MAX_PHOTO_COUNT;
  const hint =
    remainingCount > 0
      ? t('photos.hint', { photoCount, limit: MAX_PHOTO_COUNT })
      : t('errors.photo_limit_reached', { limit: MAX_PHOTO_COUNT });

  const addButton = (
    <Button
      icon="add"
      variant={isEmpty ? 'primary' : 'secondary'}
      label={t('photos.add')}
      loading={picker.status === 'picking'}
      disabled={!isOnline || remainingCount <= 0}
      onPress={async () => uploadQueue.addImages(await picker.pickImages(remainingCount))}
    />
  );

  return (
    <>
      {picker.status === 'denied' && <PermissionBanner />}
      {picker.status === 'failed' && <InlineError message={t('photos.picker.failed')} />}
      {isEmpty ? (
        <Card>
          <EmptyState
            icon="images-outline"
            title={t('photos.emptyTitle')}
            message={t('photos.emptyMessage')}
          >
            {addButton}
          </EmptyState>
        </Card>
      ) : (
        <Section hint={hint}>{addButton}</Section>
      )}
      {uploadQueue.uploads.length > 0 && <UploadList {...uploadQueue} />}
      {photoCount > 0 && <PhotoList propertyId={property.id} photos={property.photos} />}
    </>
  );
}

function UploadList({ uploads, retryUpload, removeUpload }: UploadQueue): ReactElement {
  return (
    <RowGroup>
      {uploads.map((upload) => (
        <UploadRow
          key={upload.id}
          upload={upload}
          onRetry={() => retryUpload(upload)}
          onRemove={() => removeUpload(upload.id)}
        />
      ))}
    </RowGroup>
  );
}

function PermissionBanner(): ReactElement {
  const { t } = useTranslation();
  const { systemSettings } = useGateways();
  return (
    <Banner
      icon="lock-closed-outline"
      tone="warning"
      action={
        <TextButton
          label={t('photos.picker.openSettings')}
          onPress={() => systemSettings.openSettings()}
        />
      }
    >
      {t('photos.picker.denied')}
    </Banner>
  );
}
