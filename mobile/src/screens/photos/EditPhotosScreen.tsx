import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePropertyQuery } from '../../hooks/properties';
import { useUploadQueue } from '../../hooks/useUploadQueue';
import type { AppScreenProps } from '../../navigation/routes';
import { PhotoManager } from './PhotoManager';

export function EditPhotosScreen({
  navigation,
  route,
}: AppScreenProps<'EditPhotos'>): ReactElement {
  const propertyQuery = usePropertyQuery(route.params.propertyId);
  const uploadQueue = useUploadQueue(route.params.propertyId);

  usePreventRemove(uploadQueue.uploads.length > 0, ({ data }) => {
    void uploadQueue.confirmExit().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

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
