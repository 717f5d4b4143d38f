import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { createOptionalTextSchema, idSchema, textSchema, versionSchema } from './common.js';

const emergencyContactSchema = z
  .object({ id: idSchema, label: z.string(), phone: z.string(), note: z.string().nullable() })
  .meta({ id: 'EmergencyContact' });

export const houseInfoSchema = z.object({
  address: z.string().nullable(),
  sizeSqm: z.number().nullable(),
  rooms: z.int32().nullable(),
  bedrooms: z.int32().nullable(),
  heating: z.string().nullable(),
  amenities: z.array(z.string()),
  description: z.string().nullable(),
  checkInNotes: z.string().nullable(),
  checkOutNotes: z.string().nullable(),
  houseRules: z.string().nullable(),
  emergencyContacts: z.array(emergencyContactSchema),
});

const emergencyContactInputSchema = z
  .object({
    label: textSchema.min(1).max(80),
    phone: textSchema.min(1).max(40),
    note: createOptionalTextSchema(500),
  })
  .meta({ id: 'EmergencyContactInput' });

const sectionTextSchema = createOptionalTextSchema(LIMITS.houseInfoSectionLength);
const roomCountSchema = z.int32().min(0).max(1_000).nullish();

export const updateHouseInfoRequestSchema = z
  .object({
    version: versionSchema,
    address: createOptionalTextSchema(500),
    sizeSqm: z.number().positive().max(100_000).nullish(),
    rooms: roomCountSchema,
    bedrooms: roomCountSchema,
    heating: createOptionalTextSchema(200),
    amenities: z.array(textSchema.min(1).max(80)).max(LIMITS.amenitiesPerProperty).optional(),
    description: sectionTextSchema,
    checkInNotes: sectionTextSchema,
    checkOutNotes: sectionTextSchema,
    houseRules: sectionTextSchema,
    emergencyContacts: z
      .array(emergencyContactInputSchema)
      .max(LIMITS.emergencyContactsPerProperty)
      .optional(),
  })
  .meta({
    id: 'UpdateHouseInfoRequest',
    description: 'An omitted field is unchanged, null or blank text clears it, a list replaces it.',
  });

export type EmergencyContact = z.infer<typeof emergencyContactSchema>;
export type EmergencyContactInput = z.infer<typeof emergencyContactInputSchema>;
export type UpdateHouseInfoRequest = z.infer<typeof updateHouseInfoRequestSchema>;
