import type { Member } from '../../api/generated';

/** Lets a screen explain the last-owner rule in advance. The server enforces it. */
export function isOnlyOwner(member: Member, members: Member[]): boolean {
  return member.role === 'owner' && members.filter(({ role }) => role === 'owner').length === 1;
}
