import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';
import { setDate } from 'date-fns/setDate';
import { containsNight, formatIsoDate, type DateRange } from './dates';

export const DAYS_PER_WEEK = 7;

/** The part of a Monday-to-Sunday week that lies within one month. */
export interface Week extends DateRange {
  isoWeek: number;
  /** The column of `startDate`; Monday is 0. */
  firstColumn: number;
  dates: string[];
}

/** The part of a stay's bar that lies within one week. */
export interface BarSegment {
  column: number;
  nightCount: number;
  continuesBefore: boolean;
  continuesAfter: boolean;
}

export function getMonthWeeks(month: string): Week[] {
  const firstDay = parseISO(month);
  const dayCount = getDaysInMonth(firstDay);
  const weeks: Week[] = [];
  for (let day = 1; day <= dayCount;) {
    const startDay = setDate(firstDay, day);
    const firstColumn = getISODay(startDay) - 1;
    const length = Math.min(DAYS_PER_WEEK - firstColumn, dayCount - day + 1);
    weeks.push({
      isoWeek: getISOWeek(startDay),
      firstColumn,
      dates: Array.from(
        { length },
        (_, index) => `${month}-${String(day + index).padStart(2, '0')}`,
      ),
      startDate: formatIsoDate(startDay),
      endDate: formatIsoDate(setDate(firstDay, day + length)),
    });
    day += length;
  }
  return weeks;
}

/** `stay` must have a night in `week`. */
export function getBarSegment(week: Week, stay: DateRange): BarSegment {
  const nightIndex = week.dates.findIndex((date) => containsNight(stay, date));
  return {
    column: week.firstColumn + nightIndex,
    nightCount: week.dates.filter((date) => containsNight(stay, date)).length,
    continuesBefore: stay.startDate < week.startDate,
    continuesAfter: stay.endDate > week.endDate,
  };
}
