import { describe, expect, it } from 'vitest';
import { buildComponent, buildEvent, parseOutcomes } from '../support/calendarFiles.js';

describe('start and end', () => {
  it.each([
    ['DTSTART:2027-05-01', 'DTEND:2027-05-03', '2027-05-01/2027-05-03'],
    ['DTSTART;VALUE=DATE:20270501T000000', 'DTEND:20270503T000000', '2027-05-01/2027-05-03'],
    ['DTSTART:20270501', 'DTEND:20270503T110000', '2027-05-01/2027-05-03'],
    ['DTSTART:20270501T150000', 'SUMMARY:No end', '2027-05-01/2027-05-02'],
    ['DTSTART:20270501T150000', 'DURATION:P1DT20H', '2027-05-01/2027-05-03'],
    ['DTSTART:20270501', 'DURATION:PT1W', '2027-05-01/2027-05-08'],
    ['DTSTART:20270501', 'DURATION:P0D', '2027-05-01/2027-05-02'],
    ['DTSTART:20271030', 'DURATION:PT48H', '2027-10-30/2027-11-01'],
    ['DTSTART:20271030T000000', 'DURATION:P2D', '2027-10-30/2027-11-01'],
    ['DTSTART:20270327T230000', 'DURATION:PT24H', '2027-03-27/2027-03-29'],
    ['DTSTART:20240229', 'DURATION:P731D', '2024-02-29/2026-03-01'],
    ['DTSTART:20240229', 'DURATION:P732D', 'too_many_nights'],
    ['DTSTART:20270501T150000', 'DTEND:20270501T150000', 'no_night'],
    ['DTSTART:20270501T150000', 'DTEND:20270501T110000', 'end_before_start'],
    ['DTSTART:20270501', 'DURATION:-P1D', 'end_before_start'],
    ['DTSTART:20270229', 'DTEND:20270305', 'invalid_date'],
    ['DTSTART:20270401', 'DTEND:20270431', 'invalid_date'],
    ['DTSTART:20271301', 'DURATION:P1D', 'invalid_date'],
    ['DTSTART:20270501T250000', 'DURATION:P1D', 'invalid_date'],
    ['DTSTART:00010101', 'DURATION:P1D', 'invalid_date'],
    ['DTSTART:20270501', 'DTEND 20270505', 'invalid_date'],
    ['DTSTART:20270501', 'DTSTART:20270601', 'invalid_date'],
    ['DTSTART:20270501', 'DURATION:P1M', 'invalid_date'],
    ['DTSTART:20270501', 'DURATION:P99999999999999W', 'invalid_date'],
  ])('reads %s with %s as %s', async (start, end, expected) => {
    expect(await parseOutcomes(buildEvent(start, end))).toEqual([expected]);
  });

  it('prefers DTEND to DURATION', async () => {
    const event = buildEvent('DTSTART:20270501', 'DURATION:P9D', 'DTEND:20270503');
    expect(await parseOutcomes(event)).toEqual(['2027-05-01/2027-05-03']);
  });
});

function buildEveningEvent(tzid: string) {
  return buildEvent(`DTSTART;TZID=${tzid}:20270710T200000`, `DTEND;TZID=${tzid}:20270713T090000`);
}

describe('time zones', () => {
  it.each(['America/New_York', 'america/new_york', 'US/Eastern', '"Eastern Standard Time"'])(
    'converts from %s to the zone of the property',
    async (tzid) => {
      expect(await parseOutcomes(buildEveningEvent(tzid))).toEqual(['2027-07-11/2027-07-13']);
    },
  );

  it.each(['Customized Time Zone', 'constructor'])(
    'keeps the dates of the unknown zone %s',
    async (tzid) => {
      expect(await parseOutcomes(buildEveningEvent(tzid))).toEqual(['2027-07-10/2027-07-13']);
    },
  );

  it('uses the offset that applies on the date', async () => {
    const event = buildEvent('DTSTART:20270326T223000Z', 'DTEND:20270329T223000Z');
    expect(await parseOutcomes(event)).toEqual(['2027-03-26/2027-03-30']);
  });

  it('converts a start and an end in different zones', async () => {
    const event = buildEvent(
      'DTSTART;TZID=Asia/Tokyo:20270710T050000',
      'DTEND;TZID=America/New_York:20270712T200000',
    );
    expect(await parseOutcomes(event)).toEqual(['2027-07-09/2027-07-13']);
  });

  it('ignores the TZID of an all-day value', async () => {
    const event = buildEvent('DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270710');
    expect(await parseOutcomes(event)).toEqual(['2027-07-10/2027-07-11']);
  });

  it('keeps the dates of an Outlook all-day event from another zone', async () => {
    const event = buildEvent(
      'DTSTART;TZID=FLE Standard Time:20270710T000000',
      'DTEND;TZID=FLE Standard Time:20270712T000000',
      'X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    );
    expect(await parseOutcomes(event)).toEqual(['2027-07-10/2027-07-12']);
  });
});

function buildCustomZone(daylightRule = 'FREQ=YEARLY;BYDAY=2SU;BYMONTH=3') {
  return buildComponent('VTIMEZONE', [
    'TZID:Custom',
    buildComponent('STANDARD', [
      'DTSTART:16010101T020000',
      'TZOFFSETFROM:-0400',
      'TZOFFSETTO:-0500',
      'RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11',
    ]),
    buildComponent('DAYLIGHT', [
      'DTSTART:00010101T020000',
      'TZOFFSETFROM:-0500',
      'TZOFFSETTO:-0400',
      `RRULE:${daylightRule}`,
    ]),
  ]);
}

describe('a zone that only its VTIMEZONE defines', () => {
  it.each([
    ['standard', '20270307T183000', '2027-03-08/2027-03-09'],
    ['daylight saving', '20270321T183000', '2027-03-21/2027-03-22'],
  ])('applies the %s offset', async (_description, start, expected) => {
    const event = buildEvent(`DTSTART;TZID=Custom:${start}`);
    expect(await parseOutcomes(event, buildCustomZone())).toEqual([expected]);
  });

  it.each(['(UTC-05:00) Eastern Time (US & Canada)', 'tzone://Microsoft/Custom'])(
    'converts from the unquoted name %s',
    async (tzid) => {
      const zone = buildCustomZone().replace('TZID:Custom', `TZID:${tzid}`);
      expect(await parseOutcomes(zone, buildEveningEvent(tzid))).toEqual(['2027-07-11/2027-07-13']);
    },
  );

  it('stays on standard time if the daylight rule is unsatisfiable', async () => {
    const zone = buildCustomZone('FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30');
    const event = buildEvent('DTSTART;TZID=Custom:20270321T183000');
    expect(await parseOutcomes(zone, event)).toEqual(['2027-03-22/2027-03-23']);
  });

  it('counts as unknown if a rule is not yearly', async () => {
    const outcomes = await parseOutcomes(
      buildCustomZone('FREQ=SECONDLY'),
      buildEveningEvent('Custom'),
    );
    expect(outcomes).toEqual(['2027-07-10/2027-07-13']);
  });
});
