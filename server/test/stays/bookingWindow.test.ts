import { describe, expect, it } from 'vitest';
import { BOOKING, getJulyRange, RANGE_BEYOND_WINDOW, setUpCalendar } from './setUpCalendar.js';

describe('the booking window', () => {
  it('includes today', async () => {
    const { postStay } = await setUpCalendar();

    expect((await postStay({ ...BOOKING, ...getJulyRange(1, 2) })).status).toBe(201);
  });

  it.each(['booked', 'blocked'])('excludes a %s stay that starts yesterday', async (kind) => {
    const { postStay } = await setUpCalendar();

    expect(await postStay({ ...BOOKING, kind, startDate: '2027-06-30' })).toMatchObject({
      status: 422,
      body: { code: 'outside_booking_window', details: { reason: 'past' } },
    });
  });

  it("advances at midnight in the property's time zone", async () => {
    const { server, postStay } = await setUpCalendar();

    server.clock.set('2027-07-01T22:00:00Z');

    expect((await postStay(getJulyRange(1, 2))).body.details.reason).toBe('past');
  });

  it('includes a departure on its last day', async () => {
    const { postStay } = await setUpCalendar();

    const response = await postStay({ ...BOOKING, startDate: '2028-06-28', endDate: '2028-07-01' });

    expect(response.status).toBe(201);
  });

  it('excludes a departure one day later', async () => {
    const { postStay } = await setUpCalendar();

    const response = await postStay({ ...BOOKING, startDate: '2028-06-28', endDate: '2028-07-02' });

    expect(response.body).toMatchObject({
      code: 'outside_booking_window',
      details: { reason: 'beyond_window', bookingWindowEndDate: '2028-07-01' },
    });
  });

  it('follows bookingWindowMonths', async () => {
    const { caller, property, postStay } = await setUpCalendar();
    await caller.api.patch(`/properties/${property.id}/settings`).send({ bookingWindowMonths: 3 });

    const response = await postStay({ ...BOOKING, startDate: '2027-11-01', endDate: '2027-11-03' });

    expect(response.body.code).toBe('outside_booking_window');
  });

  it.each([
    ['owner', 'blocked', 201],
    ['owner', 'booked', 422],
    ['maintainer', 'blocked', 422],
    ['maintainer', 'booked', 422],
  ] as const)("for the %s's %s stay beyond it returns %i", async (role, kind, expectedStatus) => {
    const { postStay } = await setUpCalendar(role);

    expect((await postStay({ ...BOOKING, kind, ...RANGE_BEYOND_WINDOW })).status).toBe(
      expectedStatus,
    );
  });
});
