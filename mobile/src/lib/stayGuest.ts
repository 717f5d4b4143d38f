import type { Member, Stay } from '../api/generated';
import { countNights } from './dates';

const OWNER_WEEK_MIN_NIGHTS = 7;

export function findGuestMember(stay: Stay, members: Member[]): Member | undefined {
  return members.find((member) => member.userId === stay.guestUserId);
}

export function isOwnerWeek(stay: Stay, guest: Member | undefined): boolean {
  return guest?.role === 'owner' && countNights(stay) >= OWNER_WEEK_MIN_NIGHTS;
}
