import { readFileSync } from 'node:fs';
import { parseCalendar } from '../../src/lib/ical/parseCalendar.js';

const DEFAULT_TIME_ZONE = 'Europe/Oslo';

export function readCalendarFixture(fileName: string) {
  return readFileSync(new URL(`../fixtures/ics/${fileName}`, import.meta.url));
}

export function buildComponent(name: string, lines: string[]) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function buildEvent(...lines: string[]) {
  return buildComponent('VEVENT', lines);
}

export function buildAllDayEvent(startDate: string, endDate: string, ...lines: string[]) {
  return buildEvent(
    `DTSTART;VALUE=DATE:${startDate.replaceAll('-', '')}`,
    `DTEND;VALUE=DATE:${endDate.replaceAll('-', '')}`,
    ...lines,
  );
}

export function buildCalendar(...components: string[]) {
  return `${buildComponent('VCALENDAR', ['VERSION:2.0', ...components])}\r\n`;
}

export function parseTestCalendar(file: string | Buffer, timezone = DEFAULT_TIME_ZONE) {
  return parseCalendar(Buffer.from(file), { timezone, windowEndDate: '2028-01-01' });
}

/** Returns `startDate/endDate` for each usable event and the reason for any other. */
export function parseOutcomes(...components: string[]) {
  return parseOutcomesInZone(DEFAULT_TIME_ZONE, ...components);
}

export async function parseOutcomesInZone(timezone: string, ...components: string[]) {
  const events = await parseTestCalendar(buildCalendar(...components), timezone);
  return events.map(({ reason, range }) => reason ?? `${range.startDate}/${range.endDate}`);
}
