import { STATUS_BY_ERROR_CODE, type ErrorCode } from '../schemas/errorCodes.js';
import type { ErrorDetails } from '../schemas/errors.js';

/** A failure that is reported to the client. `message` is technical; the app translates `code`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly status: number;
  readonly details?: ErrorDetails;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
    this.details = details;
  }
}

/** Every 404 has the same message, so that a non-member cannot tell whether a record exists. */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found', 'The resource does not exist or the caller is not a member');
}

export function requireFound<T>(record: T | undefined): T {
  if (record === undefined) throw createNotFoundError();
  return record;
}
