import { LIMITS } from '../../limits.js';
import type { ImportReason } from '../../schemas/imports.js';
import { countNights, type DateRange } from '../dateRange.js';
import { formatWallDate, getStartOfDay, type TimeZoneResolver } from './calendarTime.js';
import { readText, type Component } from './contentLines.js';
import { inheritDetails, readEventDetails, readUid, type EventDetails } from './eventDetails.js';
import type { EventGroups } from './EventGroups.js';
import { isReversed, readEventDates, type DatedEvent } from './eventPeriod.js';
import { expandSeries, isRecurring } from './expandSeries.js';
import type { RuleExpander } from './RuleExpander.js';
import { readOverriddenDay } from './seriesDates.js';

/** An event or occurrence: its nights, or the reason for its rejection during parsing. */
export type ResolvedEvent =
  | { reason: null; range: DateRange; importUid: string | null }
  | { reason: ImportReason; range: DateRange | null };

interface ResolveOptions {
  groups: EventGroups;
  resolveZone: TimeZoneResolver;
  expander: RuleExpander;
  windowEndDate: string;
  /** The most occurrences that a series may have. */
  maxCount: number;
}

/** Each series reads every override of its UID, so the cost is the product of their counts. */
const MAX_SERIES_OVERRIDE_PAIRS = 5000;

export function resolveEvent(event: Component, options: ResolveOptions): ResolvedEvent[] {
  const datedEvent = readEventDates(event, options.resolveZone);
  const isCancelled = /^CANCELL?ED$/i.test(readText(event, 'STATUS'));
  if (isCancelled) return [{ reason: 'cancelled', range: datedEvent?.range ?? null }];
  if (!datedEvent) return [{ reason: 'invalid_date', range: null }];
  const { period, range } = datedEvent;
  const reason = isReversed(period) ? 'end_before_start' : validateNightCount(range);
  if (reason) return [{ reason, range }];

  const uid = readUid(event);
  if (options.groups.isSuperseded(uid, event)) return [{ reason: 'duplicate_in_file', range }];
  // iCloud leaves a stray RRULE on overrides, so RECURRENCE-ID takes precedence.
  if (readText(event, 'RECURRENCE-ID')) return [resolveOverride(datedEvent, uid, options)];
  if (isRecurring(event)) return resolveSeries(datedEvent, uid, options);
  const isUidReused = options.groups.listMasters(uid).length > 1;
  if (isUidReused) return [resolveOccurrence(uid, getStartOfDay(period.start.wallMs), range)];
  return [{ reason: null, range, importUid: uid }];
}

/** Outlook omits from an override whatever is unchanged, which shows in a missing SUMMARY. */
export function resolveDetails(event: Component, options: ResolveOptions): EventDetails {
  const details = readEventDetails(event);
  if (event.has('SUMMARY') || !readText(event, 'RECURRENCE-ID')) return details;
  const series = options.groups.findSeries(readUid(event), options.resolveZone);
  return series ? inheritDetails(details, series.details) : details;
}

function resolveSeries(
  series: DatedEvent,
  uid: string | null,
  options: ResolveOptions,
): ResolvedEvent[] {
  const { range } = series;
  if (range.startDate >= options.windowEndDate) {
    return [{ reason: 'outside_booking_window', range }];
  }
  const overrides = options.groups.listOverrides(uid);
  const pairCount = options.groups.listMasters(uid).length * overrides.length;
  if (pairCount > MAX_SERIES_OVERRIDE_PAIRS) return [{ reason: 'invalid_recurrence', range }];

  const occurrences = expandSeries(series, { ...options, overrides });
  if (typeof occurrences === 'string') return [{ reason: occurrences, range }];
  return occurrences.map((occurrence) =>
    resolveOccurrence(uid, occurrence.originalDay, occurrence.range),
  );
}

function resolveOverride(
  override: DatedEvent,
  uid: string | null,
  options: ResolveOptions,
): ResolvedEvent {
  const series = options.groups.findSeries(uid, options.resolveZone);
  const originalDay = readOverriddenDay(override.event, series ?? override);
  if (originalDay === null) return { reason: 'invalid_date', range: override.range };
  return resolveOccurrence(uid, originalDay, override.range);
}

function resolveOccurrence(
  uid: string | null,
  originalDay: number,
  range: DateRange,
): ResolvedEvent {
  const reason = validateNightCount(range);
  if (reason) return { reason, range };
  return { reason, range, importUid: uid && `${uid}/${formatWallDate(originalDay)}` };
}

function validateNightCount(range: DateRange): ImportReason | null {
  const nightCount = countNights(range);
  if (nightCount < 0) return 'end_before_start';
  if (nightCount === 0) return 'no_night';
  return nightCount > LIMITS.stayNightCount ? 'too_many_nights' : null;
}
