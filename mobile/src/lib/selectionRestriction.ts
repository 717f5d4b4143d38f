import type { Property } from '../api/generated';
import type { DateRange } from './dates';

export type SelectionRestriction = 'past' | 'beyondWindow' | 'blockOnly';

type BookingWindow = Pick<Property, 'today' | 'bookingWindowEndDate' | 'permissions'>;

/** Why `range` cannot be booked, by the dates and permissions that the server supplied. */
export function getSelectionRestriction(
  range: DateRange,
  property: BookingWindow,
): SelectionRestriction | null {
  if (range.startDate < property.today) return 'past';
  if (range.endDate <= property.bookingWindowEndDate) return null;
  return property.permissions.includes('blockPastWindow') ? 'blockOnly' : 'beyondWindow';
}
