import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../../components/Text';
import { usePropertyQuery } from '../../hooks/properties';
import type { AppScreenProps } from '../../navigation/routes';
import { fixedColors, spacing } from '../../theme';
import { OverlayButton } from './OverlayButton';
import { OverlayLabel } from './OverlayLabel';
import { PhotoPager } from './PhotoPager';

export function PhotoViewerScreen({
  navigation,
  route,
}: AppScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photos = usePropertyQuery(route.params.propertyId).data?.photos ?? [];
  const [pageIndex, setPageIndex] = useState(route.params.photoIndex);
  const [isCaptionVisible, setIsCaptionVisible] = useState(true);
  // Another member can delete photos while the viewer is open.
  const photoIndex = Math.min(pageIndex, photos.length - 1);
  const caption = photos.length > 0 ? photos[photoIndex]?.caption : t('photos.emptyTitle');

  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <View style={[styles.header, { top: insets.top + spacing.xs }]}>
        <OverlayButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        <OverlayLabel
          text={t('photos.counter', { position: photoIndex + 1, photoCount: photos.length })}
        />
      </View>
      {photos.length > 0 && (
        <PhotoPager
          photos={photos}
          contentFit="contain"
          initialIndex={Math.min(route.params.photoIndex, photos.length - 1)}
          onIndexChange={setPageIndex}
          onPhotoPress={() => setIsCaptionVisible(!isCaptionVisible)}
        />
      )}
      {isCaptionVisible && !!caption && (
        <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
          <Text selectable align="center" style={styles.caption}>
            {caption}
          </Text>
        </View>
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
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.lg,
    backgroundColor: fixedColors.scrim,
  },
  caption: { color: fixedColors.white },
});
