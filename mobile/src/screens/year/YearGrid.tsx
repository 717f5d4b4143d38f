import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../lib/dates';
import type { MonthOccupancy } from '../../lib/occupancy';
import { useColors } from '../../store/palette';
import { radii, spacing } from '../../theme';
import { MiniMonth } from './MiniMonth';

interface YearGridProps {
  months: MonthOccupancy[];
  onMonthPress: (month: string) => void;
}

export function YearGrid({ months, onMonthPress }: YearGridProps): ReactElement {
  const currentMonth = getMonth(useToday());
  return (
    <View style={styles.grid}>
      {months.map((occupancy) => (
        <View key={occupancy.month} style={styles.cell}>
          <MiniMonth
            {...occupancy}
            isCurrent={occupancy.month === currentMonth}
            onPress={onMonthPress}
          />
        </View>
      ))}
    </View>
  );
}

export function YearGridSkeleton(): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <Skeleton style={styles.grid}>
      {Array.from({ length: 12 }, (_, index) => (
        <View key={index} style={styles.cell}>
          <View style={[styles.skeletonTitle, { backgroundColor }]} />
          <View style={[styles.skeletonNights, { backgroundColor }]} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  cell: { width: '28%', flexGrow: 1 },
  skeletonTitle: { width: '55%', height: 10, marginVertical: 6, borderRadius: radii.pill },
  skeletonNights: { height: 66, marginBottom: spacing.sm, borderRadius: radii.badge },
});
