import { z } from 'zod';
import { oauthProviderSchema } from './oauth.js';
import { defineOperation } from './operation.js';

const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' });

const capabilitiesSchema = z
  .object({ oauthProviders: z.array(oauthProviderSchema), pushAvailable: z.boolean() })
  .meta({ id: 'Capabilities' });

export const systemOperations = {
  getHealth: defineOperation({
    summary: 'Check that the server and its database respond',
    method: 'get',
    path: '/health',
    isPublic: true,
    response: { status: 200, schema: healthSchema },
  }),
  getCapabilities: defineOperation({
    summary: 'List the optional features that this server is configured for',
    method: 'get',
    path: '/capabilities',
    isPublic: true,
    response: { status: 200, schema: capabilitiesSchema },
  }),
};
