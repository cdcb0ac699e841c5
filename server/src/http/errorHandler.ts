import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { Problem } from './problem.ts';

/** Express, its body parser and its static file server mark a client's error with `status`. */
function hasClientErrorStatus(error: unknown): error is Error & { status: number } {
  if (!(error instanceof Error && 'status' in error)) return false;
  return typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}

function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (!hasClientErrorStatus(error)) {
    return new Problem(500, 'internal_error', 'The server failed to handle the request.');
  }
  if (error.status === 413 && 'limit' in error) {
    return new Problem(413, 'body_too_large', `body exceeds ${String(error.limit)} bytes.`);
  }
  return new Problem(error.status, 'invalid_request', error.message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { details } = convertToProblem(error);
    if (details.status >= 500) logger.error({ error }, 'request failed');
    if (response.headersSent) {
      // Aborting the connection keeps a partial body from passing as a complete one.
      response.destroy();
      return;
    }
    if (details.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(details.status).type('application/problem+json').json(details);
  };
}
