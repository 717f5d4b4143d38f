import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { daysInWeek } from 'date-fns/constants';
import type { RotationWeek } from '../schemas/rotations.js';
import type { StayReference } from '../schemas/stays.js';
import { addDaysToDate, areRangesOverlapping, type DateRange } from './dateRange.js';

interface RotationInput {
  startDate: string;
  weekCount: number;
  userIds: string[];
  stays: StayReference[];
  isOutsideWindow: (week: DateRange) => boolean;
}

/** Assigns consecutive weeks to `userIds` in turn. A skipped week does not advance the turn. */
export function planRotation(input: RotationInput): RotationWeek[] {
  const { userIds, stays, isOutsideWindow } = input;
  const weeks: RotationWeek[] = [];
  let assignedCount = 0;
  for (const range of listWeekRanges(input)) {
    const week = {
      isoWeek: getMajorityIsoWeek(range),
      ...range,
      userId: null,
      conflictingStay: null,
    };
    const conflictingStay = stays.find((stay) => areRangesOverlapping(stay, range));
    if (isOutsideWindow(range)) {
      weeks.push({ ...week, skipReason: 'outside_booking_window' });
    } else if (conflictingStay) {
      weeks.push({ ...week, skipReason: 'stay_overlap', conflictingStay });
    } else {
      const userId = userIds[assignedCount % userIds.length] ?? null;
      weeks.push({ ...week, skipReason: null, userId });
      assignedCount += 1;
    }
  }
  return weeks;
}

export function addWeeksToDate(date: string, weekCount: number): string {
  return addDaysToDate(date, weekCount * daysInWeek);
}

function listWeekRanges({ startDate, weekCount }: RotationInput): DateRange[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => ({
    startDate: addWeeksToDate(startDate, weekIndex),
    endDate: addWeeksToDate(startDate, weekIndex + 1),
  }));
}

/** The fourth night is always in the ISO week that holds most of the seven. */
function getMajorityIsoWeek({ startDate }: DateRange): number {
  return getISOWeek(parseISO(addDaysToDate(startDate, 3)));
}
