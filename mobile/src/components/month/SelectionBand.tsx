import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DateRange } from '../../lib/dates';
import type { Week } from '../../lib/monthLayout';
import { createStyles } from '../../store/palette';
import { DAY_MARKER_SIZE, DAY_NUMBER_HEIGHT, WEEK_NUMBER_WIDTH } from './gridMetrics';

interface SelectionBandProps extends DateRange {
  week: Week;
  columnWidth: number;
}

/** Runs from the centre of the arrival day to the centre of the departure day, within one week. */
export function SelectionBand({
  week,
  startDate,
  endDate,
  columnWidth,
}: SelectionBandProps): ReactElement {
  const styles = useStyles();
  const { dates, firstColumn } = week;
  const startOffset = dates.includes(startDate) ? dates.indexOf(startDate) + 0.5 : 0;
  const endOffset = dates.includes(endDate) ? dates.indexOf(endDate) + 0.5 : dates.length;
  const left = WEEK_NUMBER_WIDTH + (firstColumn + startOffset) * columnWidth;
  return <View style={[styles.band, { left, width: (endOffset - startOffset) * columnWidth }]} />;
}

const useStyles = createStyles((colors) => ({
  band: {
    position: 'absolute',
    top: (DAY_NUMBER_HEIGHT - DAY_MARKER_SIZE) / 2,
    height: DAY_MARKER_SIZE,
    backgroundColor: colors.accentTint,
  },
}));
