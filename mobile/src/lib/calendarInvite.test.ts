import ICAL from 'ical.js';
import { getInviteFileName, serializeInvite } from './calendarInvite';

function createInvite(summary = 'Berry weekend') {
  return serializeInvite({
    stay: { id: 'stay-1', version: 3, startDate: '2027-07-16', endDate: '2027-07-20' },
    summary,
    location: 'Fjellvegen 12, Geilo',
    createdAt: new Date('2027-07-03T16:20:05.123Z'),
  });
}

function parseSummary(invite: string) {
  return ICAL.Component.fromString(invite)
    .getFirstSubcomponent('vevent')
    ?.getFirstPropertyValue('summary');
}

describe('serializeInvite', () => {
  test('publishes one all-day event with an exclusive end', () => {
    expect(createInvite().split('\r\n')).toEqual([
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Kabino//Calendar//EN',
      'METHOD:PUBLISH',
      'BEGIN:VEVENT',
      'UID:stay-1@app',
      'SEQUENCE:3',
      'DTSTAMP:20270703T162005Z',
      'DTSTART;VALUE=DATE:20270716',
      'DTEND;VALUE=DATE:20270720',
      'SUMMARY:Berry weekend',
      'LOCATION:Fjellvegen 12\\, Geilo',
      'END:VEVENT',
      'END:VCALENDAR',
      '',
    ]);
  });

  test('escapes the separators in text', () => {
    expect(createInvite('a,b;c\\d')).toContain('SUMMARY:a\\,b\\;c\\\\d\r\n');
  });

  test('replaces control characters with a space', () => {
    expect(parseSummary(createInvite('Ski\r\ntrip\u0007today'))).toBe('Ski trip today');
  });

  test.each(['a', 'ø', '€', '🏠'])(
    'folds a long run of %s at 75 bytes without loss',
    (character) => {
      const summary = character.repeat(200);
      const invite = Buffer.from(createInvite(summary)).toString();
      const byteCounts = invite.split('\r\n').map((line) => Buffer.byteLength(line));
      expect(Math.max(...byteCounts)).toBeLessThanOrEqual(75);
      expect(parseSummary(invite)).toBe(summary);
    },
  );
});

describe('getInviteFileName', () => {
  test.each([
    ['Hytta på Sjøen', 'Hytta-på-Sjøen-2027-07-16.ics'],
    ['../Lake/house: "No. 1"?', 'Lake-house-No-1-2027-07-16.ics'],
    ['🏠', '2027-07-16.ics'],
  ])('keeps only the letters and digits of %s', (propertyName, expectedName) => {
    expect(getInviteFileName(propertyName, '2027-07-16')).toBe(expectedName);
  });

  test('stays within 255 bytes', () => {
    expect(Buffer.byteLength(getInviteFileName('𠮷'.repeat(80), '2027-07-16'))).toBeLessThan(256);
  });
});
