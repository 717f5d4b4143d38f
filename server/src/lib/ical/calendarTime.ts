import { millisecondsInDay } from 'date-fns/constants';
import type { ContentLine } from './contentLines.js';

/** Returns the UTC offset in milliseconds at an epoch time. */
export type TimeZone = (epochMs: number) => number;

/** Returns the zone for a TZID, or the property's zone if the TZID is absent or unknown. */
export type TimeZoneResolver = (tzid?: string) => TimeZone;

export interface CalendarTime {
  /** The date and time as written, encoded as if they were UTC. */
  wallMs: number;
  zone: TimeZone;
  isDate: boolean;
}

export const UTC: TimeZone = () => 0;

const DATE_TIME_PATTERN = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?)?Z?$/i;

/** Returns null for an unreadable value and for an impossible date such as 20270230. */
export function parseWallTime(value: string): number | null {
  const match = DATE_TIME_PATTERN.exec(value);
  if (!match) return null;
  const date = match.slice(1, 4).join('-');
  const [hour = '00', minute = '00', second = '00'] = match.slice(4);
  const wallMs = Date.parse(`${date}T${hour}:${minute}:${second}Z`);
  return Number.isNaN(wallMs) || formatWallDate(Date.parse(date)) !== date ? null : wallMs;
}

export function parseCalendarTime(
  { value, parameters }: ContentLine,
  resolveZone: TimeZoneResolver,
): CalendarTime | null {
  const wallMs = parseWallTime(value);
  if (wallMs === null) return null;
  if (!/T/i.test(value)) return { wallMs, zone: resolveZone(), isDate: true };
  return { wallMs, zone: /Z$/i.test(value) ? UTC : resolveZone(parameters.tzid), isDate: false };
}

export function formatWallDate(wallMs: number): string {
  return new Date(wallMs).toISOString().slice(0, 10);
}

/** Returns the iCalendar form, such as 20270701T100000Z. */
export function formatUtcDateTime(date: Date): string {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

export function getStartOfDay(wallMs: number): number {
  return Math.floor(wallMs / millisecondsInDay) * millisecondsInDay;
}

/** Returns the wall-clock time in `zone` at `elapsedMs` after `time`. */
export function convertToZone(time: CalendarTime, zone: TimeZone, elapsedMs = 0): number {
  if (time.zone === zone && elapsedMs === 0) return time.wallMs;
  const epochMs = toEpochMs(time) + elapsedMs;
  return epochMs + zone(epochMs);
}

/**
 * Returns the day that `time` represents in an all-day event. A UTC time is midnight in the
 * author's zone, which is the zone of the property or else within 12 hours of UTC.
 */
export function getAllDayDate(time: CalendarTime, propertyZone: TimeZone): number {
  if (time.zone !== UTC) return getStartOfDay(time.wallMs);
  const propertyWallMs = convertToZone(time, propertyZone);
  if (propertyWallMs === getStartOfDay(propertyWallMs)) return propertyWallMs;
  return getStartOfDay(time.wallMs + millisecondsInDay / 2 - 1);
}

/** A skipped or repeated time takes the offset before the transition (RFC 5545, 3.3.5). */
function toEpochMs({ wallMs, zone }: CalendarTime): number {
  const earlierOffset = zone(wallMs - millisecondsInDay);
  const laterOffset = zone(wallMs - earlierOffset);
  const isAfterTransition =
    laterOffset !== earlierOffset && zone(wallMs - laterOffset) === laterOffset;
  return wallMs - (isAfterTransition ? laterOffset : earlierOffset);
}
