import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import type { Member, RotationWeek, Stay } from '../api/generated';
import { areOverlapping, countNights, formatIsoDate, type DateRange } from './dates';

export interface RotationMember extends Member {
  /** The member's booked nights in the twelve months before today. */
  recentNightCount: number;
}

/** Sorts `members` by ascending `recentNightCount`. */
export function rankMembers(members: Member[], stays: Stay[], today: string): RotationMember[] {
  const period = { startDate: formatIsoDate(subYears(parseISO(today), 1)), endDate: today };
  return members
    .map((member) => ({
      ...member,
      recentNightCount: stays
        .filter((stay) => stay.guestUserId === member.userId)
        .reduce((sum, stay) => sum + countSharedNights(stay, period), 0),
    }))
    .sort((first, second) => first.recentNightCount - second.recentNightCount);
}

function countSharedNights(first: DateRange, second: DateRange): number {
  if (!areOverlapping(first, second)) return 0;
  return countNights({
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  });
}

/** The members in `userIds`, in that order and without any who left. Null selects the owners. */
export function selectParticipants(
  members: RotationMember[],
  userIds: string[] | null,
): RotationMember[] {
  if (!userIds) return members.filter((member) => member.role === 'owner');
  return userIds.flatMap((userId) => members.filter((member) => member.userId === userId));
}

export function getAssignedWeeks(weeks: RotationWeek[]): RotationWeek[] {
  return weeks.filter((week) => week.userId !== null);
}

/** Whether `currentWeeks` shows each assigned week of `expectedWeeks` as booked for its member. */
export function isAlreadyBooked(
  expectedWeeks: RotationWeek[],
  currentWeeks: RotationWeek[],
  members: Member[],
): boolean {
  return getAssignedWeeks(expectedWeeks).every(({ userId, startDate, endDate }) => {
    const guestName = members.find((member) => member.userId === userId)?.displayName;
    return currentWeeks.some(
      ({ conflictingStay: stay }) =>
        stay?.startDate === startDate && stay.endDate === endDate && stay.guestName === guestName,
    );
  });
}
