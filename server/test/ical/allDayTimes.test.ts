import { describe, expect, it } from 'vitest';
import { buildAllDayEvent, buildEvent, parseOutcomesInZone } from '../support/calendarFiles.js';

const FIRST_RANGE = '2027-02-05/2027-02-07';
const SECOND_RANGE = '2027-02-12/2027-02-14';
const THIRD_RANGE = '2027-02-19/2027-02-21';
const WEEKLY_RULE = 'RRULE:FREQ=WEEKLY;COUNT=3';
const ALL_DAY_FLAG = 'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE';

function buildOutlookSeries(...lines: string[]) {
  return buildEvent(
    'DTSTART;TZID=W. Europe Standard Time:20270205T000000',
    'DTEND;TZID=W. Europe Standard Time:20270207T000000',
    ALL_DAY_FLAG,
    ...lines,
  );
}

function buildAllDaySeries(...lines: string[]) {
  return buildAllDayEvent('2027-02-05', '2027-02-07', ...lines);
}

describe('an Outlook all-day event from a zone east of the property', () => {
  it('keeps its dates when its midnights are in UTC', async () => {
    const event = buildEvent('DTSTART:20270204T230000Z', 'DTEND:20270206T230000Z', ALL_DAY_FLAG);
    expect(await parseOutcomesInZone('Europe/Lisbon', event)).toEqual([FIRST_RANGE]);
  });

  it('keeps the occurrence that starts at a UTC UNTIL', async () => {
    const series = buildOutlookSeries('RRULE:FREQ=WEEKLY;UNTIL=20270218T230000Z;BYDAY=FR');
    expect(await parseOutcomesInZone('Europe/Lisbon', series)).toEqual([
      FIRST_RANGE,
      SECOND_RANGE,
      THIRD_RANGE,
    ]);
  });

  it('removes the occurrence that starts at a UTC EXDATE', async () => {
    const series = buildOutlookSeries(WEEKLY_RULE, 'EXDATE:20270211T230000Z');
    expect(await parseOutcomesInZone('Europe/Lisbon', series)).toEqual([FIRST_RANGE, THIRD_RANGE]);
  });
});

describe('an all-day series at a property 13 hours ahead of UTC', () => {
  it('keeps the occurrence on the day that a UTC UNTIL ends', async () => {
    const series = buildAllDaySeries('RRULE:FREQ=WEEKLY;UNTIL=20270212T105959Z');
    expect(await parseOutcomesInZone('Pacific/Auckland', series)).toEqual([
      FIRST_RANGE,
      SECOND_RANGE,
    ]);
  });

  it('removes the occurrence that starts at a UTC EXDATE', async () => {
    const series = buildAllDaySeries(WEEKLY_RULE, 'EXDATE:20270211T110000Z');
    expect(await parseOutcomesInZone('Pacific/Auckland', series)).toEqual([
      FIRST_RANGE,
      THIRD_RANGE,
    ]);
  });
});
