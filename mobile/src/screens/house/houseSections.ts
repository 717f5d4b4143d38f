import type { Property } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { hasFacts } from '../../lib/houseFacts';
import type { Tone } from '../../theme';

/** The sections below the photos, in display order. */
export const SECTION_NAMES = [
  'facts',
  'description',
  'checkInNotes',
  'checkOutNotes',
  'houseRules',
  'emergencyContacts',
] as const;
export type HouseSectionName = (typeof SECTION_NAMES)[number];
export type ChecklistSectionName = 'checkInNotes' | 'checkOutNotes';

export const SECTION_ICONS: Record<HouseSectionName, { icon: IconName; tone: Tone }> = {
  facts: { icon: 'location-outline', tone: 'accent' },
  description: { icon: 'document-text-outline', tone: 'accent' },
  checkInNotes: { icon: 'log-in-outline', tone: 'success' },
  checkOutNotes: { icon: 'log-out-outline', tone: 'warning' },
  houseRules: { icon: 'book-outline', tone: 'accent' },
  emergencyContacts: { icon: 'call-outline', tone: 'danger' },
};

export function isChecklistSection(name: HouseSectionName): name is ChecklistSectionName {
  return name === 'checkInNotes' || name === 'checkOutNotes';
}

export function isSectionEmpty(property: Property, name: HouseSectionName): boolean {
  return name === 'facts' ? !hasFacts(property) : !property[name]?.length;
}
