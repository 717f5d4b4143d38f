import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { Router, type Request, type RequestHandler, type Response } from 'express';
import { ipKeyGenerator, rateLimit, type Options } from 'express-rate-limit';
import { z } from 'zod';
import type { RateLimits } from '../config.js';
import { ApiError } from '../lib/apiError.js';
import { authOperations } from '../schemas/auth.js';
import { emailSchema } from '../schemas/common.js';
import type { ErrorCode } from '../schemas/errorCodes.js';
import { parseJsonBody } from './bodyParsers.js';

interface LimiterOptions extends Partial<Options> {
  limit: number;
  windowMinutes: number;
  errorCode?: ErrorCode;
}

const signInKeySchema = z.object({ email: emailSchema });

/** Counters are in memory, so they restart with the process. Mount after the session loader. */
export function createRateLimiters({ requests, authRequests, failedSignIns }: RateLimits): Router {
  return Router()
    .use(createLimiter({ limit: requests, windowMinutes: 1, keyGenerator: getCallerKey }))
    .use('/auth', createLimiter({ limit: authRequests, windowMinutes: 15, keyGenerator: getIpKey }))
    .post(
      authOperations.signInWithEmail.path,
      parseJsonBody,
      createLimiter({
        limit: failedSignIns,
        windowMinutes: 15,
        keyGenerator: getSignInKey,
        skipSuccessfulRequests: true,
        errorCode: 'sign_in_limit_reached',
      }),
    );
}

function createLimiter({
  windowMinutes,
  errorCode = 'rate_limited',
  ...options
}: LimiterOptions): RequestHandler {
  const { limit } = options;
  const message = `Request count exceeds ${limit} per ${windowMinutes} min`;
  return rateLimit({
    ...options,
    windowMs: minutesToMilliseconds(windowMinutes),
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ApiError(errorCode, message, { limit })),
  });
}

function getIpKey(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

function getCallerKey(request: Request, response: Response): string {
  return response.locals.session?.user.id ?? getIpKey(request);
}

function getSignInKey(request: Request): string {
  const email = signInKeySchema.safeParse(request.body).data?.email ?? '';
  return `${email} ${getIpKey(request)}`;
}
