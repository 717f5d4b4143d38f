import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Property } from '../../api/generated';
import { CabinIllustration } from '../../components/CabinIllustration';
import { OverlayLabel } from '../../components/OverlayLabel';
import { VerticalGradient } from '../../components/VerticalGradient';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getCoverScene } from '../../lib/scenes';
import { useColors } from '../../store/palette';
import { fixedColors, spacing } from '../../theme';
import { PhotoPager } from './PhotoPager';

/** Darkens the top of the image, so that the light status bar is legible on a bright sky. */
const SCRIM_STOPS = [
  { offset: 0, opacity: 0.55 },
  { offset: 0.7, opacity: 0.1 },
  { offset: 1, opacity: 0 },
];

interface HouseHeroProps {
  property: Property;
  height: number;
}

export function HouseHero({ property, height }: HouseHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [pageIndex, setPageIndex] = useState(0);
  const { id: propertyId, photos } = property;
  const photoCount = photos.length;
  const position = Math.min(pageIndex + 1, photoCount);
  const needsPhotos = photoCount === 0 && property.permissions.includes('editHouseInfo');
  const caption = needsPhotos ? t('house.suggestions.photos') : photos[position - 1]?.caption;

  return (
    <View style={{ height, backgroundColor: colors.surfaceRaised }}>
      {photoCount === 0 ? (
        <CabinIllustration scene={getCoverScene(propertyId)} style={StyleSheet.absoluteFill} />
      ) : (
        <PhotoPager
          photos={photos}
          onIndexChange={setPageIndex}
          onPhotoPress={(photoIndex) =>
            navigation.navigate('PhotoViewer', { propertyId, photoIndex })
          }
        />
      )}
      <VerticalGradient
        color={fixedColors.black}
        stops={SCRIM_STOPS}
        style={[styles.scrim, { height: insets.top * 2 }]}
      />
      <View style={styles.labels}>
        {!!caption && <OverlayLabel text={caption} style={styles.caption} />}
        {photoCount > 1 && (
          <OverlayLabel
            text={t('photos.counter', { position, photoCount })}
            style={styles.counter}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  labels: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  caption: { flexShrink: 1 },
  counter: { marginLeft: 'auto' },
});
