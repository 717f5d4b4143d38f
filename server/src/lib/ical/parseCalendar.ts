import { setImmediate } from 'node:timers/promises';
import { LIMITS } from '../../limits.js';
import { decodeCalendar } from './decodeCalendar.js';
import type { EventDetails } from './eventDetails.js';
import { EventGroups } from './EventGroups.js';
import { resolveDetails, resolveEvent, type ResolvedEvent } from './resolveEvent.js';
import { RuleExpander } from './RuleExpander.js';
import { splitCalendar } from './splitCalendar.js';
import { createTimeZoneResolver } from './timeZones.js';

export type CalendarEvent = ResolvedEvent & { details: EventDetails };

interface ParseOptions {
  /** The IANA zone of the property. */
  timezone: string;
  /** Recurring events expand up to this date. */
  windowEndDate: string;
}

/** Enough for 2,000 yearly occurrences, or for 100 rules of the greatest allowed cost. */
const RECURRENCE_STEP_BUDGET = 1_000_000;
const TIME_SLICE_MS = 20;

/** Returns every event and occurrence of an iCalendar file, in file order. */
export async function parseCalendar(
  file: Buffer,
  { timezone, windowEndDate }: ParseOptions,
): Promise<CalendarEvent[]> {
  const { events, observancesByTzid } = splitCalendar(decodeCalendar(file));
  const resolveZone = createTimeZoneResolver(timezone, observancesByTzid);
  const expander = new RuleExpander(RECURRENCE_STEP_BUDGET);
  const groups = new EventGroups();
  await runInTimeSlices(events, (event) => {
    groups.add(event);
  });

  const calendarEvents: CalendarEvent[] = [];
  await runInTimeSlices(events, (event, index) => {
    const laterEventCount = events.length - index - 1;
    const maxCount = LIMITS.importEventCount - calendarEvents.length - laterEventCount;
    const options = { groups, resolveZone, expander, windowEndDate, maxCount };
    const details = resolveDetails(event, options);
    for (const resolved of resolveEvent(event, options)) {
      calendarEvents.push({ details, ...resolved });
    }
  });
  return calendarEvents;
}

/** Yields to the event loop between items, so that a slow parse does not block other requests. */
async function runInTimeSlices<Item>(
  items: Item[],
  processItem: (item: Item, index: number) => void,
): Promise<void> {
  let sliceStart = performance.now();
  for (const [index, item] of items.entries()) {
    processItem(item, index);
    if (performance.now() - sliceStart > TIME_SLICE_MS) {
      await setImmediate();
      sliceStart = performance.now();
    }
  }
}
