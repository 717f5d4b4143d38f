import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import {
  convertToZone,
  getAllDayDate,
  getStartOfDay,
  parseCalendarTime,
  UTC,
  type CalendarTime,
  type TimeZoneResolver,
} from './calendarTime.js';
import {
  readContentLine,
  readValueList,
  type Component,
  type ContentLine,
} from './contentLines.js';
import { parsePeriod, type DatedEvent, type EventPeriod } from './eventPeriod.js';

/**
 * Returns the day, in the zone of the series, that identifies the occurrence at `time`. Exporters
 * mix dates, UTC and zoned times here, and a series has at most one occurrence a day.
 */
function getOccurrenceDay(time: CalendarTime, { period: { start } }: DatedEvent): number {
  if (start.isDate) return getAllDayDate(time, start.zone);
  return getStartOfDay(time.isDate ? time.wallMs : convertToZone(time, start.zone));
}

/** Returns the day of the occurrence that `override` replaces, or null if it is unreadable. */
export function readOverriddenDay(override: Component, series: DatedEvent): number | null {
  const line = readContentLine(override, 'RECURRENCE-ID');
  return line && parseOccurrenceDay(line, series);
}

export function readExcludedDays(series: DatedEvent): number[] | null {
  return readValueList(series.event, 'EXDATE', (line) => parseOccurrenceDay(line, series));
}

export function readAddedPeriods(series: DatedEvent): EventPeriod[] | null {
  return readValueList(series.event, 'RDATE', (line) => parseAddedPeriod(line, series));
}

/** Returns the latest wall-clock start that an UNTIL value allows, or null if it is unreadable. */
export function parseUntil(value: string, series: DatedEvent): number | null {
  const { start } = series.period;
  const until = parseCalendarTime({ value, parameters: {} }, createSeriesZoneResolver(series));
  if (!until) return null;
  if (until.isDate) return until.wallMs + millisecondsInDay - 1;
  if (!start.isDate || until.zone !== UTC) return convertToZone(until, start.zone);
  // 23:59 local time, which excludes the next day, has minute 59 or 29 in UTC.
  const isJustBeforeMidnight = new Date(until.wallMs).getUTCMinutes() % 30 === 29;
  if (!isJustBeforeMidnight) return getAllDayDate(until, start.zone);
  const midnightMs = Math.ceil((until.wallMs + 1) / millisecondsInMinute) * millisecondsInMinute;
  return getAllDayDate({ ...until, wallMs: midnightMs }, start.zone) - 1;
}

export function movePeriod({ start, duration }: EventPeriod, wallMs: number): EventPeriod {
  return { start: { ...start, wallMs }, duration };
}

/** A floating time that refers to a series is in the zone of that series. */
function createSeriesZoneResolver({ period, resolveZone }: DatedEvent): TimeZoneResolver {
  return (tzid) => (tzid === undefined ? period.start.zone : resolveZone(tzid));
}

function parseOccurrenceDay(line: ContentLine, series: DatedEvent): number | null {
  const time = parseCalendarTime(line, createSeriesZoneResolver(series));
  return time && getOccurrenceDay(time, series);
}

/** An RDATE value is a date, a date-time, `start/end` or `start/duration`. */
function parseAddedPeriod(
  { value, parameters }: ContentLine,
  series: DatedEvent,
): EventPeriod | null {
  const [start, suffix = null] = value.split('/').map((part) => ({ value: part, parameters }));
  const isDuration = /P/i.test(suffix?.value ?? '');
  const end = isDuration ? null : suffix;
  const duration = isDuration ? suffix : null;
  const addedPeriod =
    start && parsePeriod({ start, end, duration }, createSeriesZoneResolver(series));
  if (!addedPeriod) return null;

  const { period } = series;
  if (addedPeriod.duration || !(addedPeriod.start.isDate || period.start.isDate)) {
    const wallMs = convertToZone(addedPeriod.start, period.start.zone);
    return movePeriod({ ...period, duration: addedPeriod.duration ?? period.duration }, wallMs);
  }
  const timeOfDay = period.start.wallMs - getStartOfDay(period.start.wallMs);
  return movePeriod(period, getOccurrenceDay(addedPeriod.start, series) + timeOfDay);
}
