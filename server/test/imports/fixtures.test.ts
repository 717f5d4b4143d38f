import { describe, expect, it } from 'vitest';
import { listStays } from '../../src/services/stayQueries.js';
import expectations from '../fixtures/ics/expected.json' with { type: 'json' };
import { readCalendarFixture } from '../support/calendarFiles.js';
import { setUpProperty } from '../support/factories.js';
import { commitCalendar } from '../support/imports.js';

describe.each(Object.entries(expectations.files))('importing %s', (fileName, expected) => {
  const { stays, invalidCount } = expected;
  const file = readCalendarFixture(fileName);

  it('saves the expected stays', async () => {
    const { server, owner, property } = await setUpProperty();

    const result = await commitCalendar(owner, property, file);

    expect(result).toMatchObject({ newCount: stays.length, skippedCount: 0, invalidCount });
    expect(listStays(server.db, property.id)).toMatchObject(stays);
  });

  it('skips them in a second import', async () => {
    const { owner, property } = await setUpProperty();
    await commitCalendar(owner, property, file);

    const result = await commitCalendar(owner, property, file);

    expect(result).toMatchObject({ newCount: 0, skippedCount: stays.length, invalidCount });
  });
});
