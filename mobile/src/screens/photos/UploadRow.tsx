import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRetryable } from '../../api/failure';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { PhotoUpload } from '../../hooks/useUploadQueue';
import { UnreadableImageError } from '../../lib/resizeImage';
import { spacing } from '../../theme';
import { usePhotoRowStyles } from './photoRowStyles';

interface UploadRowProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

export function UploadRow(props: UploadRowProps): ReactElement {
  const rowStyles = usePhotoRowStyles();
  const { image, progress, error } = props.upload;
  return (
    <View style={rowStyles.row}>
      <Image
        accessibilityLabel=""
        source={image.uri}
        cachePolicy="none"
        style={rowStyles.thumbnail}
      />
      <View style={rowStyles.content}>
        {error ? <UploadFailure {...props} /> : <UploadProgress progress={progress} />}
      </View>
    </View>
  );
}

function UploadProgress({ progress }: { progress: number }): ReactElement {
  const { t } = useTranslation();
  const label = t(progress > 0 ? 'photos.upload.uploading' : 'photos.upload.waiting');
  return (
    <View style={styles.progress}>
      <Text aria-hidden variant="callout" weight="medium" color="textSecondary">
        {label}
      </Text>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

function UploadFailure({ upload: { error }, onRetry, onRemove }: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isUnreadable = error instanceof UnreadableImageError;
  return (
    <>
      <InlineError message={isUnreadable ? t('errors.invalid_image') : getErrorMessage(error)} />
      <View style={styles.actions}>
        {!isUnreadable && isRetryable(error) && (
          <TextButton label={t('common.retry')} onPress={onRetry} />
        )}
        <TextButton label={t('photos.upload.remove')} color="textSecondary" onPress={onRemove} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    marginBottom: -spacing.sm,
  },
});
