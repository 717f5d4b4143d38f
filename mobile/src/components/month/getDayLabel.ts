import type { Stay } from '../../api/generated';
import { getGuestLabel } from '../../lib/stayLabels';
import type { GridContext } from './gridContext';

/** What a screen reader says for a day: "Friday 16 July, booked, Ingrid Berg". */
export function getDayLabel(date: string, stay: Stay | undefined, grid: GridContext): string {
  const { t, dayLabels, formatter } = grid;
  return [
    formatter.formatDate(date, 'spokenDate'),
    date === grid.today && dayLabels.today,
    stay && dayLabels[stay.kind],
    stay?.kind === 'booked' ? getGuestLabel(stay, t) : stay?.title,
    date > grid.bookingWindowEndDate && dayLabels.beyondWindow,
  ]
    .filter(Boolean)
    .join(', ');
}
