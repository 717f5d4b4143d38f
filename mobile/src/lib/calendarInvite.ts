import ICAL from 'ical.js';
import type { Stay } from '../api/generated';

const MAX_LINE_BYTES = 75;
/** At 4 bytes per character, the file name stays within the file systems' limit of 255 bytes. */
const MAX_FILE_LABEL_LENGTH = 50;

// ical.js does not count the space that starts a continuation line.
ICAL.foldLength = MAX_LINE_BYTES - 1;

interface CalendarInvite {
  stay: Pick<Stay, 'id' | 'version' | 'startDate' | 'endDate'>;
  summary: string;
  location: string;
  createdAt: Date;
}

/** Serializes one all-day event with the UID and SEQUENCE that the stay has in the feed. */
export function serializeInvite({ stay, summary, location, createdAt }: CalendarInvite): string {
  const eventProperties = [
    ['uid', {}, 'text', `${stay.id}@app`],
    ['sequence', {}, 'integer', stay.version],
    ['dtstamp', {}, 'date-time', ICAL.Time.fromJSDate(createdAt, true).toString()],
    ['dtstart', {}, 'date', stay.startDate],
    ['dtend', {}, 'date', stay.endDate],
    ['summary', {}, 'text', replaceControlCharacters(summary)],
    ['location', {}, 'text', replaceControlCharacters(location)],
  ];
  const calendarProperties = [
    ['version', {}, 'text', '2.0'],
    ['prodid', {}, 'text', '-//Kabino//Calendar//EN'],
    ['method', {}, 'text', 'PUBLISH'],
  ];
  return ICAL.stringify(['vcalendar', calendarProperties, [['vevent', eventProperties, []]]]);
}

/** RFC 5545 forbids control characters in text, and ical.js writes them unchanged. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ');
}

/** "Solbakken-2027-07-16.ics". Only the letters and digits of `propertyName` are kept. */
export function getInviteFileName(propertyName: string, startDate: string): string {
  const label = [...propertyName].slice(0, MAX_FILE_LABEL_LENGTH).join('');
  const words = label.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...words, startDate].join('-')}.ics`;
}
