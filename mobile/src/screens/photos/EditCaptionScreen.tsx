import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import type { Photo } from '../../api/generated';
import { zUpdatePhotoRequest } from '../../api/generated/zod.gen';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/FormScreen';
import { FormTextField } from '../../components/FormTextField';
import { PhotoImage } from '../../components/PhotoImage';
import { PropertyLoader } from '../../components/PropertyLoader';
import { RequestError } from '../../components/RequestError';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useUpdatePhoto } from '../../hooks/photos';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { trimBefore } from '../../lib/validation';
import type { AppScreenProps } from '../../navigation/routes';
import { useToast } from '../../store/toast';

const captionSchema = z.object({ caption: trimBefore(zUpdatePhotoRequest.shape.caption) });

export function EditCaptionScreen({ route }: AppScreenProps<'EditCaption'>): ReactElement {
  const { propertyId, photoId } = route.params;
  return (
    <PropertyLoader propertyId={propertyId}>
      {({ photos }) => {
        const photo = photos.find(({ id }) => id === photoId);
        return photo ? <CaptionForm photo={photo} /> : <DeletedPhotoNotice />;
      }}
    </PropertyLoader>
  );
}

function DeletedPhotoNotice(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon="images-outline" title={t('photos.delete.done')} />
    </Screen>
  );
}

function CaptionForm({ photo }: { photo: Photo }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useSchemaForm(captionSchema, { caption: photo.caption ?? '' });
  const updatePhoto = useUpdatePhoto(photo);
  const saveCaption = form.handleSubmit((body) =>
    updatePhoto.mutate(body, { onSuccess: () => toast.showSuccess(t('common.saved')) }),
  );

  return (
    <FormScreen
      onSave={saveCaption}
      isDirty={form.formState.isDirty}
      isSaving={updatePhoto.isPending}
      isSaved={updatePhoto.isSuccess}
    >
      <RequestError error={updatePhoto.error} onRetry={saveCaption} />
      <RowGroup>
        <FormTextField
          control={form.control}
          name="caption"
          label={t('photos.captionTitle')}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={() => saveCaption()}
        />
      </RowGroup>
      <Card>
        <PhotoImage photo={photo} size="full" style={styles.photo} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 3 / 2 } });
