import { generateKeyPairSync, randomUUID } from 'node:crypto';
import type { Router } from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { MockAccount } from './accounts.js';
import { MOCK_JWKS, signIdToken } from './idTokens.js';
import {
  authorizationQuerySchema,
  MockAuthorizationServer,
  tokenRequestSchema,
} from './MockAuthorizationServer.js';

const MAX_CLIENT_SECRET_LIFETIME_SECONDS = 15_777_000;
const clientKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

export const APPLE_ISSUER = 'https://appleid.apple.com';
export const MOCK_APPLE_CREDENTIALS = {
  clientId: 'app.kabino.sign-in',
  teamId: 'MOCKTEAMID',
  keyId: 'MOCKKEYID1',
  privateKey: clientKeyPair.privateKey,
};

const clientSchema = z.object({
  client_id: z.literal(MOCK_APPLE_CREDENTIALS.clientId),
  client_secret: z.string(),
});

const querySchema = authorizationQuerySchema.extend({
  client_id: clientSchema.shape.client_id,
  response_mode: z.literal('form_post'),
  scope: z.literal('name email'),
  nonce: z.string(),
});

const revocationSchema = z.object({
  token: z.string(),
  token_type_hint: z.literal('refresh_token'),
});

export class MockApple {
  readonly router: Router;
  /** Subjects that have consented and whose consent has not been revoked. */
  readonly authorizedSubjects = new Set<string>();
  private readonly subjectsByRefreshToken = new Map<string, string>();
  private readonly server: MockAuthorizationServer<z.infer<typeof querySchema>>;

  constructor(accounts: MockAccount[]) {
    this.server = new MockAuthorizationServer({
      providerLabel: 'Apple',
      accounts,
      querySchema,
      cancellationError: 'user_cancelled_authorize',
      getExtraParameters: (account) => this.recordConsent(account),
    });
    this.router = this.server.router
      .get('/keys', (_request, response) => response.json(MOCK_JWKS))
      .post('/token', async (request, response) => {
        await verifyClientSecret(request.body);
        response.json(await this.issueTokens(request.body));
      })
      .post('/revoke', async (request, response) => {
        await verifyClientSecret(request.body);
        this.revokeConsent(revocationSchema.parse(request.body).token);
        response.end();
      });
  }

  /** Returns the `user` parameter at first consent only. */
  private recordConsent(account: MockAccount): Record<string, string> {
    const { subject, firstName, lastName, email } = account;
    if (this.authorizedSubjects.has(subject)) return {};
    this.authorizedSubjects.add(subject);
    return { user: JSON.stringify({ name: { firstName, lastName }, email }) };
  }

  private revokeConsent(refreshToken: string): void {
    const subject = this.subjectsByRefreshToken.get(refreshToken);
    if (subject !== undefined) this.authorizedSubjects.delete(subject);
  }

  private async issueTokens(body: unknown): Promise<object> {
    const { account, query } = this.server.redeemCode(tokenRequestSchema.parse(body));
    const refreshToken = randomUUID();
    this.subjectsByRefreshToken.set(refreshToken, account.subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdToken({
        iss: APPLE_ISSUER,
        aud: query.client_id,
        sub: account.subject,
        nonce: query.nonce,
        email: account.email,
        email_verified: 'true',
        ...account.claims,
      }),
    };
  }
}

async function verifyClientSecret(body: unknown): Promise<void> {
  const { client_secret: clientSecret } = clientSchema.parse(body);
  const { payload, protectedHeader } = await jwtVerify(clientSecret, clientKeyPair.publicKey, {
    algorithms: ['ES256'],
    issuer: MOCK_APPLE_CREDENTIALS.teamId,
    subject: MOCK_APPLE_CREDENTIALS.clientId,
    audience: APPLE_ISSUER,
  });
  if (protectedHeader.kid !== MOCK_APPLE_CREDENTIALS.keyId) {
    throw new Error(`client_secret "kid" header must be ${MOCK_APPLE_CREDENTIALS.keyId}`);
  }
  const { iat, exp } = z.object({ iat: z.number(), exp: z.number() }).parse(payload);
  if (exp - iat > MAX_CLIENT_SECRET_LIFETIME_SECONDS) {
    throw new Error(`client_secret lifetime exceeds ${MAX_CLIENT_SECRET_LIFETIME_SECONDS} seconds`);
  }
}
