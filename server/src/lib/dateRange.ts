import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { millisecondsInDay } from 'date-fns/constants';

/** The nights `[startDate, endDate)`. Dates are YYYY-MM-DD, so they compare as strings. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

// Date.parse reads YYYY-MM-DD as UTC midnight, where every day has the same length.
export function countNights({ startDate, endDate }: DateRange): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** The result must fall within the years 0000 to 9999. */
export function addDaysToDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Clamps to the last day of a shorter month. */
export function addMonthsToDate(date: string, monthCount: number): string {
  return formatISO(addMonths(parseISO(date), monthCount), { representation: 'date' });
}

// endDate is exclusive, so adjacent ranges do not overlap.
export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate < second.endDate && second.startDate < first.endDate;
}

/** Returns the zero, one or two parts of `range` outside the overlapping `removedRange`, in order. */
export function subtractRange(range: DateRange, removedRange: DateRange): DateRange[] {
  return [
    { startDate: range.startDate, endDate: removedRange.startDate },
    { startDate: removedRange.endDate, endDate: range.endDate },
  ].filter(({ startDate, endDate }) => startDate < endDate);
}
