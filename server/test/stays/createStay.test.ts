import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestProperty, createTestStay, createTestUser } from '../support/factories.js';
import { BOOKING, getJulyRange, setUpCalendar } from './setUpCalendar.js';

describe('POST /stays', () => {
  it('saves a block with a title and a note', async () => {
    const { postStay, fetchStays, property, caller } = await setUpCalendar();
    const fields = { id: randomUUID(), title: 'Roof repair', note: 'Keep the driveway clear.' };

    await postStay(fields).expect(201);

    expect(await fetchStays()).toEqual([
      {
        ...fields,
        propertyId: property.id,
        kind: 'blocked',
        startDate: '2027-07-10',
        endDate: '2027-07-14',
        guestEmail: null,
        guestUserId: null,
        guestName: null,
        source: 'app',
        importUid: null,
        createdBy: caller.id,
        createdByName: 'Maja Lund',
        updatedAt: '2027-07-01T10:00:00.000Z',
        version: 1,
      },
    ]);
  });

  it.each([
    ['no night', getJulyRange(10, 10), 'invalid_date_range'],
    ['an end before the start', getJulyRange(8, 5), 'invalid_date_range'],
    ['an impossible date', { endDate: '2028-02-30' }, 'validation_failed'],
    ['a date with a time', { endDate: '2027-07-14T00:00:00Z' }, 'validation_failed'],
    ['a booking without a guest', { kind: 'booked' }, 'guest_email_required'],
    ['a malformed guest address', { ...BOOKING, guestEmail: 'ole' }, 'validation_failed'],
  ])('rejects %s and saves nothing', async (_description, fields, expectedCode) => {
    const { postStay, fetchStays } = await setUpCalendar();

    expect((await postStay(fields)).body.code).toBe(expectedCode);
    expect(await fetchStays()).toEqual([]);
  });
});

describe('the guest of a new stay', () => {
  it('is linked to the member with that address, in any case', async () => {
    const { postStay, caller } = await setUpCalendar();

    const { body } = await postStay({ kind: 'booked', guestEmail: 'Maja@Example.com' });

    expect(body).toMatchObject({
      guestEmail: 'maja@example.com',
      guestUserId: caller.id,
      guestName: 'Maja Lund',
    });
  });

  it('is not linked to the account of a non-member', async () => {
    const { server, postStay } = await setUpCalendar();
    createTestProperty(server, createTestUser(server, { email: BOOKING.guestEmail }));

    expect((await postStay(BOOKING)).body).toMatchObject({ guestUserId: null, guestName: null });
  });

  it('is not stored for a block', async () => {
    const { postStay, caller } = await setUpCalendar();

    const { body } = await postStay({ kind: 'blocked', guestEmail: caller.email });

    expect(body).toMatchObject({ guestEmail: null, guestUserId: null });
  });
});

describe('with a stay from the 5th to the 8th', () => {
  it.each([
    [7, 9],
    [3, 6],
    [5, 8],
    [6, 7],
    [3, 10],
  ])('rejects [%i, %i) and names that stay', async (startDay, endDay) => {
    const { seedStay, postStay, fetchStays } = await setUpCalendar();
    const conflictingStay = seedStay({ ...BOOKING, ...getJulyRange(5, 8) });

    const response = await postStay(getJulyRange(startDay, endDay));

    expect(response).toMatchObject({
      status: 422,
      body: { code: 'stay_overlap', details: { conflictingStay } },
    });
    expect(await fetchStays()).toEqual([conflictingStay]);
  });

  it.each([
    [3, 5],
    [8, 9],
  ])('accepts the adjacent range [%i, %i)', async (startDay, endDay) => {
    const { seedStay, postStay } = await setUpCalendar();
    seedStay(getJulyRange(5, 8));

    expect((await postStay(getJulyRange(startDay, endDay))).status).toBe(201);
  });

  it('accepts the same nights on another property', async () => {
    const { server, caller, postStay } = await setUpCalendar();
    createTestStay(server, createTestProperty(server, caller), getJulyRange(5, 8));

    expect((await postStay(getJulyRange(5, 8))).status).toBe(201);
  });
});

describe('100 concurrent requests for the same nights', () => {
  it('save exactly one stay', async () => {
    const { postStay, fetchStays } = await setUpCalendar();

    const responses = await Promise.all(Array.from({ length: 100 }, () => postStay(BOOKING)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(99).fill(422)]);
    expect(await fetchStays()).toHaveLength(1);
  });
});
