import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../store/palette';
import { radii, spacing } from '../theme';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View style={[styles.shape, styles.title]} />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lines: { flex: 1, gap: spacing.sm },
  shape: { borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  avatar: { width: 38, height: 38 },
  title: { width: '45%', height: 12 },
  subtitle: { width: '70%', height: 10 },
}));
