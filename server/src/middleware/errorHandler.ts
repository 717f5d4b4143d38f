import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../lib/apiError.js';
import { LIMITS } from '../limits.js';
import type { ErrorResponse } from '../schemas/errors.js';

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    const { status, code, message, details } = toApiError(error);
    if (status >= 500) logger.error({ err: error, code }, 'Request failed');
    if (response.headersSent) return next(error);
    response.status(status).json({ code, message, details } satisfies ErrorResponse);
  };
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isClientError(error)) return new ApiError('internal_error', 'Internal server error');
  if (error.status === 413) {
    const limit = LIMITS.jsonBodyBytes;
    return new ApiError('payload_too_large', `Request body exceeds ${limit} bytes`, { limit });
  }
  return new ApiError('validation_failed', `Malformed request: ${error.message}`);
}

/** Express and its body parsers report a malformed request as an error with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return (
    error instanceof Error &&
    'status' in error &&
    typeof error.status === 'number' &&
    error.status >= 400 &&
    error.status < 500
  );
}
