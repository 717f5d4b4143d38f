import { describe, expect, it } from 'vitest';
import {
  buildAllDayEvent,
  buildCalendar,
  buildComponent,
  buildEvent,
  parseOutcomes,
  parseTestCalendar,
} from '../support/calendarFiles.js';

const easterEvent = buildAllDayEvent('2027-03-25', '2027-03-29', 'SUMMARY:Påske');
const easterFile = buildCalendar(easterEvent);

describe('decoding', () => {
  it.each([
    ['LF line ends', easterFile.replaceAll('\r\n', '\n')],
    ['CR line ends', easterFile.replaceAll('\r\n', '\r')],
    ['blank lines', easterFile.replaceAll('\r\n', '\r\n\r\n')],
    ['trailing spaces', easterFile.replaceAll('\r\n', '  \r\n')],
    ['a tab fold inside a date', easterFile.replace('20270329', '202703\r\n\t29')],
    ['a fold after a blank line', easterFile.replace('DTEND', 'DTEND\r\n\r\n ')],
    ['indented event delimiters', easterFile.replace(/(BEGIN|END):VEVENT/g, '  $&')],
    ['lower-case names', easterFile.replace(/[A-Z]{3,}/g, (name) => name.toLowerCase())],
    ['text around the calendar', `Exported today\r\n${easterFile}X-COMMENT:cached`],
    ['a byte order mark on a second calendar', `${buildCalendar()}\uFEFF${easterFile}`],
  ])('reads a file with %s', async (_description, file) => {
    expect(await parseTestCalendar(file)).toMatchObject([
      {
        reason: null,
        range: { startDate: '2027-03-25', endDate: '2027-03-29' },
        details: { title: 'Påske' },
      },
    ]);
  });

  it.each([
    ['a Latin-1 file', Buffer.from(easterFile, 'latin1'), 'import_not_utf8'],
    ['an empty file', '', 'import_not_calendar'],
    ['an event without a calendar', easterEvent, 'import_not_calendar'],
    ['a truncated file', easterFile.slice(0, -20), 'import_incomplete'],
    ['a truncated second calendar', easterFile + easterFile.slice(0, -20), 'import_incomplete'],
  ])('rejects %s', async (_description, file, code) => {
    await expect(parseTestCalendar(file)).rejects.toMatchObject({ code });
  });
});

describe('splitting into events', () => {
  it('reads both events when the first has no END line', async () => {
    const outcomes = await parseOutcomes(
      easterEvent.replace('END:VEVENT', ''),
      buildAllDayEvent('2027-05-01', '2027-05-03'),
    );
    expect(outcomes).toEqual(['2027-03-25/2027-03-29', '2027-05-01/2027-05-03']);
  });

  it('lists an event with a malformed BEGIN line as invalid', async () => {
    expect(await parseOutcomes(easterEvent.replace('BEGIN', 'BEGN'))).toEqual(['invalid_date']);
  });

  it('lists an event whose lines are all indented as invalid', async () => {
    expect(await parseOutcomes(easterEvent.replace(/^(?=.)/gm, '  '))).toEqual(['invalid_date']);
  });

  it('reads a delimiter in a folded title as text', async () => {
    const titleStart = 'a'.repeat(67);
    const file = easterFile.replace('Påske', `${titleStart}\r\n BEGIN:VEVENT`);
    expect(await parseTestCalendar(file)).toMatchObject([
      { details: { title: `${titleStart}BEGIN:VEVENT` } },
    ]);
  });

  it('reads the properties that follow a VALARM', async () => {
    const alarm = buildComponent('VALARM', ['TRIGGER:-P1D']);
    const event = buildEvent('DTSTART:20270501', alarm, 'DTEND:20270504');
    expect(await parseOutcomes(event)).toEqual(['2027-05-01/2027-05-04']);
  });

  it('ignores the DURATION of a VALARM', async () => {
    const event = buildEvent('DTSTART:20270501', buildComponent('VALARM', ['DURATION:P5D']));
    expect(await parseOutcomes(event)).toEqual(['2027-05-01/2027-05-02']);
  });

  it('does not read an unfolded description line as a component', async () => {
    const event = buildEvent(
      'DTSTART:20270501',
      'DESCRIPTION:Plan',
      'Begin: Friday',
      'DTEND:20270504',
    );
    expect(await parseOutcomes(event)).toEqual(['2027-05-01/2027-05-04']);
  });

  it('ignores components that are not events', async () => {
    expect(await parseOutcomes(buildComponent('VTODO', ['DTSTART:20270501']))).toEqual([]);
  });

  it('lists the events of a METHOD:CANCEL calendar as cancelled', async () => {
    expect(await parseOutcomes('METHOD:CANCEL', easterEvent)).toEqual(['cancelled']);
  });

  it('keeps the highest SEQUENCE of a repeated UID', async () => {
    const outcomes = await parseOutcomes(
      buildAllDayEvent('2027-05-01', '2027-05-03', 'UID:a'),
      buildAllDayEvent('2027-05-08', '2027-05-10', 'UID:a', 'SEQUENCE:1'),
    );
    expect(outcomes).toEqual(['duplicate_in_file', '2027-05-08/2027-05-10']);
  });
});
