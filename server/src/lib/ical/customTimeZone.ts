import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { parseWallTime, type TimeZone } from './calendarTime.js';
import { readText, readValueList, type Component } from './contentLines.js';
import { parseRecurrenceRule } from './recurrenceRule.js';
import type { RuleExpander } from './RuleExpander.js';

interface Transition {
  epochMs: number;
  offsetMs: number;
}

/** Outlook starts its rules in 1601; only this range of years is expanded. */
const FIRST_YEAR = 1970;
const LAST_YEAR = 2100;
const MAX_OBSERVANCES = 500;
const MAX_TRANSITIONS = 1000;

/** Builds a zone from STANDARD and DAYLIGHT components. Returns null if any is unusable. */
export function createCustomTimeZone(
  observances: Component[],
  expander: RuleExpander,
): TimeZone | null {
  if (observances.length > MAX_OBSERVANCES) return null;
  const transitions: Transition[] = [];
  for (const observance of observances) {
    const addedTransitions = readTransitions(observance, expander);
    if (!addedTransitions) return null;
    if (transitions.length + addedTransitions.length > MAX_TRANSITIONS) return null;
    transitions.push(...addedTransitions);
  }
  const [earliest] = transitions.sort((a, b) => a.epochMs - b.epochMs);
  if (!earliest) return null;
  return (epochMs) =>
    (transitions.findLast((transition) => transition.epochMs <= epochMs) ?? earliest).offsetMs;
}

function readTransitions(observance: Component, expander: RuleExpander): Transition[] | null {
  const previousOffsetMs = parseUtcOffset(readText(observance, 'TZOFFSETFROM'));
  const offsetMs = parseUtcOffset(readText(observance, 'TZOFFSETTO'));
  const ruleOnsets = readRuleOnsets(observance, expander);
  const listedOnsets = readValueList(observance, 'RDATE', ({ value }) => parseWallTime(value));
  if (previousOffsetMs === null || offsetMs === null || !ruleOnsets || !listedOnsets) return null;
  return [...ruleOnsets, ...listedOnsets].map((wallMs) => ({
    epochMs: wallMs - previousOffsetMs,
    offsetMs,
  }));
}

function readRuleOnsets(observance: Component, expander: RuleExpander): number[] | null {
  const startMs = parseWallTime(readText(observance, 'DTSTART'));
  if (startMs === null) return null;
  if (!observance.has('RRULE')) return [startMs];

  const rule = parseRecurrenceRule(readText(observance, 'RRULE'));
  if (rule?.frequency !== 'YEARLY') return null;
  const start = new Date(startMs);
  start.setUTCFullYear(Math.max(start.getUTCFullYear(), FIRST_YEAR));
  return expander.expand(rule, {
    startMs: start.getTime(),
    endMs: parseWallTime(rule.until ?? '') ?? Date.UTC(LAST_YEAR, 11, 31),
    maxCount: MAX_TRANSITIONS,
  });
}

function parseUtcOffset(value: string): number | null {
  const match = /^([+-])(\d\d)(\d\d)/.exec(value);
  if (!match) return null;
  const [, sign, hours, minutes] = match;
  const offsetMs = Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  return sign === '-' ? -offsetMs : offsetMs;
}
