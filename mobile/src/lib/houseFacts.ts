import type { TFunction } from 'i18next';
import type { Property } from '../api/generated';
import type { Translation } from '../i18n/languages';

// A suggested value is stored under a fixed name and translated for each member.
// Any other value is shown as it was typed.
const AMENITY_KEYS = new Map<string, keyof Translation['house']['amenities']>([
  ['Wi-Fi', 'wifi'],
  ['Sauna', 'sauna'],
  ['Dishwasher', 'dishwasher'],
  ['Boat', 'boat'],
  ['Parking', 'parking'],
  ['Fireplace', 'fireplace'],
  ['Washing machine', 'washingMachine'],
  ['Barbecue', 'barbecue'],
]);
const HEATING_KEYS = new Map<string, keyof Translation['house']['heatingKinds']>([
  ['Wood', 'wood'],
  ['Electric', 'electric'],
  ['Heat pump', 'heatPump'],
  ['Gas', 'gas'],
  ['Oil', 'oil'],
  ['Unheated', 'unheated'],
]);

export const SUGGESTED_AMENITIES = [...AMENITY_KEYS.keys()];
export const SUGGESTED_HEATING_KINDS = [...HEATING_KEYS.keys()];

export function getAmenityLabel(amenity: string, t: TFunction): string {
  const key = AMENITY_KEYS.get(amenity);
  return key ? t(`house.amenities.${key}`) : amenity;
}

export function getHeatingLabel(heating: string, t: TFunction): string {
  const key = HEATING_KEYS.get(heating);
  return key ? t(`house.heatingKinds.${key}`) : heating;
}

/** Appends `text` unless it is blank or listed. The label of a suggestion selects that suggestion. */
export function addAmenity(amenities: string[], text: string, t: TFunction): string[] {
  const label = text.trim();
  const amenity =
    [...amenities, ...SUGGESTED_AMENITIES].find(
      (candidate) => getAmenityLabel(candidate, t).toLowerCase() === label.toLowerCase(),
    ) ?? label;
  return !amenity || amenities.includes(amenity) ? amenities : [...amenities, amenity];
}

export function hasFacts(property: Property): boolean {
  const { address, sizeSqm, rooms, bedrooms, heating, amenities } = property;
  return [address, sizeSqm, rooms, bedrooms, heating, amenities.length].some(Boolean);
}
