import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { dateSchema, idSchema } from './common.js';
import { defineOperation } from './operation.js';
import { stayReferenceSchema } from './stays.js';

const rotationSkipReasonSchema = z
  .enum(['stay_overlap', 'outside_booking_window'])
  .meta({ id: 'RotationSkipReason' });

// Strict, so that requests and responses share one OpenAPI component.
export const rotationWeekSchema = z
  .strictObject({
    isoWeek: z.int32().describe('The ISO week that holds most of the seven nights.'),
    startDate: dateSchema,
    endDate: dateSchema,
    userId: idSchema.nullable().describe('Null if the week is skipped.'),
    skipReason: rotationSkipReasonSchema.nullable(),
    conflictingStay: stayReferenceSchema.nullable(),
  })
  .meta({ id: 'RotationWeek' });

const rotationSchema = z.object({ weeks: z.array(rotationWeekSchema) }).meta({ id: 'Rotation' });

const previewRotationRequestSchema = z
  .object({
    propertyId: idSchema,
    // The last week must end in a four-digit year.
    startDate: dateSchema.refine((date) => date < '9999-01-01', 'Must be before 9999-01-01'),
    weekCount: z.int32().min(1).max(LIMITS.rotationWeekCount),
    userIds: z
      .array(idSchema)
      .min(1)
      .max(LIMITS.membersAndInvitesPerProperty)
      .refine((userIds) => new Set(userIds).size === userIds.length, 'Must not repeat a user id'),
  })
  .meta({ id: 'PreviewRotationRequest' });

const commitRotationRequestSchema = z
  .object({
    ...previewRotationRequestSchema.shape,
    expectedWeeks: z.array(rotationWeekSchema).max(LIMITS.rotationWeekCount),
  })
  .meta({ id: 'CommitRotationRequest' });

export const rotationOperations = {
  previewRotation: defineOperation({
    summary: 'Assign consecutive weeks to members in turn, without saving them',
    method: 'post',
    path: '/rotations/preview',
    body: previewRotationRequestSchema,
    response: { status: 200, schema: rotationSchema },
  }),
  commitRotation: defineOperation({
    summary: 'Book the weeks of a rotation if they still equal expectedWeeks',
    method: 'post',
    path: '/rotations/commit',
    body: commitRotationRequestSchema,
    response: { status: 200, schema: rotationSchema },
  }),
};

export type RotationWeek = z.infer<typeof rotationWeekSchema>;
export type PreviewRotationRequest = z.infer<typeof previewRotationRequestSchema>;
export type CommitRotationRequest = z.infer<typeof commitRotationRequestSchema>;
