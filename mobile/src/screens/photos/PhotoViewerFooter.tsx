import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Photo } from '../../api/generated';
import { OverlayButton } from '../../components/OverlayButton';
import { Text } from '../../components/Text';
import { fixedColors, spacing } from '../../theme';

interface PhotoViewerFooterProps {
  photos: Photo[];
  photoIndex: number;
  onSelect: (photoIndex: number) => void;
}

/** The caption, between buttons that replace the swipe for screen reader users. */
export function PhotoViewerFooter({
  photos,
  photoIndex,
  onSelect,
}: PhotoViewerFooterProps): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const caption = photos.length > 0 ? photos[photoIndex]?.caption : t('photos.emptyTitle');
  const hasMultiplePhotos = photos.length > 1;
  if (!caption && !hasMultiplePhotos) return null;

  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
      {hasMultiplePhotos && (
        <OverlayButton
          icon="chevron-back"
          label={t('photos.previous')}
          disabled={photoIndex === 0}
          onPress={() => onSelect(photoIndex - 1)}
        />
      )}
      <Text
        selectable
        variant="callout"
        maxFontSizeMultiplier={1.5}
        align="center"
        style={styles.caption}
      >
        {caption}
      </Text>
      {hasMultiplePhotos && (
        <OverlayButton
          icon="chevron-forward"
          label={t('photos.next')}
          disabled={photoIndex === photos.length - 1}
          onPress={() => onSelect(photoIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    // The buttons keep their position when the caption's line count changes.
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: fixedColors.scrim,
  },
  caption: { flex: 1, alignSelf: 'center', color: fixedColors.white },
});
