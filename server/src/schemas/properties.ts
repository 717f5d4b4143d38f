import { z } from 'zod';
import { isValidTimeZone } from '../lib/timeZone.js';
import {
  dateSchema,
  idParamsSchema,
  idSchema,
  roleSchema,
  textSchema,
  timestampSchema,
  versionSchema,
} from './common.js';
import { houseInfoSchema, updateHouseInfoRequestSchema } from './houseInfo.js';
import { defineOperation } from './operation.js';
import { photoSchema } from './photos.js';

export const permissionSchema = z
  .enum([
    'editStays',
    'blockPastWindow',
    'importStays',
    'editHouseInfo',
    'manageMembers',
    'manageSettings',
    'resetFeed',
    'deleteProperty',
  ])
  .meta({ id: 'Permission' });

const noticeSchema = z.enum(['joined', 'feedReset']).meta({ id: 'Notice' });
const bookingWindowMonthsSchema = z.literal([3, 6, 9, 12]).meta({ id: 'BookingWindowMonths' });
const propertyNameSchema = textSchema.min(1).max(80);
const timeZoneSchema = z.string().min(1).max(64).refine(isValidTimeZone, 'Unknown IANA time zone');

const summaryFields = {
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  role: roleSchema,
  pushEnabled: z.boolean(),
  notices: z.array(noticeSchema),
};

const propertySummarySchema = z
  .object({ ...summaryFields, coverPhoto: photoSchema.nullable() })
  .meta({ id: 'PropertySummary' });

const propertySchema = z
  .object({
    ...summaryFields,
    ...houseInfoSchema.shape,
    photos: z.array(photoSchema),
    permissions: z.array(permissionSchema),
    bookingWindowMonths: bookingWindowMonthsSchema,
    today: dateSchema.describe("In the property's time zone."),
    bookingWindowEndDate: dateSchema.describe('The latest allowed endDate of a stay.'),
    feedUrl: z.string(),
    createdBy: idSchema.nullable(),
    updatedAt: timestampSchema,
    version: versionSchema.describe('Incremented by house info edits only.'),
  })
  .meta({ id: 'Property' });

const createPropertyRequestSchema = z
  .object({
    id: idSchema,
    name: propertyNameSchema,
    timezone: timeZoneSchema,
    bookingWindowMonths: bookingWindowMonthsSchema.optional(),
  })
  .meta({ id: 'CreatePropertyRequest' });

const updatePropertySettingsRequestSchema = createPropertyRequestSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'UpdatePropertySettingsRequest' });

export const propertyOperations = {
  listProperties: defineOperation({
    summary: "List the caller's properties",
    method: 'get',
    path: '/properties',
    response: { status: 200, schema: z.array(propertySummarySchema) },
  }),
  createProperty: defineOperation({
    summary: 'Create a property; a retry with the same id and fields returns the saved one',
    method: 'post',
    path: '/properties',
    body: createPropertyRequestSchema,
    response: { status: 201, schema: propertySchema },
  }),
  getProperty: defineOperation({
    summary: 'Get a property with its house info',
    method: 'get',
    path: '/properties/:id',
    params: idParamsSchema,
    response: { status: 200, schema: propertySchema },
  }),
  updateHouseInfo: defineOperation({
    summary: 'Change house info fields, against the version of the property',
    method: 'patch',
    path: '/properties/:id',
    params: idParamsSchema,
    body: updateHouseInfoRequestSchema,
    response: { status: 200, schema: propertySchema },
  }),
  updatePropertySettings: defineOperation({
    summary: 'Change the name, time zone or booking window',
    method: 'patch',
    path: '/properties/:id/settings',
    params: idParamsSchema,
    body: updatePropertySettingsRequestSchema,
    response: { status: 200, schema: propertySchema },
  }),
  deleteProperty: defineOperation({
    summary: 'Delete a property with its stays, invites and photos',
    method: 'delete',
    path: '/properties/:id',
    params: idParamsSchema,
    query: z.object({ confirmName: textSchema }),
    response: { status: 204 },
  }),
  dismissNotice: defineOperation({
    summary: "Dismiss one of the caller's notices",
    method: 'delete',
    path: '/properties/:id/notices/:notice',
    params: z.object({ id: idSchema, notice: noticeSchema }),
    response: { status: 204 },
  }),
};

export type Permission = z.infer<typeof permissionSchema>;
export type Notice = z.infer<typeof noticeSchema>;
export type BookingWindowMonths = z.infer<typeof bookingWindowMonthsSchema>;
export type PropertySummary = z.infer<typeof propertySummarySchema>;
export type Property = z.infer<typeof propertySchema>;
export type CreatePropertyRequest = z.infer<typeof createPropertyRequestSchema>;
export type UpdatePropertySettingsRequest = z.infer<typeof updatePropertySettingsRequestSchema>;
