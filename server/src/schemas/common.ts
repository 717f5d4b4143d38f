import { z } from 'zod';
import { locales } from '../i18n/locales.js';

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const versionSchema = z.int32().min(0);
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());
// A lone surrogate has no UTF-8 encoding, so it would be read back from the database as other text.
export const textSchema = z
  .string()
  .overwrite((text) => text.toWellFormed())
  .trim();
export const displayNameSchema = textSchema.min(1).max(80);
export const verificationCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/);
export const secretTokenSchema = z.string().trim().min(1).max(200);

export const localeSchema = z.enum(locales).meta({ id: 'Locale' });
export const roleSchema = z.enum(['owner', 'maintainer', 'viewer']).meta({ id: 'Role' });

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    displayName: z.string(),
    locale: localeSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const propertyReferenceSchema = z
  .object({ id: idSchema, name: z.string() })
  .meta({ id: 'PropertyReference' });

type OptionalTextSchema = z.ZodOptional<z.ZodType<string | null, string | null>>;

/** Trims the text and converts blank text to null. An omitted field stays undefined. */
export function createOptionalTextSchema(maxLength: number): OptionalTextSchema {
  return textSchema
    .max(maxLength)
    .transform((text) => (text === '' ? null : text))
    .nullish();
}

export type Role = z.infer<typeof roleSchema>;
export type User = z.infer<typeof userSchema>;
