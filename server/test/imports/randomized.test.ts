import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/lib/dateRange.js';
import { LIMITS } from '../../src/limits.js';
import { listStays } from '../../src/services/stayQueries.js';
import expectations from '../fixtures/ics/expected.json' with { type: 'json' };
import { readCalendarFixture } from '../support/calendarFiles.js';
import {
  createTestProperty,
  createTestStay,
  createTestUser,
  setUpProperty,
} from '../support/factories.js';
import { requestFeed } from '../support/feed.js';
import { commitCalendar, uploadCalendar } from '../support/imports.js';
import { startTestServer } from '../support/testServer.js';

const SEED = 5545;

const titleCharacterArbitrary = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((text) => !/\p{Cc}/u.test(text)),
  fc.constantFrom(...Array.from('\\;,:"^ nNå\u00a0\u2028\ufeff')),
);

// The API trims a title before it saves it.
const titleArbitrary = fc
  .string({ unit: titleCharacterArbitrary, maxLength: LIMITS.stayTitleLength, size: 'max' })
  .map((text) => text.trim())
  .filter((text) => text !== '');

const titledStaysArbitrary = fc
  .array(fc.record({ title: titleArbitrary, nightCount: fc.integer({ min: 1, max: 90 }) }))
  .map((stays) =>
    stays.map((stay, index) => {
      const startDate = addDaysToDate('2026-12-01', index * 90);
      return { title: stay.title, startDate, endDate: addDaysToDate(startDate, stay.nightCount) };
    }),
  );

const mutationArbitrary = fc.record({
  offset: fc.nat(),
  removedByteCount: fc.oneof(fc.nat(1), fc.nat(40)),
  insertion: fc.oneof(
    fc.uint8Array({ maxLength: 1 }),
    fc.nat(9).map(String),
    fc.constantFrom(';', ':', '"', '=', ',', '/', 'T', 'Z', '-', '\r\n', '\r\n ', '9999', '0000'),
    fc
      .constantFrom(
        'BEGIN:VEVENT',
        'END:VEVENT',
        'BEGIN:VALARM',
        'RRULE:FREQ=DAILY',
        'RRULE:FREQ=MONTHLY;BYMONTHDAY=31;BYMONTH=2',
        'DURATION:P999999999W',
        'RDATE:20270101/P',
        'EXDATE:00000101T000000Z',
        'RECURRENCE-ID;TZID=Asia/Tokyo:99991231T235959',
      )
      .map((line) => `\r\n${line}\r\n`),
  ),
});

const mutatedFileArbitrary = fc
  .tuple(
    fc.constantFrom(...Object.keys(expectations.files)),
    fc.array(mutationArbitrary, { minLength: 1, maxLength: 5 }),
  )
  .map(([fileName, mutations]) => {
    let file = readCalendarFixture(fileName);
    for (const { offset, removedByteCount, insertion } of mutations) {
      const index = offset % file.length;
      file = Buffer.concat([
        file.subarray(0, index),
        Buffer.from(insertion),
        file.subarray(index + removedByteCount),
      ]);
    }
    return file;
  });

describe('import of generated files', () => {
  it('restores the dates and titles of any feed in an empty property', async () => {
    const server = await startTestServer();

    const roundTrip = fc.asyncProperty(titledStaysArbitrary, async (stays) => {
      const owner = createTestUser(server);
      const source = createTestProperty(server, owner);
      const target = createTestProperty(server, owner);
      for (const stay of stays) createTestStay(server, source, stay);

      const feed = await requestFeed(server, source);
      await commitCalendar(owner, target, feed.text);

      expect(listStays(server.db, target.id)).toMatchObject(stays);
    });
    await fc.assert(roundTrip, { seed: SEED, numRuns: 100 });
  });

  it('returns 200 or 422 for any mutated file', async () => {
    const { owner, property } = await setUpProperty();

    const noServerError = fc.asyncProperty(mutatedFileArbitrary, async (file) => {
      const response = await uploadCalendar('commit', owner, property, file);

      expect(response.status).toBeOneOf([200, 422]);
    });
    await fc.assert(noServerError, { seed: SEED, numRuns: 500 });
  });
});
