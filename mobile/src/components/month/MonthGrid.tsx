import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getHiddenProps } from '../../lib/accessibility';
import { getMonthWeeks } from '../../lib/monthLayout';
import { filterSelection, type Selection } from '../../lib/selection';
import type { GridContext } from './gridContext';
import { StayBars } from './StayBars';
import { WeekRow } from './WeekRow';

interface MonthGridProps {
  month: string;
  selection: Selection | null;
  grid: GridContext;
}

export const MonthGrid = memo(function MonthGrid({
  month,
  selection,
  grid,
}: MonthGridProps): ReactElement {
  const weeks = useMemo(() => getMonthWeeks(month), [month]);
  // The bars are one layer, so a selection lets taps through to the cells without rendering them again.
  const areBarsInert = !!selection || !grid.onStayPress;
  return (
    <View>
      {weeks.map((week) => (
        <WeekRow
          key={week.startDate}
          week={week}
          selection={filterSelection(selection, week)}
          grid={grid}
        />
      ))}
      <View
        style={[StyleSheet.absoluteFill, areBarsInert ? styles.inertBars : styles.bars]}
        {...getHiddenProps(areBarsInert)}
      >
        <StayBars weeks={weeks} grid={grid} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  bars: { pointerEvents: 'box-none' },
  inertBars: { pointerEvents: 'none' },
});
