import type { ImportReason } from '../../schemas/imports.js';
import type { DateRange } from '../dateRange.js';
import { convertToZone, getStartOfDay } from './calendarTime.js';
import { hasConflictingLines, readContentLine, readText, type Component } from './contentLines.js';
import { toDateRange, type DatedEvent, type EventPeriod } from './eventPeriod.js';
import { parseRecurrenceRule } from './recurrenceRule.js';
import type { RuleExpander } from './RuleExpander.js';
import {
  movePeriod,
  parseUntil,
  readAddedPeriods,
  readExcludedDays,
  readOverriddenDay,
} from './seriesDates.js';

interface Occurrence {
  originalDay: number;
  range: DateRange;
}

interface ExpansionOptions {
  /** The events with the UID of the series and a RECURRENCE-ID. */
  overrides: Component[];
  windowEndDate: string;
  maxCount: number;
  expander: RuleExpander;
}

export function isRecurring(event: Component): boolean {
  return event.has('RRULE') || event.has('RDATE');
}

/**
 * Returns the occurrences that start before `windowEndDate` and are neither excluded nor
 * overridden, or the reason why the series is one invalid event.
 */
export function expandSeries(
  series: DatedEvent,
  { overrides, windowEndDate, maxCount, expander }: ExpansionOptions,
): Occurrence[] | ImportReason {
  const excludedDays = readExcludedDays(series);
  const addedPeriods = readAddedPeriods(series);
  if (!excludedDays || !addedPeriods || isUnsupported(series, overrides)) {
    return 'invalid_recurrence';
  }
  const overriddenDays = overrides.map((override) => readOverriddenDay(override, series));
  const removedDays = new Set([...excludedDays, ...overriddenDays]);

  const endMs = getLastStartBefore(windowEndDate, series);
  // One extra start time is enough to detect that the series exceeds maxCount.
  const startTimes = expandRule(series, expander, endMs, maxCount + removedDays.size + 1);
  if (typeof startTimes === 'string') return startTimes;

  const rulePeriods = startTimes.map((wallMs) => movePeriod(series.period, wallMs));
  const remaining = [...indexByStartDay([...rulePeriods, ...addedPeriods])].filter(
    ([day, { start }]) => start.wallMs <= endMs && !removedDays.has(day),
  );
  if (remaining.length > maxCount) return 'too_many_occurrences';
  if (remaining.length === 0 && overrides.length === 0) return 'no_occurrences';
  return remaining
    .map(([originalDay, period]) => ({
      originalDay,
      range: toDateRange(period, series.resolveZone()),
    }))
    .sort((a, b) => a.originalDay - b.originalDay);
}

function indexByStartDay(periods: EventPeriod[]): Map<number, EventPeriod> {
  return new Map(periods.map((period) => [getStartOfDay(period.start.wallMs), period]));
}

/** Returns the last wall-clock time of the series that is before `date` at the property. */
function getLastStartBefore(date: string, { period, resolveZone }: DatedEvent): number {
  const midnight = { wallMs: Date.parse(date), zone: resolveZone(), isDate: true };
  return convertToZone(midnight, period.start.zone) - 1;
}

/** Ignoring any of these would import wrong nights. */
function isUnsupported({ event }: DatedEvent, overrides: Component[]): boolean {
  return (
    event.has('EXRULE') ||
    hasConflictingLines(event, 'RRULE') ||
    overrides.some((override) => readContentLine(override, 'RECURRENCE-ID')?.parameters.range)
  );
}

function expandRule(
  series: DatedEvent,
  expander: RuleExpander,
  windowEndMs: number,
  maxCount: number,
): number[] | ImportReason {
  const startMs = series.period.start.wallMs;
  if (!series.event.has('RRULE')) return [startMs];

  const rule = parseRecurrenceRule(readText(series.event, 'RRULE'));
  if (!rule) return 'invalid_recurrence';
  if (rule.isMoreThanDaily) return 'recurrence_too_frequent';
  const untilMs = rule.until === null ? Infinity : parseUntil(rule.until, series);
  if (untilMs === null) return 'invalid_recurrence';
  if (untilMs < startMs) return [];

  const endMs = Math.min(untilMs, windowEndMs);
  return expander.expand(rule, { startMs, endMs, maxCount }) ?? 'invalid_recurrence';
}
