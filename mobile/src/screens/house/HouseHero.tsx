import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Property } from '../../api/generated';
import { CabinIllustration } from '../../components/CabinIllustration';
import { OverlayLabel } from '../../components/OverlayLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getCoverScene } from '../../lib/scenes';
import { useColors } from '../../store/palette';
import { fixedColors, spacing } from '../../theme';
import { PhotoPager } from './PhotoPager';

interface HouseHeroProps {
  property: Property;
  height: number;
}

export function HouseHero({ property, height }: HouseHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colors = useColors();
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
      <StatusBarScrim />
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

/** Darkens the top of the image, so that the light status bar is legible on a bright sky. */
function StatusBarScrim(): ReactElement {
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.scrim, { height: insets.top * 2 }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={fixedColors.black} stopOpacity={0.55} />
            <Stop offset="0.7" stopColor={fixedColors.black} stopOpacity={0.1} />
            <Stop offset="1" stopColor={fixedColors.black} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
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
