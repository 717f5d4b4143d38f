import type { Router } from 'express';
import type { AppContext } from '../context.js';
import { authOperations } from '../schemas/auth.js';
import {
  confirmPasswordReset,
  confirmSignUp,
  requestPasswordReset,
  requestSignUpCode,
  signInWithEmail,
} from '../services/emailAuth.js';
import { revokeSession } from '../services/sessions.js';
import { createOperationRouter } from './operationRouter.js';

export function createAuthRouter(context: AppContext): Router {
  return createOperationRouter(context, authOperations, {
    requestSignUpCode: ({ body }) => requestSignUpCode(context, body),
    confirmSignUp: ({ body }) => confirmSignUp(context, body),
    requestPasswordReset: ({ body }) => requestPasswordReset(context, body),
    confirmPasswordReset: ({ body }) => confirmPasswordReset(context, body),
    signInWithEmail: ({ body }) => signInWithEmail(context, body),
    signOut: ({ sessionId }) => revokeSession(context.db, sessionId),
  });
}
