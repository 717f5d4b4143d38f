import type { ErrorRequestHandler, Router } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from '../lib/apiError.js';
import { oauthOperations } from '../schemas/oauth.js';
import { completeAttempt, startAttempt } from '../services/oauth/attempts.js';
import { confirmOAuthEmail, requestOAuthEmailCode } from '../services/oauth/emailVerification.js';
import { exchangeOneTimeCode } from '../services/oauth/oneTimeCodes.js';
import { renderSignInExpiredPage } from '../templates/signInExpiredPage.js';
import { negotiateLocale } from './negotiateLocale.js';
import { createOperationRouter } from './operationRouter.js';

// An unknown state identifies no return URL, so the user reads this response in the browser.
const sendSignInExpiredPage: ErrorRequestHandler = (error: unknown, request, response, next) => {
  const isUnknownState = error instanceof ApiError && error.code === 'invalid_oauth_state';
  if (!isUnknownState || request.accepts('json', 'html') !== 'html') return next(error);
  response.status(error.status).send(renderSignInExpiredPage(negotiateLocale(request)));
};

/** The handlers are listed in the order in which a sign-in reaches them. */
export function createOAuthRouter(context: AppContext): Router {
  return createOperationRouter(context, oauthOperations, {
    startOAuth: ({ params, query }) => startAttempt(context, params.provider, query),
    handleOAuthCallback: ({ params, query }) => completeAttempt(context, params.provider, query),
    handleOAuthFormCallback: ({ params, body }) => completeAttempt(context, params.provider, body),
    exchangeOAuthCode: ({ params, body }) => exchangeOneTimeCode(context, params.provider, body),
    requestOAuthEmailCode: ({ body }) => requestOAuthEmailCode(context, body),
    confirmOAuthEmail: ({ body }) => confirmOAuthEmail(context, body),
  }).use(sendSignInExpiredPage);
}
