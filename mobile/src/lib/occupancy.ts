import type { Member, Stay } from '../api/generated';
import { areOverlapping, containsNight, getYear } from './dates';
import { getMonthWeeks } from './monthLayout';
import { MONTHS } from './months';
import { findGuestMember } from './stayGuest';

/** Who has a night. `guests` aggregates everyone who is not a member. */
export type Occupant = Member | 'guests' | 'blocked' | 'available';

/** The position of a night in its month; Monday is column 0. */
export interface NightCell {
  row: number;
  column: number;
}

export interface MonthOccupancy {
  month: string;
  cellsByOccupant: Map<Occupant, NightCell[]>;
}

export interface OccupantTotal {
  occupant: Occupant;
  nightCount: number;
}

export function getYearOccupancy(year: number, stays: Stay[], members: Member[]): MonthOccupancy[] {
  return MONTHS.filter((month) => getYear(month) === year).map((month) =>
    getMonthOccupancy(month, stays, members),
  );
}

function getMonthOccupancy(month: string, stays: Stay[], members: Member[]): MonthOccupancy {
  const cellsByOccupant = new Map<Occupant, NightCell[]>();
  getMonthWeeks(month).forEach((week, row) => {
    const weekStays = stays.filter((stay) => areOverlapping(stay, week));
    week.dates.forEach((date, dateIndex) => {
      const stay = weekStays.find((weekStay) => containsNight(weekStay, date));
      const occupant = getOccupant(stay, members);
      const cell = { row, column: week.firstColumn + dateIndex };
      cellsByOccupant.set(occupant, [...(cellsByOccupant.get(occupant) ?? []), cell]);
    });
  });
  return { month, cellsByOccupant };
}

function getOccupant(stay: Stay | undefined, members: Member[]): Occupant {
  if (!stay) return 'available';
  if (stay.kind === 'blocked') return 'blocked';
  return findGuestMember(stay, members) ?? 'guests';
}

export function getOccupantKey(occupant: Occupant): string {
  return typeof occupant === 'string' ? occupant : occupant.userId;
}

export function countOccupantNights(months: MonthOccupancy[], occupant: Occupant): number {
  return months.reduce((sum, month) => sum + (month.cellsByOccupant.get(occupant)?.length ?? 0), 0);
}

/** Members by descending night count, then guests. Only owners are listed with zero nights. */
export function getNightsPerPerson(months: MonthOccupancy[], members: Member[]): OccupantTotal[] {
  const memberTotals = members
    .map((occupant) => ({ occupant, nightCount: countOccupantNights(months, occupant) }))
    .filter(({ occupant, nightCount }) => nightCount > 0 || occupant.role === 'owner')
    .sort((first, second) => second.nightCount - first.nightCount);
  const guestNightCount = countOccupantNights(months, 'guests');
  if (guestNightCount === 0) return memberTotals;
  return [...memberTotals, { occupant: 'guests', nightCount: guestNightCount }];
}
