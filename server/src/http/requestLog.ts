import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Logs one line per request. It holds the route's pattern and not the URL, whose ids and query
 * string are health data (`/records/cycleDay/2026-03-01`).
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const entry = {
        method: request.method,
        route: (request.route as { path: string } | undefined)?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      };
      logger.info(entry, response.writableFinished ? 'request completed' : 'request aborted');
    });
    next();
  };
}
