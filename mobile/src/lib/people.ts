import { fixedColors, memberColors } from '../theme';

/** `colorIndex` is null for a person who is not a member. */
export function getMemberColor(colorIndex: number | null): string {
  if (colorIndex === null) return fixedColors.nonMember;
  return memberColors[colorIndex % memberColors.length] ?? fixedColors.nonMember;
}

/** Splits a display name at white space, and the local part of an email address at punctuation. */
function splitName(name: string): string[] {
  const localPart = /^(\S+)@\S+$/.exec(name)?.[1];
  const words = localPart ? localPart.split(/[._+-]/) : name.split(/\s/);
  return words.filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitName(name)[0] ?? name;
}

/** The first letters of the first and the last word. */
export function getInitials(name: string): string {
  // Destructuring a string reads whole code points, so an emoji stays intact.
  const [first = '', ...rest] = splitName(name).map(([letter]) => letter);
  return (first + (rest.pop() ?? '')).toUpperCase();
}
