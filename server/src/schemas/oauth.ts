import { z } from 'zod';
import { OAUTH_PROVIDER_NAMES } from '../gateways/oauth/OAuthProvider.js';
import { sessionSchema } from './auth.js';
import {
  displayNameSchema,
  emailSchema,
  localeSchema,
  secretTokenSchema,
  verificationCodeSchema,
} from './common.js';
import { defineOperation } from './operation.js';

export const oauthProviderSchema = z.enum(OAUTH_PROVIDER_NAMES).meta({ id: 'OAuthProvider' });

const providerParamsSchema = z.object({ provider: oauthProviderSchema });

const startQuerySchema = z.object({
  redirect_uri: z.string().min(1).max(500),
  state: z.string().min(1).max(500),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
});

// The provider's gateway reads the other parameters: `code` or `error`, and Apple's `user`.
const callbackParametersSchema = z.object({ state: secretTokenSchema }).catchall(z.string());

const exchangeOAuthCodeRequestSchema = z
  .object({
    code: secretTokenSchema,
    codeVerifier: z.string().min(43).max(128),
    locale: localeSchema,
  })
  .meta({ id: 'ExchangeOAuthCodeRequest' });

const oauthExchangeResultSchema = z
  .discriminatedUnion('status', [
    z
      .object({ status: z.literal('authenticated'), ...sessionSchema.shape })
      .meta({ id: 'OAuthAuthenticated' }),
    z
      .object({
        status: z.literal('email_required'),
        pendingToken: z.string(),
        email: z.string().nullable(),
        displayName: z.string().nullable(),
      })
      .meta({ id: 'OAuthEmailRequired' }),
  ])
  .meta({ id: 'OAuthExchangeResult' });

const oauthEmailCodeRequestSchema = z
  .object({ pendingToken: secretTokenSchema, email: emailSchema, locale: localeSchema })
  .meta({ id: 'OAuthEmailCodeRequest' });

const confirmOAuthEmailRequestSchema = z
  .object({
    ...oauthEmailCodeRequestSchema.shape,
    code: verificationCodeSchema,
    displayName: displayNameSchema,
  })
  .meta({ id: 'ConfirmOAuthEmailRequest' });

export const oauthOperations = {
  startOAuth: defineOperation({
    summary: "Redirect the system browser to the provider's sign-in page",
    method: 'get',
    path: '/auth/oauth/:provider/start',
    isPublic: true,
    params: providerParamsSchema,
    query: startQuerySchema,
    response: { status: 302 },
  }),
  handleOAuthCallback: defineOperation({
    summary: "Receive the provider's redirect and return to the app",
    method: 'get',
    path: '/auth/oauth/:provider/callback',
    isPublic: true,
    params: providerParamsSchema,
    query: callbackParametersSchema,
    response: { status: 303 },
  }),
  handleOAuthFormCallback: defineOperation({
    summary: "Receive the provider's form post and return to the app",
    method: 'post',
    path: '/auth/oauth/:provider/callback',
    isPublic: true,
    params: providerParamsSchema,
    body: callbackParametersSchema,
    isFormEncoded: true,
    response: { status: 303 },
  }),
  exchangeOAuthCode: defineOperation({
    summary: 'Exchange the one-time code and its PKCE verifier for a session',
    method: 'post',
    path: '/auth/oauth/:provider/exchange',
    isPublic: true,
    params: providerParamsSchema,
    body: exchangeOAuthCodeRequestSchema,
    response: { status: 200, schema: oauthExchangeResultSchema },
  }),
  requestOAuthEmailCode: defineOperation({
    summary: 'Mail a code to an address that the provider does not vouch for',
    method: 'post',
    path: '/auth/oauth/email',
    isPublic: true,
    body: oauthEmailCodeRequestSchema,
    response: { status: 202 },
  }),
  confirmOAuthEmail: defineOperation({
    summary: 'Finish a provider sign-in with a mailed code',
    method: 'post',
    path: '/auth/oauth/email/confirm',
    isPublic: true,
    body: confirmOAuthEmailRequestSchema,
    response: { status: 200, schema: sessionSchema },
  }),
};

export type StartOAuthQuery = z.infer<typeof startQuerySchema>;
export type OAuthCallbackParameters = z.infer<typeof callbackParametersSchema>;
export type ExchangeOAuthCodeRequest = z.infer<typeof exchangeOAuthCodeRequestSchema>;
export type OAuthExchangeResult = z.infer<typeof oauthExchangeResultSchema>;
export type OAuthEmailCodeRequest = z.infer<typeof oauthEmailCodeRequestSchema>;
export type ConfirmOAuthEmailRequest = z.infer<typeof confirmOAuthEmailRequestSchema>;
