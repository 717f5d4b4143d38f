import { describe, expect, it } from 'vitest';
import { addDaysToDate } from '../../src/lib/dateRange.js';
import { listStays } from '../../src/services/stayQueries.js';
import { setUpCalendar } from '../stays/setUpCalendar.js';
import { buildCalendar, buildEvent } from '../support/calendarFiles.js';
import { setUpProperty } from '../support/factories.js';
import { commitCalendar, uploadCalendar } from '../support/imports.js';

const TWO_MEGABYTES = 2 * 1024 * 1024;

function buildFileWithEventCount(eventCount: number) {
  const dates = Array.from({ length: eventCount }, (_, index) =>
    addDaysToDate('2020-01-01', index),
  );
  return buildCalendar(...dates.map((date) => buildEvent(`DTSTART:${date.replaceAll('-', '')}`)));
}

function buildFileWithSize(byteCount: number) {
  const file = buildCalendar(buildEvent('DTSTART:20270801', 'DESCRIPTION:'));
  return file.replace('DESCRIPTION:', `DESCRIPTION:${'a'.repeat(byteCount - file.length)}`);
}

describe('import limits', () => {
  it('imports 2,000 events', async () => {
    const { server, owner, property } = await setUpProperty();

    await commitCalendar(owner, property, buildFileWithEventCount(2000));

    expect(listStays(server.db, property.id)).toHaveLength(2000);
  });

  it('rejects 2,001 events', async () => {
    const { server, owner, property } = await setUpProperty();

    const response = await uploadCalendar('commit', owner, property, buildFileWithEventCount(2001));

    expect(response.body).toMatchObject({
      code: 'import_too_many_events',
      details: { limit: 2000 },
    });
    expect(listStays(server.db, property.id)).toEqual([]);
  });

  it('imports a file of exactly 2 MB', async () => {
    const { owner, property } = await setUpProperty();

    const { events } = await commitCalendar(owner, property, buildFileWithSize(TWO_MEGABYTES));

    expect(events).toMatchObject([{ status: 'new', noteTruncated: true }]);
  });

  it('rejects a file one byte over 2 MB', async () => {
    const { owner, property } = await setUpProperty();
    const file = buildFileWithSize(TWO_MEGABYTES + 1);

    const response = await uploadCalendar('commit', owner, property, file).expect(413);

    expect(response.body).toMatchObject({
      code: 'import_file_too_large',
      details: { limit: TWO_MEGABYTES },
    });
  });

  it('rejects a file that would take the property to 20,001 stays', async () => {
    const { server, caller: owner, property, seedPastStays } = await setUpCalendar();
    seedPastStays(19_999);
    const file = buildCalendar(buildEvent('DTSTART:20270801'), buildEvent('DTSTART:20270802'));

    const response = await uploadCalendar('commit', owner, property, file);

    expect(response.body).toMatchObject({ code: 'stay_limit_reached', details: { limit: 20_000 } });
    expect(listStays(server.db, property.id)).toHaveLength(19_999);
  });
});
