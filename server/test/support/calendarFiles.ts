import { readFileSync } from 'node:fs';
import { parseCalendar } from '../../src/lib/ical/parseCalendar.js';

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

export function parseTestCalendar(file: string | Buffer) {
  return parseCalendar(Buffer.from(file), { timezone: 'Europe/Oslo', windowEndDate: '2028-01-01' });
}

/** Returns `startDate/endDate` for each usable event and the reason for any other. */
export async function parseOutcomes(...components: string[]) {
  const events = await parseTestCalendar(buildCalendar(...components));
  return events.map(({ reason, range }) => reason ?? `${range.startDate}/${range.endDate}`);
}
