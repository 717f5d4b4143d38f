import type { RequestHandler } from 'express';
import type { AppContext } from '../context.js';
import { ApiError } from '../lib/apiError.js';
import { resumeSession, type ActiveSession } from '../services/sessions.js';

declare module 'express-serve-static-core' {
  interface Locals {
    session?: ActiveSession;
  }
}

/** Sets `response.locals.session` if the request has a valid bearer token. */
export function createSessionLoader(context: AppContext): RequestHandler {
  return (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) response.locals.session = resumeSession(context, token);
    next();
  };
}

export const requireSession: RequestHandler = (_request, response, next) => {
  if (!response.locals.session) {
    throw new ApiError('unauthenticated', 'The session token is missing, expired or revoked');
  }
  next();
};
