import { memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Stay } from '../../api/generated';
import { createStyles } from '../../store/palette';
import { fonts, radii, typography } from '../../theme';
import { getDayLabel } from './getDayLabel';
import type { GridContext } from './gridContext';
import {
  DAY_MARKER_SIZE,
  DAY_NUMBER_HEIGHT,
  MAX_GRID_FONT_SCALE,
  WEEK_HEIGHT,
} from './gridMetrics';

interface DayCellProps {
  date: string;
  stay: Stay | undefined;
  /** True for the arrival and the departure day of the selection. */
  isSelected: boolean;
  grid: GridContext;
}

export const DayCell = memo(function DayCell({
  date,
  stay,
  isSelected,
  grid,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const isToday = date === grid.today;
  const isDimmed = date < grid.today || date > grid.bookingWindowEndDate;
  const dayNumber = (
    <Text
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[
        styles.number,
        isDimmed && styles.dimmedNumber,
        isToday && styles.todayNumber,
        isSelected && styles.selectedNumber,
      ]}
    >
      {Number(date.slice(8))}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={getDayLabel(date, stay, grid)}
      accessibilityState={{ selected: isSelected }}
      onPress={() => grid.onDayPress(date)}
      style={({ pressed }) => [styles.cell, { width: grid.columnWidth }, pressed && styles.pressed]}
    >
      {isToday || isSelected ? (
        <View style={[styles.marker, isSelected && styles.selectedMarker]}>{dayNumber}</View>
      ) : (
        dayNumber
      )}
    </Pressable>
  );
});

const useStyles = createStyles((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: WEEK_HEIGHT - DAY_NUMBER_HEIGHT,
  },
  pressed: { opacity: 0.5 },
  marker: {
    width: DAY_MARKER_SIZE,
    height: DAY_MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  selectedMarker: { backgroundColor: colors.text },
  number: { ...typography.body, fontFamily: fonts.semibold, color: colors.text },
  dimmedNumber: { fontFamily: fonts.regular, color: colors.textSecondary },
  todayNumber: { color: colors.onAccent },
  selectedNumber: { fontFamily: fonts.bold, color: colors.background },
}));
