import { z } from 'zod';
import { idParamsSchema, idSchema, roleSchema, timestampSchema } from './common.js';
import { defineOperation } from './operation.js';

const memberSchema = z
  .object({
    id: idSchema.describe('The id of the membership.'),
    userId: idSchema,
    email: z.string(),
    displayName: z.string(),
    role: roleSchema,
    colorIndex: z.int32(),
    joinedAt: timestampSchema,
  })
  .meta({ id: 'Member' });

const updateMemberRequestSchema = z
  .object({ role: roleSchema })
  .meta({ id: 'UpdateMemberRequest' });

const removeMemberQuerySchema = z.object({
  resetFeed: z
    .stringbool()
    .default(true)
    .meta({
      description: 'Also reset the feed link. Defaults to true; leaving never resets it.',
      override: { type: 'boolean' },
    }),
});

export const memberOperations = {
  listMembers: defineOperation({
    summary: 'List the members of a property',
    method: 'get',
    path: '/properties/:id/members',
    params: idParamsSchema,
    response: { status: 200, schema: z.array(memberSchema) },
  }),
  updateMember: defineOperation({
    summary: 'Change the role of a member',
    method: 'put',
    path: '/members/:id',
    params: idParamsSchema,
    body: updateMemberRequestSchema,
    response: { status: 200, schema: memberSchema },
  }),
  removeMember: defineOperation({
    summary: "Remove a member, or leave if the membership is the caller's",
    method: 'delete',
    path: '/members/:id',
    params: idParamsSchema,
    query: removeMemberQuerySchema,
    response: { status: 204 },
  }),
};

export type Member = z.infer<typeof memberSchema>;
