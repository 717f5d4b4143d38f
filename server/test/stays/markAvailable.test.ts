import { describe, expect, it } from 'vitest';
import { BOOKING, getJulyRange, setUpCalendar } from './setUpCalendar.js';

describe('POST /stays/mark-available', () => {
  it.each([
    ['deletes a block that equals the range', getJulyRange(5, 10), []],
    ['deletes a block inside the range', getJulyRange(1, 20), []],
    ['trims the start of a block', getJulyRange(3, 7), [getJulyRange(7, 10)]],
    ['trims the end of a block', getJulyRange(8, 12), [getJulyRange(5, 8)]],
    ['splits a block', getJulyRange(6, 8), [getJulyRange(5, 6), getJulyRange(8, 10)]],
    [
      'leaves an adjacent block unchanged',
      getJulyRange(10, 12),
      [{ ...getJulyRange(5, 10), version: 1 }],
    ],
  ])('%s', async (_description, range, expectedStays) => {
    const { seedStay, markAvailable, fetchStays } = await setUpCalendar();
    seedStay(getJulyRange(5, 10));

    await markAvailable(range).expect(200);

    expect(await fetchStays()).toMatchObject(expectedStays);
  });

  it('keeps id and importUid on the first part of a split only', async () => {
    const { seedStay, markAvailable, fetchStays } = await setUpCalendar();
    const block = seedStay({ ...getJulyRange(1, 10), source: 'import', importUid: 'event-1' });

    await markAvailable(getJulyRange(4, 6));

    expect(await fetchStays()).toMatchObject([
      { id: block.id, importUid: 'event-1', version: 2 },
      { importUid: null, version: 1 },
    ]);
  });

  it('keeps title and note on both parts of a split', async () => {
    const { seedStay, markAvailable, fetchStays } = await setUpCalendar();
    const text = { title: 'Roof repair', note: 'Keep the driveway clear.' };
    seedStay({ ...getJulyRange(1, 10), ...text });

    await markAvailable(getJulyRange(4, 6));

    expect(await fetchStays()).toMatchObject([text, text]);
  });

  it('returns the bookings in the range unchanged while it frees the blocks around them', async () => {
    const { seedStay, markAvailable, fetchStays } = await setUpCalendar();
    seedStay(getJulyRange(1, 5));
    const booking = seedStay({ ...BOOKING, ...getJulyRange(5, 8) });
    seedStay(getJulyRange(8, 12));

    expect((await markAvailable(getJulyRange(1, 12))).body).toEqual({ bookedStays: [booking] });
    expect(await fetchStays()).toEqual([booking]);
  });

  it('rejects a range without a night', async () => {
    const { markAvailable } = await setUpCalendar();

    expect((await markAvailable(getJulyRange(5, 5))).body.code).toBe('invalid_date_range');
  });
});
