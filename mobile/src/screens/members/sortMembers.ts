import type { Locale, Member } from '../../api/generated';

/** The current user first, then the others by name in the alphabet of `locale`. */
export function sortMembers(members: Member[], currentUserId: string, locale: Locale): Member[] {
  const collator = new Intl.Collator(locale);
  const otherMembers = members
    .filter(({ userId }) => userId !== currentUserId)
    .sort((first, second) => collator.compare(first.displayName, second.displayName));
  return [...members.filter(({ userId }) => userId === currentUserId), ...otherMembers];
}
