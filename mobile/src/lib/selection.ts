import { addDaysToDate, type DateRange } from './dates';

export interface Selection {
  startDate: string;
  /** The departure day. Null until the second tap. */
  endDate: string | null;
}

/** The selection after a tap on `date`. */
export function selectDate(selection: Selection | null, date: string): Selection | null {
  if (date === selection?.startDate) return null;
  if (selection && !selection.endDate && date > selection.startDate) {
    return { startDate: selection.startDate, endDate: date };
  }
  return { startDate: date, endDate: null };
}

/** A selection without a departure day is one night. */
export function getSelectedRange({ startDate, endDate }: Selection): DateRange {
  return { startDate, endDate: endDate ?? addDaysToDate(startDate, 1) };
}

export function getLastTappedDate({ startDate, endDate }: Selection): string {
  return endDate ?? startDate;
}

/** Null unless a selected day, the departure day included, lies in `range`. */
export function filterSelection(selection: Selection | null, range: DateRange): Selection | null {
  if (!selection) return null;
  const isInRange =
    selection.startDate < range.endDate && getLastTappedDate(selection) >= range.startDate;
  return isInRange ? selection : null;
}
