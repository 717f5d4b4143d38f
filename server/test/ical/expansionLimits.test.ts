import { describe, expect, it } from 'vitest';
import { buildEvent, parseOutcomes } from '../support/calendarFiles.js';

const UNSATISFIABLE_RULE = 'RRULE:FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30';

function buildDailySeries(count: number, ...lines: string[]) {
  return buildEvent('DTSTART:20200101', `RRULE:FREQ=DAILY;COUNT=${count}`, ...lines);
}

describe('limits of recurrence expansion', () => {
  it('expands a series of 2,000 occurrences', async () => {
    expect(await parseOutcomes(buildDailySeries(2000))).toHaveLength(2000);
  });

  it('lists a series of 2,001 occurrences as one invalid event', async () => {
    expect(await parseOutcomes(buildDailySeries(2001))).toEqual(['too_many_occurrences']);
  });

  it('does not count excluded occurrences', async () => {
    expect(await parseOutcomes(buildDailySeries(2001, 'EXDATE:20200105'))).toHaveLength(2000);
  });

  it('reserves capacity for the events after a series', async () => {
    const outcomes = await parseOutcomes(buildDailySeries(2000), buildEvent('DTSTART:20270501'));
    expect(outcomes).toEqual(['too_many_occurrences', '2027-05-01/2027-05-02']);
  });

  it('lists a daily series from 1601 as one invalid event', async () => {
    const series = buildEvent('DTSTART:16010101', 'RRULE:FREQ=DAILY');
    expect(await parseOutcomes(series)).toEqual(['too_many_occurrences']);
  });

  it('yields only DTSTART for an unsatisfiable rule', async () => {
    const series = buildEvent('DTSTART:20270501', UNSATISFIABLE_RULE);
    expect(await parseOutcomes(series)).toEqual(['2027-05-01/2027-05-02']);
  });

  it('expands the next series after a rule that exceeds its step limit', async () => {
    const series = buildEvent('DTSTART:16010101', UNSATISFIABLE_RULE);
    expect(await parseOutcomes(series, buildDailySeries(1))).toEqual([
      'invalid_recurrence',
      '2020-01-01/2020-01-02',
    ]);
  });

  it('lists the remaining series as invalid once the step budget of the file is exhausted', async () => {
    const series = buildEvent('DTSTART:19900101', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30');
    const outcomes = await parseOutcomes(...Array<string>(2000).fill(series));
    expect(outcomes.slice(100)).toEqual(Array(1900).fill('invalid_recurrence'));
  });

  it('lists 100 series that share a UID and 100 overrides as invalid', async () => {
    const dates = Array.from({ length: 100 }, (_, index) => `${1900 + index}0701`);
    const series = dates.map((date) =>
      buildEvent('UID:a', `DTSTART:${date}`, 'RRULE:FREQ=DAILY;COUNT=2'),
    );
    const overrides = dates.map((date) =>
      buildEvent('UID:a', `DTSTART:${date}`, `RECURRENCE-ID:${date}`),
    );
    const outcomes = await parseOutcomes(...series, ...overrides);
    expect(outcomes.slice(0, 100)).toEqual(Array(100).fill('invalid_recurrence'));
  });

  it('rejects a series with more than 2,000 EXDATE values', async () => {
    const series = buildDailySeries(3, ...Array<string>(2001).fill('EXDATE:20200102'));
    expect(await parseOutcomes(series)).toEqual(['invalid_recurrence']);
  });
});
