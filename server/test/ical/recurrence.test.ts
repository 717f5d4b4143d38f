import { describe, expect, it } from 'vitest';
import { buildAllDayEvent, buildEvent, parseOutcomes } from '../support/calendarFiles.js';

const FIRST_RANGE = '2027-02-05/2027-02-07';
const SECOND_RANGE = '2027-02-12/2027-02-14';
const THIRD_RANGE = '2027-02-19/2027-02-21';
const WEEKLY_RULE = 'RRULE:FREQ=WEEKLY;COUNT=3';

function buildAllDaySeries(...lines: string[]) {
  return buildAllDayEvent('2027-02-05', '2027-02-07', 'UID:ski', ...lines);
}

/** Starts on Thursday evening in New York, which is Friday in Oslo. */
function buildTimedSeries(...lines: string[]) {
  return buildEvent(
    'UID:ski',
    'DTSTART;TZID=America/New_York:20270204T200000',
    'DURATION:P2D',
    ...lines,
  );
}

function buildOverride(...lines: string[]) {
  return buildAllDayEvent('2027-03-01', '2027-03-04', 'UID:ski', ...lines);
}

describe('RRULE', () => {
  it.each([
    'FREQ=WEEKLY;COUNT=2;',
    'freq=weekly;count=2',
    'FREQ=MONTHLY;BYDAY=1FR, 2FR;COUNT=2',
    'RSCALE=GREGORIAN;FREQ=DAILY;INTERVAL=7;COUNT=2',
  ])('expands %s', async (rule) => {
    expect(await parseOutcomes(buildAllDaySeries(`RRULE:${rule}`))).toEqual([
      FIRST_RANGE,
      SECOND_RANGE,
    ]);
  });

  it.each([
    '20270212',
    '20270212T000000Z',
    '20270211T230000Z',
    '20270218T225959Z',
    '20270218T235959Z',
    '20270219T045959Z',
  ])('ends an all-day series at UNTIL=%s', async (until) => {
    const series = buildAllDaySeries(`RRULE:FREQ=WEEKLY;UNTIL=${until}`);
    expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, SECOND_RANGE]);
  });

  it.each(['20270211', '20270211T200000', '20270212T010000Z', '20270219T005959Z'])(
    'ends a timed series at UNTIL=%s',
    async (until) => {
      const series = buildTimedSeries(`RRULE:FREQ=WEEKLY;BYDAY=TH;UNTIL=${until}`);
      expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, SECOND_RANGE]);
    },
  );

  it('stops an unbounded series at the end of the booking window', async () => {
    const outcomes = await parseOutcomes(buildAllDaySeries('RRULE:FREQ=WEEKLY'));
    expect(outcomes.at(-1)).toBe('2027-12-31/2028-01-02');
  });

  it('lists a series that starts after the booking window as one event', async () => {
    const series = buildEvent('DTSTART:20280601', 'RRULE:FREQ=YEARLY');
    expect(await parseOutcomes(series)).toEqual(['outside_booking_window']);
  });

  it('counts DTSTART as the first occurrence even if the rule does not match it', async () => {
    const series = buildAllDaySeries('RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=2');
    expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, '2027-02-08/2027-02-10']);
  });

  it('skips months without the day of the month', async () => {
    const series = buildEvent('DTSTART:20270131', 'RRULE:FREQ=MONTHLY;COUNT=2');
    expect(await parseOutcomes(series)).toEqual(['2027-01-31/2027-02-01', '2027-03-31/2027-04-01']);
  });

  it('keeps the night count across a daylight saving transition', async () => {
    const series = buildEvent(
      'DTSTART;TZID=Europe/Berlin:20271023T000000',
      'DTEND;TZID=Europe/Berlin:20271025T000000',
      'RRULE:FREQ=WEEKLY;COUNT=2',
    );
    expect(await parseOutcomes(series)).toEqual(['2027-10-23/2027-10-25', '2027-10-30/2027-11-01']);
  });

  it.each([
    ['RRULE:', FIRST_RANGE],
    ['RRULE:FREQ=HOURLY;COUNT=2', 'recurrence_too_frequent'],
    ['RRULE:FREQ=DAILY;BYHOUR=8,20', 'recurrence_too_frequent'],
    ['RRULE:FREQ=WEEKLY;UNTIL=20270101', 'no_occurrences'],
    ['RRULE:COUNT=2', 'invalid_recurrence'],
    ['RRULE:FREQ=FORTNIGHTLY', 'invalid_recurrence'],
    ['RRULE:FREQ=WEEKLY;INTERVAL=0', 'invalid_recurrence'],
    ['RRULE:FREQ=WEEKLY;CONT=2', 'invalid_recurrence'],
    ['RRULE:FREQ=WEEKLY;UNTIL=20270230', 'invalid_recurrence'],
    ['RRULE:FREQ=YEARLY;BYMONTH=13', 'invalid_recurrence'],
    ['RRULE:RSCALE=CHINESE;FREQ=YEARLY', 'invalid_recurrence'],
  ])('reads %s as %s', async (line, expected) => {
    expect(await parseOutcomes(buildAllDaySeries(line))).toEqual([expected]);
  });

  it.each(['EXRULE:FREQ=MONTHLY', 'RRULE:FREQ=MONTHLY', 'EXDATE:soon', 'RDATE:20270230'])(
    'rejects a series that also has %s',
    async (line) => {
      expect(await parseOutcomes(buildAllDaySeries(WEEKLY_RULE, line))).toEqual([
        'invalid_recurrence',
      ]);
    },
  );
});

describe('EXDATE', () => {
  it.each([
    'EXDATE:20270212',
    'EXDATE;VALUE=DATE:20270101,20270212',
    'EXDATE;TZID=Asia/Tokyo:20270212T000000',
    'EXDATE:20270211T230000Z',
  ])('removes an all-day occurrence with %s', async (line) => {
    expect(await parseOutcomes(buildAllDaySeries(WEEKLY_RULE, line))).toEqual([
      FIRST_RANGE,
      THIRD_RANGE,
    ]);
  });

  it.each([
    'EXDATE;TZID=America/New_York:20270211T200000',
    'EXDATE:20270212T010000Z',
    'EXDATE:20270211T000000',
    'EXDATE;VALUE=DATE:20270211',
  ])('removes a timed occurrence with %s', async (line) => {
    expect(await parseOutcomes(buildTimedSeries(WEEKLY_RULE, line))).toEqual([
      FIRST_RANGE,
      THIRD_RANGE,
    ]);
  });

  it('ignores an empty list', async () => {
    const series = buildAllDaySeries(WEEKLY_RULE, 'EXDATE;VALUE=DATE:');
    expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, SECOND_RANGE, THIRD_RANGE]);
  });

  it('lists a series whose occurrences are all excluded', async () => {
    const series = buildAllDaySeries(WEEKLY_RULE, 'EXDATE:20270205,20270212', 'EXDATE:20270219');
    expect(await parseOutcomes(series)).toEqual(['no_occurrences']);
  });
});

describe('RDATE', () => {
  it('adds occurrences in date order, each once', async () => {
    const series = buildAllDaySeries('RDATE;VALUE=DATE:20270219,20270205,20270212');
    expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, SECOND_RANGE, THIRD_RANGE]);
  });

  it.each(['20270212T010000Z', '20270211'])('adds %s to a timed series', async (value) => {
    expect(await parseOutcomes(buildTimedSeries(`RDATE:${value}`))).toEqual([
      FIRST_RANGE,
      SECOND_RANGE,
    ]);
  });

  it.each(['20270305T100000Z', 'P4D'])(
    'gives a period that ends with %s its own length',
    async (end) => {
      const series = buildAllDaySeries(`RDATE;VALUE=PERIOD:20270301T150000Z/${end}`);
      expect(await parseOutcomes(series)).toEqual([FIRST_RANGE, '2027-03-01/2027-03-05']);
    },
  );
});

describe('RECURRENCE-ID', () => {
  const MOVED_RANGE = '2027-03-01/2027-03-04';

  it('replaces an occurrence with an override that precedes the series', async () => {
    const override = buildOverride('RECURRENCE-ID:20270212T010000Z');
    expect(await parseOutcomes(override, buildTimedSeries(WEEKLY_RULE))).toEqual([
      MOVED_RANGE,
      FIRST_RANGE,
      THIRD_RANGE,
    ]);
  });

  it('removes an occurrence whose override is cancelled', async () => {
    const override = buildOverride('RECURRENCE-ID:20270212', 'STATUS:CANCELLED');
    expect(await parseOutcomes(buildAllDaySeries(WEEKLY_RULE), override)).toEqual([
      FIRST_RANGE,
      THIRD_RANGE,
      'cancelled',
    ]);
  });

  it('does not expand the RRULE of an override', async () => {
    expect(await parseOutcomes(buildOverride('RECURRENCE-ID:20270212', WEEKLY_RULE))).toEqual([
      MOVED_RANGE,
    ]);
  });

  it('keeps an override of a series that has no night', async () => {
    const series = buildEvent('UID:ski', 'DTSTART:20270205T100000', 'DURATION:PT1H', WEEKLY_RULE);
    const override = buildOverride('RECURRENCE-ID:20270212T100000');
    expect(await parseOutcomes(series, override)).toEqual(['no_night', MOVED_RANGE]);
  });

  it('rejects a series that an override changes from one occurrence onwards', async () => {
    const override = buildOverride('RECURRENCE-ID;RANGE=THISANDFUTURE:20270212');
    expect(await parseOutcomes(buildAllDaySeries(WEEKLY_RULE), override)).toEqual([
      'invalid_recurrence',
      MOVED_RANGE,
    ]);
  });
});
