import type { TFunction } from 'i18next';
import type { Stay } from '../api/generated';

type LabelledStay = Pick<Stay, 'kind' | 'title' | 'guestName'> & Partial<Pick<Stay, 'guestEmail'>>;

/** A booking has neither name nor email once its guest has deleted their account. */
export function getGuestLabel(stay: LabelledStay, t: TFunction): string {
  return stay.guestName ?? stay.guestEmail ?? t('common.formerMember');
}

/** The title, else the guest, else "Blocked". */
export function getStayLabel(stay: LabelledStay, t: TFunction): string {
  return stay.title ?? (stay.kind === 'booked' ? getGuestLabel(stay, t) : t('common.blocked'));
}

/** A booking's guest, or a block's title. */
export function getCalendarLabel(stay: LabelledStay, t: TFunction): string {
  return stay.kind === 'booked' ? getGuestLabel(stay, t) : getStayLabel(stay, t);
}

/** The title, else the guest's name, else "Booked" or "Blocked". Never an email address. */
export function getPublicStayLabel(stay: LabelledStay, t: TFunction): string {
  return stay.title ?? stay.guestName ?? t(`stays.kinds.${stay.kind}`);
}
