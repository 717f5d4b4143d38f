import { z } from 'zod';
import { displayNameSchema, localeSchema, propertyReferenceSchema, userSchema } from './common.js';
import { defineOperation } from './operation.js';

const updateAccountRequestSchema = z
  .object({ displayName: displayNameSchema.optional(), locale: localeSchema.optional() })
  .meta({ id: 'UpdateAccountRequest' });

const accountDeletionPreviewSchema = z
  .object({
    deletedProperties: z.array(propertyReferenceSchema).describe('Have no other member.'),
    blockingProperties: z
      .array(propertyReferenceSchema)
      .describe('Have other members but no other owner.'),
  })
  .meta({ id: 'AccountDeletionPreview' });

export const accountOperations = {
  getAccount: defineOperation({
    summary: 'Get the signed-in user',
    method: 'get',
    path: '/account',
    response: { status: 200, schema: userSchema },
  }),
  updateAccount: defineOperation({
    summary: 'Change the display name or locale',
    method: 'patch',
    path: '/account',
    body: updateAccountRequestSchema,
    response: { status: 200, schema: userSchema },
  }),
  getAccountDeletionPreview: defineOperation({
    summary: 'List the properties that account deletion would delete or be blocked by',
    method: 'get',
    path: '/account/deletion-preview',
    response: { status: 200, schema: accountDeletionPreviewSchema },
  }),
  deleteAccount: defineOperation({
    summary: 'Delete the account',
    method: 'delete',
    path: '/account',
    response: { status: 204 },
  }),
};

export type UpdateAccountRequest = z.infer<typeof updateAccountRequestSchema>;
export type AccountDeletionPreview = z.infer<typeof accountDeletionPreviewSchema>;
