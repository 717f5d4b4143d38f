import { millisecondsInDay } from 'date-fns/constants';
import type { ImportReason } from '../../schemas/imports.js';
import type { DateRange } from '../dateRange.js';
import { getStartOfDay } from './calendarTime.js';
import { hasConflictingLines, readContentLine, readText, type Component } from './contentLines.js';
import { toDateRange, type DatedEvent } from './eventPeriod.js';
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

/**
 * Returns the occurrences that start before `windowEndDate` and are neither excluded nor
 * overridden, or the reason why the series is one invalid event.
 */
export function expandSeries(
  series: DatedEvent,
  options: ExpansionOptions,
): Occurrence[] | ImportReason {
  const { overrides, windowEndDate, maxCount } = options;
  const excludedDays = readExcludedDays(series);
  const addedPeriods = readAddedPeriods(series);
  if (!excludedDays || !addedPeriods || isUnsupported(series, overrides))
    return 'invalid_recurrence';

  const overriddenDays = overrides.map((override) => readOverriddenDay(override, series));
  const removedDays = new Set([...excludedDays, ...overriddenDays]);
  // One start more than can remain shows that the series is too long.
  const startTimes = expandRule(series, { ...options, maxCount: maxCount + removedDays.size + 1 });
  if (typeof startTimes === 'string') return startTimes;

  const periods = [
    ...startTimes.map((wallMs) => movePeriod(series.period, wallMs)),
    ...addedPeriods,
  ];
  const periodsByDay = new Map(
    periods.map((period) => [getStartOfDay(period.start.wallMs), period]),
  );
  const occurrences = [...periodsByDay]
    .filter(([day]) => day <= getExpansionEnd(windowEndDate) && !removedDays.has(day))
    .map(([day, period]) => ({
      originalDay: day,
      range: toDateRange(period, series.resolveZone()),
    }))
    .filter(({ range }) => range.startDate < windowEndDate)
    .sort((a, b) => a.originalDay - b.originalDay);

  if (occurrences.length > maxCount) return 'too_many_occurrences';
  return occurrences.length === 0 && overrides.length === 0 ? 'no_occurrences' : occurrences;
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
  { windowEndDate, maxCount, expander }: ExpansionOptions,
): number[] | ImportReason {
  const startMs = series.period.start.wallMs;
  if (!hasValue(series.event, 'RRULE')) return [startMs];

  const rule = parseRecurrenceRule(readText(series.event, 'RRULE'));
  if (!rule) return 'invalid_recurrence';
  if (rule.isMoreThanDaily) return 'recurrence_too_frequent';
  const untilMs = rule.until === null ? Infinity : parseUntil(rule.until, series);
  if (untilMs === null) return 'invalid_recurrence';
  if (untilMs < startMs) return [];

  const endMs = Math.min(untilMs, getExpansionEnd(windowEndDate));
  return expander.expand(rule, { startMs, endMs, maxCount }) ?? 'invalid_recurrence';
}

/** The zone of a series can be a day ahead of the property's. */
function getExpansionEnd(windowEndDate: string): number {
  return Date.parse(windowEndDate) + millisecondsInDay;
}

export function isRecurring(event: Component): boolean {
  return hasValue(event, 'RRULE') || hasValue(event, 'RDATE');
}

/** Some exporters write `RRULE:` on every event, with nothing after it. */
function hasValue(event: Component, name: string): boolean {
  return event.get(name)?.some((line) => !line.endsWith(':')) ?? false;
}
