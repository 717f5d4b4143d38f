import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listStays } from '../../src/services/stayQueries.js';
import { createTestStay, createTestUser } from '../support/factories.js';
import { previewWeeks, setUpRotation } from '../support/rotations.js';

describe('POST /rotations/preview', () => {
  it('assigns consecutive weeks to the members in turn', async () => {
    const { owner, coOwner, request } = await setUpRotation();

    expect(await previewWeeks(owner, request)).toMatchObject([
      { startDate: '2027-07-03', endDate: '2027-07-10', userId: owner.id },
      { startDate: '2027-07-10', endDate: '2027-07-17', userId: coOwner.id },
      { startDate: '2027-07-17', endDate: '2027-07-24', userId: owner.id },
    ]);
  });

  it('saves nothing', async () => {
    const { server, owner, property, request } = await setUpRotation();

    await previewWeeks(owner, request);

    expect(listStays(server.db, property.id)).toEqual([]);
  });

  it.each([
    ['Monday', '2027-07-05', 27],
    ['Thursday', '2027-07-08', 27],
    ['Friday', '2027-07-09', 28],
    ['Saturday', '2028-01-01', 1],
  ])(
    'numbers a week from %s %s as %i, where most of its nights are',
    async (_weekday, startDate, isoWeek) => {
      const { owner, request } = await setUpRotation({ startDate, weekCount: 1 });

      expect(await previewWeeks(owner, request)).toMatchObject([{ isoWeek }]);
    },
  );

  it('skips an occupied week without advancing the turn', async () => {
    const { server, owner, coOwner, property, request } = await setUpRotation();
    const { id } = createTestStay(server, property);

    expect(await previewWeeks(owner, request)).toMatchObject([
      { userId: owner.id },
      { userId: null, skipReason: 'stay_overlap', conflictingStay: { id } },
      { userId: coOwner.id },
    ]);
  });

  it.each([
    ['starts before today', '2027-06-24', ['outside_booking_window', null]],
    ['ends after the booking window', '2028-06-24', [null, 'outside_booking_window']],
  ])('skips a week that %s', async (_description, startDate, expectedReasons) => {
    const { owner, request } = await setUpRotation({ startDate, weekCount: 2 });

    const weeks = await previewWeeks(owner, request);

    expect(weeks.map(({ skipReason }) => skipReason)).toEqual(expectedReasons);
  });

  it('names a user who is not a member', async () => {
    const { server, owner, request } = await setUpRotation();
    const userId = createTestUser(server).id;

    const response = await owner.api
      .post('/rotations/preview')
      .send({ ...request, userIds: [owner.id, userId] })
      .expect(422);

    expect(response.body).toMatchObject({ code: 'rotation_non_member', details: { userId } });
  });

  it.each([
    ['no members', 'userIds', []],
    ['a repeated member', 'userIds', Array(2).fill(randomUUID())],
    ['0 weeks', 'weekCount', 0],
    ['53 weeks', 'weekCount', 53],
    ['a start in the year 9999', 'startDate', '9999-12-31'],
  ])('rejects %s and names %s', async (_description, path, value) => {
    const { owner, request } = await setUpRotation({ [path]: value });

    const response = await owner.api.post('/rotations/preview').send(request).expect(400);

    expect(response.body).toMatchObject({
      code: 'validation_failed',
      details: { issues: [{ path }] },
    });
  });
});
