import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../api/generated';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { OverlayLabel } from '../../components/OverlayLabel';
import { PhotoImage } from '../../components/PhotoImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOnline } from '../../hooks/useIsOnline';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { usePhotoRowStyles } from './photoRowStyles';

interface PhotoRowProps {
  photo: Photo;
  photoIndex: number;
  photoCount: number;
  isDeleting: boolean;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
}

export function PhotoRow({
  photo,
  photoIndex,
  photoCount,
  isDeleting,
  onMove,
  onDelete,
}: PhotoRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rowStyles = usePhotoRowStyles();
  const isOnline = useIsOnline();
  const { id: photoId, propertyId } = photo;
  const position = photoIndex + 1;
  const isCover = photoIndex === 0;
  const caption = photo.caption ?? t('photos.addCaption');

  return (
    <View style={rowStyles.row}>
      <Touchable
        aria-label={t('photos.position', { position, photoCount })}
        onPress={() => navigation.navigate('PhotoViewer', { propertyId, photoIndex })}
      >
        <PhotoImage photo={photo} size="thumbnail" style={rowStyles.thumbnail} />
        {isCover && <OverlayLabel text={t('photos.cover')} style={styles.coverLabel} />}
      </Touchable>
      <View style={rowStyles.content}>
        <Touchable
          aria-label={t('photos.captionButton', { position, caption })}
          disabled={!isOnline}
          onPress={() => navigation.navigate('EditCaption', { propertyId, photoId })}
          style={styles.captionButton}
        >
          <Text
            variant="callout"
            weight="medium"
            color={photo.caption ? 'text' : 'accent'}
            numberOfLines={2}
            style={styles.caption}
          >
            {caption}
          </Text>
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </Touchable>
        <View style={styles.actions}>
          <IconButton
            icon="arrow-up"
            variant="raised"
            label={t('photos.moveUp', { position })}
            disabled={!isOnline || isCover}
            onPress={() => onMove(photoIndex - 1)}
          />
          <IconButton
            icon="arrow-down"
            variant="raised"
            label={t('photos.moveDown', { position })}
            disabled={!isOnline || position === photoCount}
            onPress={() => onMove(photoIndex + 1)}
          />
          <IconButton
            icon={isCover ? 'star' : 'star-outline'}
            variant="raised"
            label={t('photos.makeCover', { position })}
            disabled={!isOnline || isCover}
            onPress={() => onMove(0)}
          />
          <View style={styles.deleteAction}>
            <IconButton
              icon="trash-outline"
              variant="raised"
              color="danger"
              label={t('photos.delete.button', { position })}
              loading={isDeleting}
              disabled={!isOnline}
              onPress={onDelete}
            />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  coverLabel: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
  captionButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  caption: { flex: 1 },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  deleteAction: { marginLeft: 'auto' },
});
