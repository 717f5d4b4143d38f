import { z } from 'zod';
import { dateSchema, idSchema, propertyReferenceSchema } from './common.js';
import { STATUS_BY_ERROR_CODE, type ErrorCode } from './errorCodes.js';
import { rotationWeekSchema } from './rotations.js';
import { staySchema } from './stays.js';

const errorCodeSchema = z
  .enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])
  .meta({ id: 'ErrorCode' });

const validationIssueSchema = z
  .object({ path: z.string(), message: z.string() })
  .meta({ id: 'ValidationIssue' });

const errorDetailsSchema = z
  .object({
    limit: z.int().describe('The maximum that the request exceeded. Sizes are in bytes.'),
    issues: z.array(validationIssueSchema).describe('Set for validation_failed.'),
    reason: z.enum(['past', 'beyond_window']).describe('Set for outside_booking_window.'),
    bookingWindowEndDate: dateSchema.describe('Set for outside_booking_window.'),
    conflictingStay: staySchema,
    currentStay: staySchema,
    userId: idSchema.describe('Set for rotation_non_member.'),
    weeks: z.array(rotationWeekSchema).describe('Set for rotation_changed: the new preview.'),
    blockingProperties: z
      .array(propertyReferenceSchema)
      .describe('Set for account_deletion_blocked.'),
  })
  .partial()
  .meta({ id: 'ErrorDetails' });

export const errorResponseSchema = z
  .object({ code: errorCodeSchema, message: z.string(), details: errorDetailsSchema.optional() })
  .meta({ id: 'ErrorResponse' });

export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
