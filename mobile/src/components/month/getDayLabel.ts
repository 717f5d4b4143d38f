import type { Stay } from '../../api/generated';
import { getGuestLabel } from '../../lib/stayLabels';
import type { GridContext } from './gridContext';

/** What a screen reader says for a day: "Friday 16 July, booked, Ingrid Berg". */
export function getDayLabel(date: string, stay: Stay | undefined, grid: GridContext): string {
  const { t, formatter } = grid;
  return [
    formatter.formatDate(date, 'spokenDate'),
    date === grid.today && t('calendar.day.today'),
    stay && t(`calendar.day.${stay.kind}`),
    stay?.kind === 'booked' ? getGuestLabel(stay, t) : stay?.title,
    date > grid.bookingWindowEndDate && t('calendar.day.beyondWindow'),
  ]
    .filter(Boolean)
    .join(', ');
}
