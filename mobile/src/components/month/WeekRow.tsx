import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { areOverlapping, containsNight } from '../../lib/dates';
import type { Week } from '../../lib/monthLayout';
import type { Selection } from '../../lib/selection';
import { createStyles } from '../../store/palette';
import { fonts } from '../../theme';
import { DayCell } from './DayCell';
import type { GridContext } from './gridContext';
import { DAY_NUMBER_HEIGHT, WEEK_HEIGHT, WEEK_NUMBER_WIDTH } from './gridMetrics';
import { SelectionBand } from './SelectionBand';

interface WeekRowProps {
  week: Week;
  /** Null unless the selection touches this week, so that other weeks skip rendering. */
  selection: Selection | null;
  grid: GridContext;
}

export const WeekRow = memo(function WeekRow({
  week,
  selection,
  grid,
}: WeekRowProps): ReactElement {
  const styles = useStyles();
  const weekStays = grid.stays.filter((stay) => areOverlapping(stay, week));
  return (
    <View style={styles.row}>
      <Text
        aria-label={grid.t('calendar.week', { week: week.isoWeek })}
        allowFontScaling={false}
        style={[styles.weekNumber, { marginRight: week.firstColumn * grid.columnWidth }]}
      >
        {week.isoWeek}
      </Text>
      {!!selection?.endDate && (
        <SelectionBand
          week={week}
          startDate={selection.startDate}
          endDate={selection.endDate}
          columnWidth={grid.columnWidth}
        />
      )}
      {week.dates.map((date) => (
        <DayCell
          key={date}
          date={date}
          stay={weekStays.find((stay) => containsNight(stay, date))}
          isSelected={date === selection?.startDate || date === selection?.endDate}
          grid={grid}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles((colors) => ({
  row: {
    height: WEEK_HEIGHT,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  weekNumber: {
    width: WEEK_NUMBER_WIDTH,
    lineHeight: DAY_NUMBER_HEIGHT,
    textAlign: 'center',
    fontFamily: fonts.regular,
    fontSize: 11,
    color: colors.textSecondary,
  },
}));
