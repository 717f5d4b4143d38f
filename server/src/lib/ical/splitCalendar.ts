import { LIMITS } from '../../limits.js';
import { ApiError } from '../apiError.js';
import { MAX_LIST_LENGTH, PROPERTY_NAMES, readText, type Component } from './contentLines.js';

/** The lines from one BEGIN or END line up to the next. */
interface Section {
  /** In upper case, such as `BEGIN:VEVENT`. */
  delimiter: string;
  lines: string[];
}

interface CalendarComponents {
  events: Component[];
  observancesByTzid: Map<string, Component[]>;
}

// Only component names match, so a stray "Begin: Friday" from an unfolded description does not.
const DELIMITER_PATTERN = /^(?:BEGIN|END): ?(?:V[A-Z]+|X-[\w-]+|STANDARD|DAYLIGHT|PARTICIPANT)$/i;

// The multiline flag would also end a line at U+2028, which is ordinary text in iCalendar.
const USED_LINE_PATTERN = new RegExp(
  String.raw`(?:^|\n)[ \t\uFEFF]*(?:BEGIN|END|${PROPERTY_NAMES.join('|')})(?![\w-])[^\n]*`,
  'gi',
);

/** Some exporters write these properties on every event, with no value. */
const EMPTY_RECURRENCE_PATTERN = /^(?:RRULE|RDATE|EXRULE|EXDATE)[^:]*:$/i;

const TIME_ZONE_DELIMITERS = ['BEGIN:VTIMEZONE', 'BEGIN:STANDARD', 'BEGIN:DAYLIGHT'];
const MAX_TIME_ZONE_SECTIONS = 5000;

/** Groups lines by component without parsing them, so one malformed line affects one event. */
export function splitCalendar(text: string): CalendarComponents {
  const sections = splitSections(text);
  assertCompleteCalendar(sections);
  return { events: collectEvents(sections), observancesByTzid: collectObservances(sections) };
}

function splitSections(text: string): Section[] {
  const sections: Section[] = [];
  for (const untrimmedLine of text.match(USED_LINE_PATTERN) ?? []) {
    const line = untrimmedLine.trim();
    if (DELIMITER_PATTERN.test(line)) {
      sections.push({ delimiter: line.toUpperCase().replace(' ', ''), lines: [] });
    } else {
      sections.at(-1)?.lines.push(line);
    }
  }
  return sections;
}

function assertCompleteCalendar(sections: Section[]): void {
  if (!sections.some(({ delimiter }) => delimiter === 'BEGIN:VCALENDAR')) {
    const message = 'file has no BEGIN:VCALENDAR line; unpack a zipped export first';
    throw new ApiError('import_not_calendar', message);
  }
  if (sections.at(-1)?.delimiter !== 'END:VCALENDAR') {
    throw new ApiError('import_incomplete', 'file does not end with an END:VCALENDAR line');
  }
}

function collectEvents(sections: Section[]): Component[] {
  const events: Component[] = [];
  let event: Component | null = null;
  let isCancellation = false;
  for (const { delimiter, lines } of sections) {
    if (delimiter === 'BEGIN:VCALENDAR') {
      isCancellation = lines.some((line) => line.toUpperCase() === 'METHOD:CANCEL');
      event = null;
    } else if (delimiter === 'BEGIN:VEVENT') {
      event = addLines(isCancellation ? ['STATUS:CANCELLED', ...lines] : lines);
      events.push(event);
    } else if (delimiter === 'END:VEVENT') {
      // An event whose BEGIN line is malformed is still listed, as invalid.
      if (!event) events.push(new Map());
      event = null;
    } else if (event && delimiter.startsWith('END:')) {
      // The event's own properties continue after a nested component such as VALARM.
      addLines(lines, event);
    }
    assertEventCount(events.length);
  }
  return events;
}

function assertEventCount(eventCount: number): void {
  const limit = LIMITS.importEventCount;
  if (eventCount > limit) {
    throw new ApiError('import_too_many_events', `file has more than ${limit} events`, { limit });
  }
}

function collectObservances(sections: Section[]): Map<string, Component[]> {
  const observancesByTzid = new Map<string, Component[]>();
  let observances: Component[] = [];
  const zoneSections = sections.filter(({ delimiter }) => TIME_ZONE_DELIMITERS.includes(delimiter));
  for (const { delimiter, lines } of zoneSections.slice(0, MAX_TIME_ZONE_SECTIONS)) {
    if (delimiter === 'BEGIN:VTIMEZONE') {
      observances = [];
      observancesByTzid.set(readText(addLines(lines), 'TZID'), observances);
    } else {
      observances.push(addLines(lines));
    }
  }
  return observancesByTzid;
}

function addLines(lines: string[], component: Component = new Map()): Component {
  for (const line of lines) {
    const name = /^[\w-]+/.exec(line)?.[0].toUpperCase();
    if (!name || EMPTY_RECURRENCE_PATTERN.test(line)) continue;
    const namedLines = component.get(name) ?? [];
    // One line past the limit is enough to reject a list.
    if (namedLines.length <= MAX_LIST_LENGTH) namedLines.push(line);
    component.set(name, namedLines);
  }
  return component;
}
