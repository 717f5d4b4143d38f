import { describe, expect, it } from 'vitest';
import { buildCalendar, buildEvent, parseTestCalendar } from '../support/calendarFiles.js';

async function parseDetails(...lines: string[]) {
  const [event] = await parseTestCalendar(buildCalendar(buildEvent('DTSTART:20270501', ...lines)));
  return event?.details;
}

describe('title and note', () => {
  it.each([
    ['escapes', String.raw`SUMMARY:Ole\, Kari\; C:\\new`, String.raw`Ole, Kari; C:\new`],
    ['a line break', String.raw`SUMMARY:Ole\nKari\n`, 'Ole Kari'],
    ['a colon in a parameter', 'SUMMARY;ALTREP="cid:a;b";LANGUAGE=nb:Ole', 'Ole'],
    ['an unknown VALUE type', String.raw`SUMMARY;VALUE="x^n":Ole\, Kari`, 'Ole, Kari'],
    ['100,000 parameters', `SUMMARY${';A=b'.repeat(100_000)}:Ole`, 'Ole'],
    ['only spaces', 'SUMMARY:  ', null],
  ])('reads a SUMMARY with %s', async (_description, line, title) => {
    expect(await parseDetails(line)).toMatchObject({ title });
  });

  it('keeps line breaks in a note and removes other control characters', async () => {
    expect(await parseDetails('DESCRIPTION:One\\NT\u0000wo')).toMatchObject({ note: 'One\nTwo' });
  });

  it.each([
    [200, false],
    [201, true],
  ])('limits a title of %i characters to 200', async (length, titleTruncated) => {
    const details = await parseDetails(`SUMMARY:${'a'.repeat(length)}`);
    expect(details).toMatchObject({ title: 'a'.repeat(200), titleTruncated });
  });

  it.each([
    [2000, false],
    [2001, true],
  ])('limits a note of %i characters to 2,000', async (length, noteTruncated) => {
    const details = await parseDetails(`DESCRIPTION:${'a'.repeat(length)}`);
    expect(details).toMatchObject({ note: 'a'.repeat(2000), noteTruncated });
  });

  it('counts a surrogate pair as one character', async () => {
    const details = await parseDetails(`SUMMARY:${'a'.repeat(199)}🏔🏔`);
    expect(details).toMatchObject({ title: `${'a'.repeat(199)}🏔`, titleTruncated: true });
  });
});

describe('UID', () => {
  it('is hashed if it exceeds 500 characters', async () => {
    const file = buildCalendar(buildEvent('DTSTART:20270501', `UID:${'u'.repeat(501)}`));
    expect(await parseTestCalendar(file)).toMatchObject([
      { importUid: expect.stringMatching(/^[\da-f]{64}$/) },
    ]);
  });
});

describe('attendees', () => {
  it('skips attendees without a valid address', async () => {
    const details = await parseDetails(
      'ATTENDEE;CN=Ole:invalid:nomail',
      'ATTENDEE;CN="Unclosed:mailto:ole@example.com',
      'ATTENDEE;CN="Dahl; Kari":mailto:kari@example.com',
    );
    expect(details?.attendeeEmails).toEqual(['kari@example.com']);
  });
});

async function parseOverrideDetails(...lines: string[]) {
  const override = buildEvent('UID:a', 'RECURRENCE-ID:20270508', 'DTSTART:20270509', ...lines);
  const series = buildEvent(
    'UID:a',
    'DTSTART:20270501',
    'RRULE:FREQ=WEEKLY;COUNT=2',
    'SUMMARY:Ski',
    'DESCRIPTION:Bring wax',
    'ATTENDEE:mailto:ole@example.com',
  );
  const [event] = await parseTestCalendar(buildCalendar(override, series));
  return event?.details;
}

describe('a moved occurrence', () => {
  it('takes the details of its series if it has no SUMMARY', async () => {
    expect(await parseOverrideDetails()).toMatchObject({
      title: 'Ski',
      note: 'Bring wax',
      attendeeEmails: ['ole@example.com'],
    });
  });

  it('keeps its own note if it has no SUMMARY', async () => {
    expect(await parseOverrideDetails('DESCRIPTION:A day late')).toMatchObject({
      note: 'A day late',
    });
  });

  it('takes nothing from its series if it has a SUMMARY', async () => {
    expect(await parseOverrideDetails('SUMMARY:Roof')).toMatchObject({
      title: 'Roof',
      note: null,
      attendeeEmails: [],
    });
  });
});
