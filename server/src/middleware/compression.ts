import compression from 'compression';
import type { RequestHandler } from 'express';

// A smaller body takes at most three packets, so compressing it would save no round trip.
const MIN_BODY_BYTES = 4096;

/** Compresses JSON only: photos are compressed already, and the feed is for third-party clients. */
export const compressJsonResponses: RequestHandler = compression({
  threshold: MIN_BODY_BYTES,
  filter: (_request, response) =>
    response.get('Content-Type')?.startsWith('application/json') ?? false,
});
