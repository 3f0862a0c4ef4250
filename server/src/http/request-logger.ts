import type { Request, RequestHandler } from 'express';
import type { Logger } from 'pino';

function getRoutePattern(request: Request): string | undefined {
  const route = request.route as { path: string } | undefined;
  return route?.path;
}

/** Logs the route's pattern and never the URL or headers, which carry pay links and tokens. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'request',
      );
    });
    next();
  };
}
