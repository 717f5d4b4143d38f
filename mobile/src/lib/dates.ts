import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A date is a `YYYY-MM-DD` string and a month a `YYYY-MM` string; both compare correctly with `<`.

/** The nights from `startDate` up to `endDate`, which is the departure day and exclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function getDeviceDate(): string {
  return formatIsoDate(new Date());
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatIsoDate(addDays(parseISO(date), dayCount));
}

export function countNights({ startDate, endDate }: DateRange): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function containsNight({ startDate, endDate }: DateRange, date: string): boolean {
  return startDate <= date && date < endDate;
}

export function areOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate < second.endDate && second.startDate < first.endDate;
}
