import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { dateSchema, idSchema } from './common.js';
import { defineOperation } from './operation.js';
import { stayKindSchema, stayReferenceSchema } from './stays.js';

const importStatusSchema = z.enum(['new', 'skipped', 'invalid']).meta({ id: 'ImportStatus' });

const importReasonSchema = z
  .enum([
    // With status skipped
    'already_added',
    'dates_changed',
    'duplicate_in_file',
    // With status invalid
    'invalid_date',
    'end_before_start',
    'cancelled',
    'no_night',
    'too_many_nights',
    'invalid_recurrence',
    'recurrence_too_frequent',
    'too_many_occurrences',
    'no_occurrences',
    'outside_booking_window',
    'stay_overlap',
  ])
  .meta({ id: 'ImportReason' });

const importEventSchema = z
  .object({
    status: importStatusSchema,
    reason: importReasonSchema.nullable(),
    title: z.string().nullable(),
    startDate: dateSchema.nullable(),
    endDate: dateSchema.nullable(),
    nightCount: z.int32().nullable(),
    kind: stayKindSchema.nullable(),
    guestEmail: z.string().nullable(),
    titleTruncated: z.boolean(),
    noteTruncated: z.boolean(),
    relatedStay: stayReferenceSchema.nullable(),
  })
  .meta({ id: 'ImportEvent' });

const importResultSchema = z
  .object({
    newCount: z.int32(),
    skippedCount: z.int32(),
    invalidCount: z.int32(),
    events: z.array(importEventSchema),
  })
  .meta({ id: 'ImportResult' });

const sharedDeclaration = {
  method: 'post',
  body: z.object({ propertyId: idSchema }),
  upload: { maxBytes: LIMITS.importFileBytes, tooLargeCode: 'import_file_too_large' },
  response: { status: 200, schema: importResultSchema },
} as const;

export const importOperations = {
  previewImport: defineOperation({
    ...sharedDeclaration,
    summary: 'Classify the events of an iCalendar file without saving them',
    path: '/imports/preview',
  }),
  commitImport: defineOperation({
    ...sharedDeclaration,
    summary: 'Save the new events of an iCalendar file in one transaction',
    path: '/imports/commit',
  }),
};

export type ImportReason = z.infer<typeof importReasonSchema>;
export type ImportEvent = z.infer<typeof importEventSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
