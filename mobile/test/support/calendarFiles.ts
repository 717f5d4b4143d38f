import { randomUUID } from 'node:crypto';
import { commitImport, type Property } from '../../src/api/generated';
import type { TestUser } from './factories';

interface TestEvent {
  title: string;
  uid?: string;
  startDate?: string;
  endDate?: string;
  /** Further content lines, such as `STATUS:CANCELLED`. */
  lines?: string[];
}

function serializeEvent({ title, uid = randomUUID(), startDate, endDate, lines = [] }: TestEvent) {
  return [
    'BEGIN:VEVENT',
    `UID:${uid}`,
    `SUMMARY:${title}`,
    startDate && `DTSTART;VALUE=DATE:${startDate.replaceAll('-', '')}`,
    endDate && `DTEND;VALUE=DATE:${endDate.replaceAll('-', '')}`,
    ...lines,
    'END:VEVENT',
  ].filter(Boolean);
}

export function createCalendarFile(events: TestEvent[]) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap(serializeEvent),
    'END:VCALENDAR',
  ].join('\r\n');
}

/** Imports `events` through the API, without the app. */
export async function importTestEvents(
  user: TestUser,
  property: Pick<Property, 'id'>,
  events: TestEvent[],
) {
  const file = new File([createCalendarFile(events)], 'calendar.ics', { type: 'text/calendar' });
  await commitImport({ client: user.client, body: { propertyId: property.id, file } });
}
