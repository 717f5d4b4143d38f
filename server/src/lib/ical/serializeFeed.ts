import ICAL from 'ical.js';
import type { DateRange } from '../dateRange.js';
import { formatUtcDateTime } from './calendarTime.js';
import { escapeText, toSingleLine } from './contentLines.js';

interface FeedStay extends DateRange {
  id: string;
  updatedAt: Date;
  version: number;
}

const MAX_LINE_BYTES = 75;

// ical.js does not count the space that starts a continuation line.
ICAL.foldLength = MAX_LINE_BYTES - 1;

/** RFC 5545 requires at least one component, also in the feed of a property without stays. */
const UTC_TIME_ZONE_LINES = [
  'BEGIN:VTIMEZONE',
  'TZID:UTC',
  'BEGIN:STANDARD',
  'DTSTART:19700101T000000',
  'TZOFFSETFROM:+0000',
  'TZOFFSETTO:+0000',
  'END:STANDARD',
  'END:VTIMEZONE',
];

export function getFeedUid(stayId: string): string {
  return `${stayId}@app`;
}

/** Only users' text needs ical.js; passing every line through it takes several times as long. */
export function serializeFeed<Stay extends FeedStay>(
  calendarName: string,
  stays: Stay[],
  getSummary: (stay: Stay) => string,
): string {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Kabino//Calendar//EN',
    'CALSCALE:GREGORIAN',
    serializeText('NAME', calendarName),
    serializeText('X-WR-CALNAME', calendarName),
    'REFRESH-INTERVAL;VALUE=DURATION:PT1H',
    'X-PUBLISHED-TTL:PT1H',
    ...UTC_TIME_ZONE_LINES,
    ...stays.map((stay) => serializeEvent(stay, getSummary(stay))),
    'END:VCALENDAR\r\n',
  ].join('\r\n');
}

function serializeEvent(stay: FeedStay, summary: string): string {
  return [
    'BEGIN:VEVENT',
    `UID:${getFeedUid(stay.id)}`,
    // In a calendar without METHOD, DTSTAMP is the time of the last revision.
    `DTSTAMP:${formatUtcDateTime(stay.updatedAt)}`,
    `DTSTART;VALUE=DATE:${stay.startDate.replaceAll('-', '')}`,
    `DTEND;VALUE=DATE:${stay.endDate.replaceAll('-', '')}`,
    serializeText('SUMMARY', summary),
    `SEQUENCE:${stay.version}`,
    'END:VEVENT',
  ].join('\r\n');
}

function serializeText(name: string, text: string): string {
  const line = `${name}:${escapeText(toSingleLine(text))}`;
  return Buffer.byteLength(line) > MAX_LINE_BYTES ? ICAL.helpers.foldline(line) : line;
}
