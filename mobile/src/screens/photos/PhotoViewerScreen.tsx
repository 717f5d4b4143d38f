import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { OverlayButton } from '../../components/OverlayButton';
import { OverlayLabel } from '../../components/OverlayLabel';
import { usePropertyQuery } from '../../hooks/properties';
import type { AppScreenProps } from '../../navigation/routes';
import { fixedColors, spacing } from '../../theme';
import { PhotoGallery } from './PhotoGallery';
import { PhotoViewerFooter } from './PhotoViewerFooter';

export function PhotoViewerScreen({
  navigation,
  route,
}: AppScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photos = usePropertyQuery(route.params.propertyId).data?.photos ?? [];
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(route.params.photoIndex);
  const [isFooterVisible, setIsFooterVisible] = useState(true);
  const photoCount = photos.length;
  // Another member can delete photos while the viewer is open.
  const photoIndex = Math.min(pageIndex, photoCount - 1);

  function showPhoto(targetIndex: number): void {
    setPageIndex(targetIndex);
    galleryRef.current?.setIndex(targetIndex);
  }

  /** Idempotent: a second `goBack` would close the screen below. */
  function closeViewer(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View testID="photo-viewer" style={styles.screen} onAccessibilityEscape={closeViewer}>
      <StatusBar style="light" />
      <View style={[styles.header, { top: insets.top + spacing.xs }]}>
        <OverlayButton icon="close" label={t('common.close')} onPress={closeViewer} />
        {photoCount > 1 && (
          <OverlayLabel text={t('photos.counter', { position: photoIndex + 1, photoCount })} />
        )}
      </View>
      {photoCount > 0 && (
        <PhotoGallery
          // The gallery does not clamp its index when `photos` shrinks.
          key={photoCount}
          ref={galleryRef}
          photos={photos}
          initialIndex={photoIndex}
          onIndexChange={setPageIndex}
          onTap={() => setIsFooterVisible((isVisible) => !isVisible)}
          onDismiss={closeViewer}
        />
      )}
      {isFooterVisible && (
        <PhotoViewerFooter photos={photos} photoIndex={photoIndex} onSelect={showPhoto} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: fixedColors.black },
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.lg,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
