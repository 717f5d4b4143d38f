import { millisecondsInDay } from 'date-fns/constants';
import { RRuleTemporal } from 'rrule-temporal';
import { formatUtcDateTime } from './calendarTime.js';
import type { RecurrenceRule } from './recurrenceRule.js';

interface ExpansionBounds {
  startMs: number;
  /** Inclusive. */
  endMs: number;
  maxCount: number;
}

/** The periods or candidate dates that one rule may evaluate: 27 years of a daily rule. */
const MAX_RULE_STEPS = 10_000;

/** Expands recurrence rules in wall-clock time, within a step budget that they all share. */
export class RuleExpander {
  private remainingSteps: number;

  constructor(stepBudget: number) {
    this.remainingSteps = stepBudget;
  }

  /** Returns the start times, beginning with `startMs`, or null if the rule is too expensive. */
  expand(rule: RecurrenceRule, { startMs, endMs, maxCount }: ExpansionBounds): number[] | null {
    if (endMs <= startMs) return [startMs];
    if (this.remainingSteps <= 0) return null;

    const count = Math.min(rule.count ?? maxCount, maxCount);
    const startTimes = evaluateRule(`${rule.pattern};COUNT=${count}`, startMs, endMs);
    // The library does not report its steps, so each day that it scanned counts as one.
    const scannedDayCount = ((startTimes?.[count - 1] ?? endMs) - startMs) / millisecondsInDay;
    this.remainingSteps -= Math.min(scannedDayCount, MAX_RULE_STEPS);
    return startTimes;
  }
}

function evaluateRule(rule: string, startMs: number, endMs: number): number[] | null {
  const start = new Date(startMs);
  try {
    return new RRuleTemporal({
      rruleString: `DTSTART:${formatUtcDateTime(start)}\nRRULE:${rule}`,
      includeDtstart: true,
      maxIterations: MAX_RULE_STEPS,
      maxCandidateEvaluations: MAX_RULE_STEPS,
    })
      .between(start, new Date(endMs), true)
      .map((occurrence) => occurrence.epochMilliseconds);
  } catch {
    return null;
  }
}
