import type { Member, Stay } from '../../api/generated';
import { useMembersQuery } from '../../hooks/members';
import { findGuestMember } from '../../lib/stayGuest';

export function useGuestMember(stay: Stay): Member | undefined {
  return findGuestMember(stay, useMembersQuery(stay.propertyId).data ?? []);
}
