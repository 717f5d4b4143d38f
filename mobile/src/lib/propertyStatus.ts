import type { Stay, StayKind } from '../api/generated';

export type PropertyStatus =
  { kind: 'free' } | { kind: 'ownCurrentStay' | 'ownNextStay' | StayKind; stay: Stay };

/**
 * The user's own stay if there is one, else tonight's. `upcomingStays` is sorted by date and holds
 * only stays that end after `today`.
 */
export function getPropertyStatus(
  upcomingStays: Stay[],
  userId: string,
  today: string,
): PropertyStatus {
  const ownStay = upcomingStays.find((stay) => stay.guestUserId === userId);
  if (ownStay) {
    return { kind: ownStay.startDate <= today ? 'ownCurrentStay' : 'ownNextStay', stay: ownStay };
  }
  const currentStay = upcomingStays.find((stay) => stay.startDate <= today);
  return currentStay ? { kind: currentStay.kind, stay: currentStay } : { kind: 'free' };
}
