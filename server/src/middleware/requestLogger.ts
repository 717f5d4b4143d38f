import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern instead of the URL, which can hold a feed, invite or OAuth token. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          userId: response.locals.session?.user.id,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}
