import { memo, type ReactNode } from 'react';
import { areOverlapping } from '../../lib/dates';
import { getBarSegment, type Week } from '../../lib/monthLayout';
import type { GridContext } from './gridContext';
import { StayBar } from './StayBar';

interface StayBarsProps {
  weeks: Week[];
  grid: GridContext;
}

export const StayBars = memo(function StayBars({ weeks, grid }: StayBarsProps): ReactNode {
  return weeks.flatMap((week, weekIndex) =>
    grid.stays
      .filter((stay) => areOverlapping(stay, week))
      .map((stay) => (
        <StayBar
          key={`${week.startDate}/${stay.id}`}
          stay={stay}
          segment={getBarSegment(week, stay)}
          weekIndex={weekIndex}
          grid={grid}
        />
      )),
  );
});
