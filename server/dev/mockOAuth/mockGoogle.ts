import { randomUUID } from 'node:crypto';
import type { Router } from 'express';
import { calculatePKCECodeChallenge } from 'openid-client';
import { z } from 'zod';
import type { MockAccount } from './accounts.js';
import { MOCK_JWKS, signIdToken } from './idTokens.js';
import {
  authorizationQuerySchema,
  MockAuthorizationServer,
  tokenRequestSchema,
} from './MockAuthorizationServer.js';

export const GOOGLE_ISSUER = 'https://accounts.google.com';
export const MOCK_GOOGLE_CREDENTIALS = {
  clientId: 'mock-google-client-id',
  clientSecret: 'mock-google-client-secret',
};

const querySchema = authorizationQuerySchema.extend({
  client_id: z.literal(MOCK_GOOGLE_CREDENTIALS.clientId),
  scope: z.literal('openid email profile'),
  nonce: z.string(),
  code_challenge: z.string(),
  code_challenge_method: z.literal('S256'),
});

const bodySchema = tokenRequestSchema.extend({
  client_id: querySchema.shape.client_id,
  client_secret: z.literal(MOCK_GOOGLE_CREDENTIALS.clientSecret),
  code_verifier: z.string(),
});

export function createMockGoogleRouter(accounts: MockAccount[]): Router {
  const server = new MockAuthorizationServer({
    providerLabel: 'Google',
    accounts,
    querySchema,
    cancellationError: 'access_denied',
  });
  return server.router
    .get('/keys', (_request, response) => response.json(MOCK_JWKS))
    .post('/token', async (request, response) => {
      const body = bodySchema.parse(request.body);
      const { account, query } = server.redeemCode(body);
      if ((await calculatePKCECodeChallenge(body.code_verifier)) !== query.code_challenge) {
        throw new Error('code_verifier does not match code_challenge');
      }
      const idToken = await signIdToken({
        iss: GOOGLE_ISSUER,
        aud: query.client_id,
        sub: account.subject,
        nonce: query.nonce,
        name: `${account.firstName} ${account.lastName}`,
        email: account.email,
        email_verified: true,
        ...account.claims,
      });
      response.json({ access_token: randomUUID(), token_type: 'Bearer', id_token: idToken });
    });
}
