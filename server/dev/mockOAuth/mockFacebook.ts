import { createHmac, randomUUID } from 'node:crypto';
import type { Router } from 'express';
import { z } from 'zod';
import type { MockAccount } from './accounts.js';
import {
  authorizationQuerySchema,
  MockAuthorizationServer,
  tokenRequestSchema,
} from './MockAuthorizationServer.js';

export const MOCK_FACEBOOK_CREDENTIALS = {
  clientId: 'mock-facebook-app-id',
  clientSecret: 'mock-facebook-app-secret',
};

const querySchema = authorizationQuerySchema.extend({
  client_id: z.literal(MOCK_FACEBOOK_CREDENTIALS.clientId),
  scope: z.literal('email'),
});

const bodySchema = tokenRequestSchema.extend({
  client_id: querySchema.shape.client_id,
  client_secret: z.literal(MOCK_FACEBOOK_CREDENTIALS.clientSecret),
});

export function createMockFacebookRouter(accounts: MockAccount[]): Router {
  const accountsByAccessToken = new Map<string, MockAccount>();
  const server = new MockAuthorizationServer({
    providerLabel: 'Facebook',
    accounts,
    querySchema,
    cancellationError: 'access_denied',
  });
  return server.router
    .post('/token', (request, response) => {
      const { account } = server.redeemCode(bodySchema.parse(request.body));
      const accessToken = randomUUID();
      accountsByAccessToken.set(accessToken, account);
      response.json({ access_token: accessToken, token_type: 'bearer', expires_in: 5_184_000 });
    })
    .get('/me', (request, response) => {
      const accessToken = request.get('Authorization')?.replace('Bearer ', '') ?? '';
      const account = accountsByAccessToken.get(accessToken);
      if (!account || request.query.appsecret_proof !== calculateAppSecretProof(accessToken)) {
        throw new Error('access token or appsecret_proof is invalid');
      }
      const name = `${account.firstName} ${account.lastName}`;
      const isEmailRequested = z.string().parse(request.query.fields).split(',').includes('email');
      response.json({
        id: account.subject,
        name,
        email: isEmailRequested ? account.email : undefined,
      });
    });
}

function calculateAppSecretProof(accessToken: string): string {
  return createHmac('sha256', MOCK_FACEBOOK_CREDENTIALS.clientSecret)
    .update(accessToken)
    .digest('hex');
}
