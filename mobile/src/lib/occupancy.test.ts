import type { Member, Stay } from '../api/generated';
import { countOccupantNights, getNightsPerPerson, getYearOccupancy } from './occupancy';

const owner = { userId: 'owner', role: 'owner' } as Member;
const viewer = { userId: 'viewer', role: 'viewer' } as Member;
const members = [owner, viewer];

function createBooking(guestUserId: string | null, startDate: string, endDate: string) {
  return { kind: 'booked', guestUserId, startDate, endDate } as Stay;
}

function getTotals(...stays: Stay[]) {
  return getNightsPerPerson(getYearOccupancy(2027, stays, members), members);
}

describe('getYearOccupancy', () => {
  test('positions the nights, but not the departure day, in weeks that start on Monday', () => {
    const stay = createBooking('owner', '2027-01-03', '2027-01-05');
    const [january] = getYearOccupancy(2027, [stay], members);
    expect(january?.cellsByOccupant.get(owner)).toEqual([
      { row: 0, column: 6 },
      { row: 1, column: 0 },
    ]);
  });

  test('has 366 nights in a leap year', () => {
    expect(countOccupantNights(getYearOccupancy(2028, [], members), 'available')).toBe(366);
  });

  test.each([
    [2026, 2],
    [2027, 3],
  ])('gives %i its own nights of a stay across New Year', (year, expectedCount) => {
    const stay = createBooking('owner', '2026-12-30', '2027-01-04');
    expect(countOccupantNights(getYearOccupancy(year, [stay], members), owner)).toBe(expectedCount);
  });
});

describe('getNightsPerPerson', () => {
  test('sorts members by descending night count, before the guests', () => {
    const totals = getTotals(
      createBooking('owner', '2027-02-01', '2027-02-02'),
      createBooking('viewer', '2027-03-27', '2027-04-02'),
      createBooking(null, '2027-05-01', '2027-05-21'),
    );
    expect(totals).toEqual([
      { occupant: viewer, nightCount: 6 },
      { occupant: owner, nightCount: 1 },
      { occupant: 'guests', nightCount: 20 },
    ]);
  });

  test('counts a former member as a guest', () => {
    const totals = getTotals(createBooking('removed', '2027-02-01', '2027-02-03'));
    expect(totals).toContainEqual({ occupant: 'guests', nightCount: 2 });
  });

  test('lists only the owners when every stay is a block', () => {
    const block: Stay = { ...createBooking(null, '2027-02-01', '2027-02-03'), kind: 'blocked' };
    expect(getTotals(block)).toEqual([{ occupant: owner, nightCount: 0 }]);
  });
});
