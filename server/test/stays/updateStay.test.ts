import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.js';
import { BOOKING, getJulyRange, RANGE_BEYOND_WINDOW, setUpCalendar } from './setUpCalendar.js';

const RANGE_IN_PROGRESS = { startDate: '2027-06-28', endDate: '2027-07-05' };
const PAST_RANGE = { startDate: '2027-05-01', endDate: '2027-05-08' };

describe('PUT /stays/:id', () => {
  it('saves the changes, increments version and sets updatedAt', async () => {
    const { server, seedStay, putStay, fetchStays } = await setUpCalendar();
    const stay = seedStay({ source: 'import', importUid: 'event-1' });
    const changes = { ...getJulyRange(11, 16), title: 'Painting' };
    server.clock.set('2027-07-02T08:00:00Z');

    await putStay(stay, changes).expect(200);

    expect(await fetchStays()).toEqual([
      { ...stay, ...changes, version: 2, updatedAt: '2027-07-02T08:00:00.000Z' },
    ]);
  });

  it('clears an omitted or blank optional field', async () => {
    const { seedStay, putStay } = await setUpCalendar();
    const stay = seedStay({ title: 'Painting', note: 'South wall' });

    expect((await putStay(stay, { title: undefined, note: ' ' })).body).toMatchObject({
      title: null,
      note: null,
    });
  });

  it('returns 409 with the current stay when version is stale', async () => {
    const { seedStay, putStay, fetchStays } = await setUpCalendar();
    const stay = seedStay();
    const { body: currentStay } = await putStay(stay, { title: 'First edit' });

    const response = await putStay(stay, { title: 'Second edit' });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', details: { currentStay } },
    });
    expect(await fetchStays()).toEqual([currentStay]);
  });

  it('rejects an extension into the next stay', async () => {
    const { seedStay, putStay } = await setUpCalendar();
    const stay = seedStay(getJulyRange(10, 14));
    const conflictingStay = seedStay(getJulyRange(14, 16));

    const { body } = await putStay(stay, getJulyRange(10, 15));

    expect(body).toMatchObject({ code: 'stay_overlap', details: { conflictingStay } });
  });

  it('returns 404 for a deleted stay', async () => {
    const { seedStay, putStay, deleteStay } = await setUpCalendar();
    const stay = seedStay();
    await deleteStay(stay);

    expect((await putStay(stay)).status).toBe(404);
  });

  it.each([
    ['extending a stay in progress', RANGE_IN_PROGRESS, { endDate: '2027-07-08' }],
    ['shortening a stay in progress', RANGE_IN_PROGRESS, { endDate: '2027-07-01' }],
    ['correcting the note of a past stay', PAST_RANGE, { note: 'Corrected' }],
    ['renaming a stay beyond the window', RANGE_BEYOND_WINDOW, { title: 'Renamed' }],
  ])('allows %s', async (_description, range, changes) => {
    const { seedStay, putStay } = await setUpCalendar('maintainer');

    expect(await putStay(seedStay({ ...BOOKING, ...range }), changes)).toMatchObject({
      status: 200,
      body: changes,
    });
  });

  it.each([
    ['the start into the past', { startDate: '2027-06-30' }, 'outside_booking_window'],
    ['the end beyond the window', { endDate: '2028-07-02' }, 'outside_booking_window'],
    ['the end onto the start', { endDate: '2027-07-10' }, 'invalid_date_range'],
    ['the end more than 731 nights ahead', { endDate: '2030-01-01' }, 'stay_too_long'],
  ])('rejects moving %s', async (_description, changes, expectedCode) => {
    const { seedStay, putStay } = await setUpCalendar('maintainer');

    expect((await putStay(seedStay(), changes)).body.code).toBe(expectedCode);
  });
});

describe('changing the kind or guest of a stay', () => {
  it('turns a block into a booking for a member', async () => {
    const { caller, seedStay, putStay } = await setUpCalendar();

    const { body } = await putStay(seedStay(), { kind: 'booked', guestEmail: caller.email });

    expect(body).toMatchObject({ kind: 'booked', guestUserId: caller.id });
  });

  it('requires a guest to turn a block into a booking', async () => {
    const { seedStay, putStay } = await setUpCalendar();

    expect((await putStay(seedStay(), { kind: 'booked' })).body.code).toBe('guest_email_required');
  });

  it('does not turn a block beyond the window into a booking', async () => {
    const { seedStay, putStay } = await setUpCalendar('owner');

    expect((await putStay(seedStay(RANGE_BEYOND_WINDOW), BOOKING)).body.code).toBe(
      'outside_booking_window',
    );
  });

  it.each([{ kind: 'blocked' }, { guestEmail: 'other@example.com' }])(
    'unlinks the previous guest on %j',
    async (changes) => {
      const { caller, seedStay, putStay } = await setUpCalendar();
      const stay = seedStay({ kind: 'booked', guestEmail: caller.email, guestUserId: caller.id });

      expect((await putStay(stay, changes)).body).toMatchObject({
        guestUserId: null,
        guestName: null,
      });
    },
  );

  it('does not remove the guest of a booking', async () => {
    const { seedStay, putStay } = await setUpCalendar();

    expect((await putStay(seedStay(BOOKING), { guestEmail: null })).body.code).toBe(
      'guest_email_required',
    );
  });

  it('keeps the link to a guest who is no longer a member', async () => {
    const { server, seedStay, putStay } = await setUpCalendar();
    const guest = createTestUser(server);
    const stay = seedStay({ kind: 'booked', guestEmail: guest.email, guestUserId: guest.id });

    expect((await putStay(stay, { note: 'Corrected' })).body.guestUserId).toBe(guest.id);
  });

  it('needs no guest for the booking of a deleted account', async () => {
    const { seedStay, putStay } = await setUpCalendar();
    const stay = seedStay({ kind: 'booked', guestEmail: null });

    expect((await putStay(stay, { note: 'Corrected' })).status).toBe(200);
  });
});

describe('DELETE /stays/:id', () => {
  it('deletes only that stay', async () => {
    const { seedStay, deleteStay, fetchStays } = await setUpCalendar();
    const otherStay = seedStay(getJulyRange(1, 3));

    await deleteStay(seedStay()).expect(204);

    expect(await fetchStays()).toEqual([otherStay]);
  });

  it('returns 409 and keeps the stay when version is stale', async () => {
    const { seedStay, putStay, deleteStay, fetchStays } = await setUpCalendar();
    const stay = seedStay();
    const { body: currentStay } = await putStay(stay, { title: 'Edited' });

    expect(await deleteStay(stay)).toMatchObject({
      status: 409,
      body: { details: { currentStay } },
    });
    expect(await fetchStays()).toEqual([currentStay]);
  });
});
