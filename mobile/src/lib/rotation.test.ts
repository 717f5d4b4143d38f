import type { RotationWeek, Stay } from '../api/generated';
import { isAlreadyBooked, rankMembers, selectParticipants, type RotationMember } from './rotation';

const ingrid = { userId: 'ingrid', displayName: 'Ingrid', role: 'owner' } as RotationMember;
const ole = { userId: 'ole', displayName: 'Ole', role: 'viewer' } as RotationMember;

describe('rankMembers', () => {
  test.each([
    ['inside the period', '2027-01-01', '2027-01-08', 7],
    ['across its start', '2026-07-05', '2026-07-10', 3],
    ['in progress', '2027-07-05', '2027-07-12', 2],
    ['before it', '2026-07-01', '2026-07-07', 0],
    ['in the future', '2027-08-01', '2027-08-08', 0],
  ])('counts the past twelve months of a stay %s', (_, startDate, endDate, expectedCount) => {
    const stay = { guestUserId: 'ingrid', startDate, endDate } as Stay;
    expect(rankMembers([ingrid], [stay], '2027-07-07')[0]?.recentNightCount).toBe(expectedCount);
  });

  test('puts the member with the fewest nights first', () => {
    const stay = { guestUserId: 'ingrid', startDate: '2027-01-01', endDate: '2027-01-02' } as Stay;
    const members = rankMembers([ingrid, ole], [stay], '2027-07-07');
    expect(members.map((member) => member.userId)).toEqual(['ole', 'ingrid']);
  });
});

describe('selectParticipants', () => {
  test('defaults to the owners', () => {
    expect(selectParticipants([ingrid, ole], null)).toEqual([ingrid]);
  });

  test('drops a user who is no longer a member', () => {
    expect(selectParticipants([ingrid, ole], ['ole', 'removed', 'ingrid'])).toEqual([ole, ingrid]);
  });
});

describe('isAlreadyBooked', () => {
  const range = { startDate: '2027-07-03', endDate: '2027-07-10' };
  const expectedWeeks = [{ ...range, userId: 'ingrid' } as RotationWeek];

  test.each([
    [true, 'the same guest has the same nights', { ...range, guestName: 'Ingrid' }],
    [false, 'another guest has the nights', { ...range, guestName: 'Ole' }],
    [
      false,
      'the guest has only some nights',
      { ...range, endDate: '2027-07-05', guestName: 'Ingrid' },
    ],
    [false, 'the week is still available', null],
  ])('is %s when %s', (expected, _, conflictingStay) => {
    const currentWeeks = [{ ...range, conflictingStay } as RotationWeek];
    expect(isAlreadyBooked(expectedWeeks, currentWeeks, [ingrid, ole])).toBe(expected);
  });
});
