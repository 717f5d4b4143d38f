import { AxiosError, isAxiosError } from 'axios';
import type { ErrorResponse } from './generated';
import { zErrorResponse } from './generated/zod.gen';

export type ApiFailure =
  | { kind: 'timeout' }
  | { kind: 'unreachable' }
  | { kind: 'rejected'; status: number; response: ErrorResponse }
  | { kind: 'unknown' };

const TIMEOUT_CODES: (string | undefined)[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];
/** What a reverse proxy answers while the server is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export function classifyFailure(error: unknown): ApiFailure {
  if (!isAxiosError<unknown>(error) || error.code === AxiosError.ERR_CANCELED) {
    return { kind: 'unknown' };
  }
  if (!error.response)
    return { kind: TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'unreachable' };

  const { status, data } = error.response;
  const body = zErrorResponse.safeParse(data);
  if (body.success) return { kind: 'rejected', status, response: body.data };
  return { kind: GATEWAY_STATUSES.includes(status) ? 'unreachable' : 'unknown' };
}

/** The server's `{ code, message, details }`, if `error` carries one. */
export function getErrorResponse(error: unknown): ErrorResponse | undefined {
  const failure = classifyFailure(error);
  return failure.kind === 'rejected' ? failure.response : undefined;
}

/** Whether the same request can succeed later. */
export function isRetryable(error: unknown): boolean {
  const failure = classifyFailure(error);
  if (failure.kind !== 'rejected') return true;
  return failure.status >= 500 || failure.response.code === 'rate_limited';
}
