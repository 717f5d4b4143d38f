import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

/** The zone of the test process, the simulated device and every test property. */
export const TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Returns the date `dayOffset` days from today, as YYYY-MM-DD. */
export function getDateFromToday(dayOffset: number) {
  return formatISO(addDays(new Date(), dayOffset), { representation: 'date' });
}

/** Returns `dayOfMonth` in the month `monthOffset` months from the current one, as YYYY-MM-DD. */
export function getDateInMonth(monthOffset: number, dayOfMonth: number) {
  const today = new Date();
  const date = new Date(today.getFullYear(), today.getMonth() + monthOffset, dayOfMonth);
  return formatISO(date, { representation: 'date' });
}

export function getRangeInMonth(monthOffset: number, startDay: number, endDay: number) {
  return {
    startDate: getDateInMonth(monthOffset, startDay),
    endDate: getDateInMonth(monthOffset, endDay),
  };
}
