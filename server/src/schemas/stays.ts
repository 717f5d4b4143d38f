import { z } from 'zod';
import { LIMITS } from '../limits.js';
import {
  createOptionalTextSchema,
  dateSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
  versionSchema,
} from './common.js';
import { defineOperation } from './operation.js';

export const stayKindSchema = z.enum(['booked', 'blocked']).meta({ id: 'StayKind' });
const staySourceSchema = z.enum(['app', 'import']).meta({ id: 'StaySource' });

const dateRangeFields = {
  startDate: dateSchema.describe('The first night.'),
  endDate: dateSchema.describe('The departure day, exclusive.'),
};

export const staySchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    kind: stayKindSchema,
    ...dateRangeFields,
    guestEmail: z.string().nullable().describe("Null for a block or a deleted account's booking."),
    guestUserId: idSchema.nullable(),
    guestName: z.string().nullable(),
    title: z.string().nullable(),
    note: z.string().nullable(),
    source: staySourceSchema,
    importUid: z.string().nullable(),
    createdBy: idSchema.nullable(),
    createdByName: z.string().nullable(),
    updatedAt: timestampSchema,
    version: versionSchema,
  })
  .meta({ id: 'Stay' });

export const stayReferenceSchema = z
  .strictObject({
    id: idSchema.nullable().describe('Null for an earlier event of the same import file.'),
    title: z.string().nullable(),
    guestName: z.string().nullable(),
    kind: stayKindSchema,
    ...dateRangeFields,
  })
  .meta({ id: 'StayReference' });

const stayInputSchema = z.object({
  kind: stayKindSchema,
  ...dateRangeFields,
  guestEmail: emailSchema.nullish().describe('Required for a booking; a block has no guest.'),
  title: createOptionalTextSchema(LIMITS.stayTitleLength),
  note: createOptionalTextSchema(LIMITS.stayNoteLength),
});

const createStayRequestSchema = z
  .object({ id: idSchema, propertyId: idSchema, ...stayInputSchema.shape })
  .meta({ id: 'CreateStayRequest' });

const updateStayRequestSchema = z
  .object({ version: versionSchema, ...stayInputSchema.shape })
  .meta({ id: 'UpdateStayRequest', description: 'An omitted optional field is cleared.' });

const markAvailableRequestSchema = z
  .object({ propertyId: idSchema, ...dateRangeFields })
  .meta({ id: 'MarkAvailableRequest' });

const markAvailableResultSchema = z
  .object({ bookedStays: z.array(staySchema).describe('Bookings in the range, left unchanged.') })
  .meta({ id: 'MarkAvailableResult' });

const listStaysQuerySchema = z
  .object({ from: dateSchema.optional(), to: dateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from < to, {
    path: ['to'],
    error: 'Must be after from',
  });

export const stayOperations = {
  listStays: defineOperation({
    summary: 'List the stays that intersect [from, to), ordered by startDate',
    method: 'get',
    path: '/properties/:id/stays',
    params: idParamsSchema,
    query: listStaysQuerySchema,
    response: { status: 200, schema: z.array(staySchema) },
  }),
  createStay: defineOperation({
    summary: 'Book or block nights; a retry with the same id and fields returns the saved stay',
    method: 'post',
    path: '/stays',
    body: createStayRequestSchema,
    response: { status: 201, schema: staySchema },
  }),
  markAvailable: defineOperation({
    summary: 'Delete, trim or split the blocks in a range',
    method: 'post',
    path: '/stays/mark-available',
    body: markAvailableRequestSchema,
    response: { status: 200, schema: markAvailableResultSchema },
  }),
  getStay: defineOperation({
    summary: 'Get a stay',
    method: 'get',
    path: '/stays/:id',
    params: idParamsSchema,
    response: { status: 200, schema: staySchema },
  }),
  updateStay: defineOperation({
    summary: 'Replace the fields of a stay, against its version',
    method: 'put',
    path: '/stays/:id',
    params: idParamsSchema,
    body: updateStayRequestSchema,
    response: { status: 200, schema: staySchema },
  }),
  deleteStay: defineOperation({
    summary: 'Delete a stay, against its version',
    method: 'delete',
    path: '/stays/:id',
    params: idParamsSchema,
    query: z.object({ version: z.coerce.number().int().min(0) }),
    response: { status: 204 },
  }),
};

export type StayKind = z.infer<typeof stayKindSchema>;
export type StaySource = z.infer<typeof staySourceSchema>;
export type Stay = z.infer<typeof staySchema>;
export type StayReference = z.infer<typeof stayReferenceSchema>;
export type StayInput = z.infer<typeof stayInputSchema>;
export type CreateStayRequest = z.infer<typeof createStayRequestSchema>;
export type UpdateStayRequest = z.infer<typeof updateStayRequestSchema>;
export type MarkAvailableResult = z.infer<typeof markAvailableResultSchema>;
