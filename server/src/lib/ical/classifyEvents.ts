import type { ImportReason } from '../../schemas/imports.js';
import type { StayKind } from '../../schemas/stays.js';
import type { DateRange } from '../dateRange.js';
import type { CalendarEvent } from './parseCalendar.js';
import { StayIndex, type IndexedStay } from './StayIndex.js';

interface Guest {
  kind: StayKind;
  guestEmail: string | null;
  guestUserId: string | null;
  guestName: string | null;
}

/** The event is new if `reason` is null. */
export type ClassifiedEvent = CalendarEvent & { guest: Guest; relatedStay?: IndexedStay };

interface PropertyState {
  stays: IndexedStay[];
  membersByEmail: Map<string, { userId: string; displayName: string }>;
  isBeyondWindow: (stay: IndexedStay) => boolean;
}

interface Conflict {
  reason: ImportReason;
  relatedStay?: IndexedStay;
}

/** Compares each event with the stored stays and with the new events before it. */
export function classifyEvents(
  events: CalendarEvent[],
  property: PropertyState,
): ClassifiedEvent[] {
  const index = new StayIndex();
  for (const stay of property.stays) index.add(stay);

  return events.map((event) => {
    const guest = selectGuest(event.details.attendeeEmails, property);
    if (event.reason !== null) return { guest, ...event };

    const { importUid, details, range } = event;
    const stay = { id: null, importUid, title: details.title, ...range, ...guest };
    const conflict = findConflict(stay, index, property);
    if (!conflict) index.add(stay);
    return { guest, ...event, ...conflict };
  });
}

function selectGuest(attendeeEmails: string[], { membersByEmail }: PropertyState): Guest {
  const guestEmail = attendeeEmails.find((email) => membersByEmail.has(email)) ?? attendeeEmails[0];
  if (!guestEmail) return { kind: 'blocked', guestEmail: null, guestUserId: null, guestName: null };
  const { userId = null, displayName = null } = membersByEmail.get(guestEmail) ?? {};
  return { kind: 'booked', guestEmail, guestUserId: userId, guestName: displayName };
}

function findConflict(
  stay: IndexedStay,
  index: StayIndex,
  { isBeyondWindow }: PropertyState,
): Conflict | null {
  // Dates and title come first, since some feeds renumber their UIDs in each export.
  const overlappingStay = index.findFirstOverlapping(stay);
  if (overlappingStay?.title === stay.title && hasSameDates(stay, overlappingStay)) {
    return toDuplicateConflict(stay, overlappingStay);
  }
  const sameUidStay = index.findByUid(stay.importUid);
  if (sameUidStay) return toDuplicateConflict(stay, sameUidStay);

  if (isBeyondWindow(stay)) return { reason: 'outside_booking_window' };
  return overlappingStay ? { reason: 'stay_overlap', relatedStay: overlappingStay } : null;
}

function toDuplicateConflict(range: DateRange, relatedStay: IndexedStay): Conflict {
  if (relatedStay.id === null) return { reason: 'duplicate_in_file', relatedStay };
  const reason = hasSameDates(range, relatedStay) ? 'already_added' : 'dates_changed';
  return { reason, relatedStay };
}

function hasSameDates(first: DateRange, second: DateRange): boolean {
  return first.startDate === second.startDate && first.endDate === second.endDate;
}
