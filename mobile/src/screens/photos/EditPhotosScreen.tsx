import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePropertyQuery } from '../../hooks/properties';
import { useExitConfirmation } from '../../hooks/useDiscardConfirmation';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import type { AppScreenProps } from '../../navigation/routes';
import { PhotoManager } from './PhotoManager';

export function EditPhotosScreen({ route }: AppScreenProps<'EditPhotos'>): ReactElement {
  const propertyQuery = usePropertyQuery(route.params.propertyId);
  const uploadQueue = useUploadQueue(route.params.propertyId);

  useExitConfirmation(uploadQueue.uploads.length > 0, uploadQueue.confirmExit);

  return (
    <Screen onRefresh={propertyQuery.refetch}>
      {propertyQuery.data ? (
        <PhotoManager property={propertyQuery.data} uploadQueue={uploadQueue} />
      ) : (
        <QueryFallback query={propertyQuery} />
      )}
    </Screen>
  );
}
