import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { oauthOperations } from '../schemas/oauth.js';
import { completeAttempt, startAttempt } from '../services/oauth/attempts.js';
import { confirmOAuthEmail, requestOAuthEmailCode } from '../services/oauth/emailVerification.js';
import { exchangeOneTimeCode } from '../services/oauth/oneTimeCodes.js';
import { createOperationRouter } from './operationRouter.js';

/** The handlers are listed in the order in which a sign-in reaches them. */
export function createOAuthRouter(context: AppContext): Router {
  return createOperationRouter(oauthOperations, {
    startOAuth: ({ params, query }) => startAttempt(context, params.provider, query),
    handleOAuthCallback: ({ params, query }) => completeAttempt(context, params.provider, query),
    handleOAuthFormCallback: ({ params, body }) => completeAttempt(context, params.provider, body),
    exchangeOAuthCode: ({ params, body }) => exchangeOneTimeCode(context, params.provider, body),
    requestOAuthEmailCode: ({ body }) => requestOAuthEmailCode(context, body),
    confirmOAuthEmail: ({ body }) => confirmOAuthEmail(context, body),
  });
}
