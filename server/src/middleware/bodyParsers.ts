import express, { type RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../lib/apiError.js';
import { LIMITS } from '../limits.js';
import type { Operation, UploadLimit } from '../schemas/operation.js';

export const parseJsonBody = express.json({ limit: LIMITS.jsonBodyBytes });
const parseFormBody = express.urlencoded({ limit: LIMITS.jsonBodyBytes });

export function selectBodyParser({ upload, isFormEncoded }: Operation): RequestHandler {
  if (upload) return createMultipartParser(upload);
  return isFormEncoded ? parseFormBody : parseJsonBody;
}

/** Buffers the part named `file` in memory, so that a rejected upload leaves nothing on disk. */
function createMultipartParser(uploadLimit: UploadLimit): RequestHandler {
  const parseMultipartBody = multer({
    storage: multer.memoryStorage(),
    limits: { fileSize: uploadLimit.maxBytes, files: 1, fields: 10, fieldSize: 1_024 },
  }).single('file');

  return (request, response, next) =>
    parseMultipartBody(request, response, (error?: unknown) => {
      if (error instanceof Error) {
        next(toUploadError(error, uploadLimit));
      } else if (!request.file) {
        next(new ApiError('validation_failed', 'The multipart part "file" is missing'));
      } else {
        next();
      }
    });
}

function toUploadError(error: Error, { maxBytes, tooLargeCode }: UploadLimit): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(tooLargeCode, `file exceeds ${maxBytes} bytes`, { limit: maxBytes });
  }
  // With memory storage, only the request itself can cause a failure.
  return new ApiError('validation_failed', `Invalid multipart body: ${error.message}`);
}
