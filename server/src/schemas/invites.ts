import { z } from 'zod';
import {
  emailSchema,
  idParamsSchema,
  idSchema,
  roleSchema,
  secretTokenSchema,
  timestampSchema,
} from './common.js';
import { defineOperation } from './operation.js';

const inviteStatusSchema = z
  .enum(['pending', 'accepted', 'cancelled'])
  .meta({ id: 'InviteStatus' });

const inviteSchema = z
  .object({
    id: idSchema,
    propertyId: idSchema,
    email: z.string(),
    role: roleSchema,
    status: inviteStatusSchema,
    invitedBy: idSchema.nullable(),
    createdAt: timestampSchema,
    sentAt: timestampSchema.nullable().describe('Null if the email could not be sent.'),
    acceptedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Invite' });

const createInviteRequestSchema = z
  .object({ propertyId: idSchema, email: emailSchema, role: roleSchema })
  .meta({ id: 'CreateInviteRequest' });

const acceptedInvitesSchema = z
  .object({ propertyIds: z.array(idSchema) })
  .meta({ id: 'AcceptedInvites' });

const redeemInviteRequestSchema = z
  .object({ token: secretTokenSchema })
  .meta({ id: 'RedeemInviteRequest' });

const redeemedInviteSchema = z.object({ propertyId: idSchema }).meta({ id: 'RedeemedInvite' });

export const inviteOperations = {
  listInvites: defineOperation({
    summary: 'List the pending and accepted invites of a property',
    method: 'get',
    path: '/invites',
    query: z.object({ propertyId: idSchema }),
    response: { status: 200, schema: z.array(inviteSchema) },
  }),
  createInvite: defineOperation({
    summary: 'Invite an email address with a role',
    method: 'post',
    path: '/invites',
    body: createInviteRequestSchema,
    response: { status: 201, schema: inviteSchema },
  }),
  resendInvite: defineOperation({
    summary: 'Replace the token of a pending invite and mail it again',
    method: 'post',
    path: '/invites/:id/resend',
    params: idParamsSchema,
    response: { status: 200, schema: inviteSchema },
  }),
  cancelInvite: defineOperation({
    summary: 'Cancel a pending invite',
    method: 'delete',
    path: '/invites/:id',
    params: idParamsSchema,
    response: { status: 204 },
  }),
  acceptPendingInvites: defineOperation({
    summary: "Accept every pending invite for the caller's email address",
    method: 'post',
    path: '/invites/accept',
    response: { status: 200, schema: acceptedInvitesSchema },
  }),
  redeemInvite: defineOperation({
    summary: 'Accept an invite by its single-use token',
    method: 'post',
    path: '/invites/redeem',
    body: redeemInviteRequestSchema,
    response: { status: 200, schema: redeemedInviteSchema },
  }),
  getInvitePage: defineOperation({
    summary: 'Show the page that leads from an invite email into the app',
    method: 'get',
    path: '/invite/:token',
    isPublic: true,
    params: z.object({ token: secretTokenSchema }),
    response: { status: 200, contentType: 'text/html' },
  }),
};

export type InviteStatus = z.infer<typeof inviteStatusSchema>;
export type Invite = z.infer<typeof inviteSchema>;
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;
