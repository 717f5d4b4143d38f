import type { TFunction } from 'i18next';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Property } from '../../api/generated';
import { zUpdateHouseInfoRequest } from '../../api/generated/zod.gen';
import type { HouseSectionFields } from '../../hooks/useHouseSectionEditor';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getCurrentLocale } from '../../i18n/i18n';
import { formatDecimal, parseDecimal } from '../../lib/decimal';
import { addAmenity } from '../../lib/houseFacts';
import { trimBefore } from '../../lib/validation';

interface FactsValues {
  address: string;
  sizeSqm: string;
  /** 0 is stored as "not set". */
  rooms: number;
  bedrooms: number;
  heating: string;
  amenities: string[];
  /** The text under "Add your own". Saving adds it, even if the user did not press Add. */
  customAmenity: string;
}

export type FactsForm = UseFormReturn<FactsValues, unknown, HouseSectionFields>;

function createFactsSchema(t: TFunction): z.ZodType<HouseSectionFields, FactsValues> {
  const { shape } = zUpdateHouseInfoRequest;
  return z
    .object({
      address: trimBefore(shape.address),
      sizeSqm: z.preprocess(parseDecimal, shape.sizeSqm.unwrap()),
      rooms: z.preprocess((count: number) => count || null, shape.rooms.unwrap()),
      bedrooms: z.preprocess((count: number) => count || null, shape.bedrooms.unwrap()),
      heating: trimBefore(shape.heating),
      amenities: shape.amenities.unwrap(),
      customAmenity: z.preprocess(
        (text: string) => text.trim() || null,
        shape.amenities.unwrap().element.nullable(),
      ),
    })
    .transform(({ customAmenity, ...facts }) => ({
      ...facts,
      amenities: addAmenity(facts.amenities, customAmenity ?? '', t),
    }));
}

export function selectFacts(property: Property): HouseSectionFields {
  const { address, sizeSqm, rooms, bedrooms, heating, amenities } = property;
  return { address: address ?? '', sizeSqm, rooms, bedrooms, heating: heating ?? '', amenities };
}

export function useFactsForm(property: Property): FactsForm {
  const { t } = useTranslation();
  return useSchemaForm(createFactsSchema(t), {
    address: property.address ?? '',
    sizeSqm: formatDecimal(property.sizeSqm, getCurrentLocale()),
    rooms: property.rooms ?? 0,
    bedrooms: property.bedrooms ?? 0,
    heating: property.heating ?? '',
    amenities: property.amenities,
    customAmenity: '',
  });
}
