import type { Member, Stay } from '../api/generated';
import { findGuestMember } from '../lib/stayGuest';
import { useMembersQuery } from './members';

export function useGuestMember(stay: Stay): Member | undefined {
  return findGuestMember(stay, useMembersQuery(stay.propertyId).data ?? []);
}
