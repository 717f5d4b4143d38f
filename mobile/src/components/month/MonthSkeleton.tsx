import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles } from '../../store/palette';
import { radii } from '../../theme';
import { Skeleton } from '../Skeleton';
import { BAR_HEIGHT, DAY_NUMBER_HEIGHT, WEEK_HEIGHT } from './gridMetrics';

const BAR_FRAMES = [
  { left: '59%', width: '38%' },
  { left: '9%', width: '88%' },
  { left: '21%', width: '38%' },
  { left: '46%', width: '51%' },
  { left: '34%', width: '25%' },
] as const;

export function MonthSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <Skeleton>
      {BAR_FRAMES.map((frame) => (
        <View key={frame.left} style={styles.week}>
          <View style={[styles.bar, frame]} />
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createStyles((colors) => ({
  week: {
    height: WEEK_HEIGHT,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  bar: {
    top: DAY_NUMBER_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.badge,
    backgroundColor: colors.surfaceRaised,
  },
}));
