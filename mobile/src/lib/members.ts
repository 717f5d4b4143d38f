import type { Locale, Member } from '../api/generated';

/** Lets a screen explain the last-owner rule in advance. The server enforces it. */
export function isOnlyOwner(member: Member, members: Member[]): boolean {
  return member.role === 'owner' && members.filter(({ role }) => role === 'owner').length === 1;
}

export function moveUserToFront(members: Member[], userId: string): Member[] {
  return [
    ...members.filter((member) => member.userId === userId),
    ...members.filter((member) => member.userId !== userId),
  ];
}

/** The current user first, then the others by `displayName` in the collation of `locale`. */
export function sortMembers(members: Member[], currentUserId: string, locale: Locale): Member[] {
  const collator = new Intl.Collator(locale);
  const sortedMembers = [...members].sort((first, second) =>
    collator.compare(first.displayName, second.displayName),
  );
  return moveUserToFront(sortedMembers, currentUserId);
}
