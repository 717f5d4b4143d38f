import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Property } from '../../api/generated';
import { usePropertyQuery } from '../../hooks/properties';
import type { UploadQueue } from '../../hooks/useUploadQueue';
import { PhotoManager } from '../photos/PhotoManager';
import { SetupStep } from './SetupStep';

interface PhotosStepProps {
  property: Property;
  uploadQueue: UploadQueue;
  onComplete: () => void;
}

export function PhotosStep({ property, uploadQueue, onComplete }: PhotosStepProps): ReactElement {
  const { t } = useTranslation();
  const currentProperty = usePropertyQuery(property.id).data ?? property;
  return (
    <SetupStep
      title={t('setup.photos.title')}
      subtitle={t('setup.photos.subtitle')}
      onNext={onComplete}
      onSkip={onComplete}
    >
      <PhotoManager property={currentProperty} uploadQueue={uploadQueue} />
    </SetupStep>
  );
}
