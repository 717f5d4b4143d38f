import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import ICAL from 'ical.js';
import type { DateRange } from '../dateRange.js';
import {
  convertToZone,
  formatWallDate,
  getAllDayDate,
  getStartOfDay,
  parseCalendarTime,
  type CalendarTime,
  type TimeZone,
  type TimeZoneResolver,
} from './calendarTime.js';
import {
  hasConflictingLines,
  readContentLine,
  readText,
  type Component,
  type ContentLine,
} from './contentLines.js';

/** Days follow the wall clock across a daylight saving transition, and hours do not. */
interface Duration {
  wallMs: number;
  elapsedMs: number;
}

export interface EventPeriod {
  start: CalendarTime;
  /** Null if the event states no end, which means one night. */
  duration: Duration | null;
}

export interface DatedEvent {
  event: Component;
  period: EventPeriod;
  range: DateRange;
  resolveZone: TimeZoneResolver;
}

interface PeriodLines {
  start: ContentLine;
  end: ContentLine | null;
  duration: ContentLine | null;
}

/** Within these bounds, a time has a four-digit year in every zone. */
const MIN_WALL_MS = Date.parse('1000-01-03');
const MAX_WALL_MS = Date.parse('9999-12-28');

// ical.js alone reads P1M as one minute and P1.5D as one day. Synology writes PT1W.
const DURATION_PATTERN = /^[+-]?P(?=T?\d)(?:T?\d+W)?(?:T?\d+D)?(?:T(?:\d+H)?(?:\d+M)?(?:\d+S)?)?$/i;

/** Returns null if a date is missing, ambiguous, unreadable or impossible. */
export function readEventDates(event: Component, resolveZone: TimeZoneResolver): DatedEvent | null {
  if (hasConflictingLines(event, 'DTSTART') || hasConflictingLines(event, 'DTEND')) return null;
  const start = readContentLine(event, 'DTSTART');
  const end = readContentLine(event, 'DTEND');
  const duration = readContentLine(event, 'DURATION');
  const writtenPeriod = start && parsePeriod({ start, end, duration }, resolveZone);
  if (!writtenPeriod) return null;

  const propertyZone = resolveZone();
  const isAllDay = readText(event, 'X-MICROSOFT-CDO-ALLDAYEVENT').toUpperCase() === 'TRUE';
  const period = isAllDay ? toAllDayPeriod(writtenPeriod, propertyZone) : writtenPeriod;
  return { event, period, range: toDateRange(period, propertyZone), resolveZone };
}

export function parsePeriod(lines: PeriodLines, resolveZone: TimeZoneResolver): EventPeriod | null {
  const start = parseCalendarTime(lines.start, resolveZone);
  if (!start || !isWithinBounds(start.wallMs)) return null;
  if (!lines.end && !lines.duration) return { start, duration: null };

  const duration = lines.end
    ? measureDuration(start, parseCalendarTime(lines.end, resolveZone))
    : parseDuration(start, lines.duration?.value ?? '');
  if (!duration || !isWithinBounds(start.wallMs + duration.wallMs + duration.elapsedMs)) {
    return null;
  }
  return { start, duration };
}

export function isReversed({ duration }: EventPeriod): boolean {
  return duration !== null && duration.wallMs + duration.elapsedMs < 0;
}

/** Returns the local dates in `zone`. They are equal for a timed event within one day. */
export function toDateRange({ start, duration }: EventPeriod, zone: TimeZone): DateRange {
  const startDay = getStartOfDay(convertToZone(start, zone));
  const wallEnd = { ...start, wallMs: start.wallMs + (duration?.wallMs ?? 0) };
  const endDay = getStartOfDay(convertToZone(wallEnd, zone, duration?.elapsedMs));
  const hasImpliedNight = endDay === startDay && (start.isDate || !duration);
  return {
    startDate: formatWallDate(startDay),
    endDate: formatWallDate(hasImpliedNight ? endDay + millisecondsInDay : endDay),
  };
}

/** Outlook writes an all-day event as midnights in the author's zone, which must not convert. */
function toAllDayPeriod({ start, duration }: EventPeriod, propertyZone: TimeZone): EventPeriod {
  const durationMs = duration ? duration.wallMs + duration.elapsedMs : 0;
  const startDay = getAllDayDate(start, propertyZone);
  const endDay = getAllDayDate({ ...start, wallMs: start.wallMs + durationMs }, propertyZone);
  return {
    start: { wallMs: startDay, zone: propertyZone, isDate: true },
    duration: { wallMs: endDay - startDay, elapsedMs: 0 },
  };
}

function isWithinBounds(wallMs: number): boolean {
  return wallMs >= MIN_WALL_MS && wallMs <= MAX_WALL_MS;
}

function measureDuration(start: CalendarTime, end: CalendarTime | null): Duration | null {
  return end && { wallMs: convertToZone(end, start.zone) - start.wallMs, elapsedMs: 0 };
}

function parseDuration(start: CalendarTime, value: string): Duration | null {
  if (!DURATION_PATTERN.test(value)) return null;
  const duration = ICAL.Duration.fromString(value.toUpperCase());
  const dayCount = (duration.weeks * 7 + duration.days) * (duration.isNegative ? -1 : 1);
  const totalMs = duration.toSeconds() * millisecondsInSecond;
  const wallMs = start.isDate ? totalMs : dayCount * millisecondsInDay;
  return { wallMs, elapsedMs: totalMs - wallMs };
}
