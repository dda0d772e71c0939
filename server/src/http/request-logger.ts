import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the matched route and never the URL, headers or address, which can locate a user. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request completed',
      );
    });
    next();
  };
}
