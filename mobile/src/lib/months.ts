import { getDeviceDate, getYear } from './dates';

const YEAR_RADIUS = 30;

/** The years that the calendar can show. */
export const MIN_YEAR = getYear(getDeviceDate()) - YEAR_RADIUS;
export const MAX_YEAR = MIN_YEAR + 2 * YEAR_RADIUS;

/** Every month from January of MIN_YEAR to December of MAX_YEAR. */
export const MONTHS = Array.from({ length: (MAX_YEAR - MIN_YEAR + 1) * 12 }, (_, index) => {
  const monthNumber = String((index % 12) + 1).padStart(2, '0');
  return `${MIN_YEAR + Math.floor(index / 12)}-${monthNumber}`;
});

/** The index in MONTHS of `month`, or of the nearest month that it holds. */
export function getMonthIndex(month: string): number {
  const index = (getYear(month) - MIN_YEAR) * 12 + Number(month.slice(5, 7)) - 1;
  return Math.min(Math.max(index, 0), MONTHS.length - 1);
}

/** Returns `month` itself where the result would be outside MONTHS. */
export function shiftMonth(month: string, monthCount: number): string {
  return MONTHS[getMonthIndex(month) + monthCount] ?? month;
}

export function clampMonth(month: string): string {
  return shiftMonth(month, 0);
}
