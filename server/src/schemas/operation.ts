import type { z } from 'zod';
import type { ErrorCode } from './errorCodes.js';

export interface UploadLimit {
  maxBytes: number;
  tooLargeCode: ErrorCode;
}

/**
 * One HTTP operation. The same declaration validates requests and generates openapi.json, where its
 * key in the operations object of its resource becomes the operationId.
 */
export interface Operation {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax, such as `/stays/:id`. */
  path: string;
  /** An operation requires a session token unless it is declared public. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** JSON, unless `upload` or `isFormEncoded` is set. */
  body?: z.ZodObject;
  /** Makes the request multipart: the fields of `body` and one file part named `file`. */
  upload?: UploadLimit;
  isFormEncoded?: true;
  /** The success response: JSON if it has `schema`, raw if it has `contentType`, else empty. */
  response: { status: number; schema?: z.ZodType; contentType?: string };
}

/** Preserves the literal type of `operation`, from which its handler's types are inferred. */
export function defineOperation<const T extends Operation>(operation: T): T {
  return operation;
}
