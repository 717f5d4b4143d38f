import ICAL from 'ical.js';
import type { DateRange } from '../dateRange.js';
import { escapeText, toSingleLine } from './contentLines.js';

interface FeedStay extends DateRange {
  id: string;
  updatedAt: Date;
  version: number;
}

/** jCal (RFC 7265), which ical.js serializes four times as fast as its Component class. */
type JcalProperty = [name: string, parameters: object, type: string, value: string | number];
type JcalComponent = [name: string, properties: JcalProperty[], components: JcalComponent[]];

// ical.js does not count the space that starts a continuation line towards the 75 bytes.
ICAL.foldLength = 74;

const REFRESH_INTERVAL = 'PT1H';

/** RFC 5545 requires at least one component, also in the feed of a property without stays. */
const UTC_COMPONENT: JcalComponent = [
  'vtimezone',
  [['tzid', {}, 'text', 'UTC']],
  [
    [
      'standard',
      [
        ['dtstart', {}, 'date-time', '1970-01-01T00:00:00'],
        ['tzoffsetfrom', {}, 'utc-offset', '+00:00'],
        ['tzoffsetto', {}, 'utc-offset', '+00:00'],
      ],
      [],
    ],
  ],
];

export function getFeedUid(stayId: string): string {
  return `${stayId}@app`;
}

export function serializeFeed<Stay extends FeedStay>(
  calendarName: string,
  stays: Stay[],
  getSummary: (stay: Stay) => string,
): string {
  // ical.js writes a property that it does not know as it is.
  const name = escapeText(toSingleLine(calendarName));
  const calendar: JcalComponent = [
    'vcalendar',
    [
      ['version', {}, 'text', '2.0'],
      ['prodid', {}, 'text', '-//Kabino//Calendar//EN'],
      ['calscale', {}, 'text', 'GREGORIAN'],
      ['name', {}, 'unknown', name],
      ['x-wr-calname', {}, 'unknown', name],
      ['refresh-interval', {}, 'duration', REFRESH_INTERVAL],
      ['x-published-ttl', {}, 'unknown', REFRESH_INTERVAL],
    ],
    [UTC_COMPONENT, ...stays.map((stay) => toEventComponent(stay, getSummary(stay)))],
  ];
  return ICAL.stringify(calendar);
}

function toEventComponent(stay: FeedStay, summary: string): JcalComponent {
  return [
    'vevent',
    [
      ['uid', {}, 'text', getFeedUid(stay.id)],
      // In a calendar without METHOD, DTSTAMP is the time of the last revision.
      ['dtstamp', {}, 'date-time', `${stay.updatedAt.toISOString().slice(0, 19)}Z`],
      ['dtstart', {}, 'date', stay.startDate],
      ['dtend', {}, 'date', stay.endDate],
      ['summary', {}, 'text', toSingleLine(summary)],
      ['sequence', {}, 'integer', stay.version],
    ],
    [],
  ];
}
