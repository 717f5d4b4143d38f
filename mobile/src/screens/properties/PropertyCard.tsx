import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PropertySummary } from '../../api/generated';
import { CabinIllustration } from '../../components/CabinIllustration';
import { Card } from '../../components/Card';
import { PhotoImage } from '../../components/PhotoImage';
import { RoleBadge } from '../../components/RoleBadge';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getCoverScene } from '../../lib/scenes';
import { createStyles } from '../../store/palette';
import { radii, spacing } from '../../theme';
import { usePropertyStatusText } from './usePropertyStatusText';

interface PropertyCardProps {
  property: PropertySummary;
  onPress: () => void;
}

export function PropertyCard({ property, onPress }: PropertyCardProps): ReactElement {
  const styles = useStyles();
  const statusText = usePropertyStatusText(property.id);
  return (
    <Touchable onPress={onPress}>
      <Card>
        {property.coverPhoto ? (
          <PhotoImage photo={property.coverPhoto} size="full" style={styles.cover} />
        ) : (
          <CabinIllustration scene={getCoverScene(property.id)} style={styles.cover} />
        )}
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text variant="heading" numberOfLines={2} style={styles.name}>
              {property.name}
            </Text>
            <RoleBadge role={property.role} />
          </View>
          {!!statusText && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {statusText}
            </Text>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

export function PropertyCardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <Card>
        <View style={styles.cover} />
        <View style={styles.details}>
          <View style={[styles.skeletonLine, styles.skeletonName]} />
          <View style={[styles.skeletonLine, styles.skeletonStatus]} />
        </View>
      </Card>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  cover: { width: '100%', aspectRatio: 1.9, backgroundColor: colors.surfaceRaised },
  details: {
    minHeight: 72,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  skeletonLine: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  skeletonName: { width: '40%', height: 16 },
  skeletonStatus: { width: '60%', height: 10, marginTop: spacing.sm },
}));
