import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';

import { Problem } from './problem.ts';

/** Express and its static file server mark a client's error with `status`. */
function hasClientErrorStatus(error: unknown): error is Error & { status: number } {
  if (!(error instanceof Error && 'status' in error)) return false;
  return typeof error.status === 'number' && error.status >= 400 && error.status < 500;
}

/** A stream to the response fails with this code when the client closes the connection. */
function isClientDisconnection(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_STREAM_PREMATURE_CLOSE';
}

function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (hasClientErrorStatus(error))
    return new Problem(error.status, 'invalid_request', error.message);
  return new Problem(500, 'internal_error', 'The server failed to handle the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    if (response.destroyed && isClientDisconnection(error)) return;
    const { details } = convertToProblem(error);
    // The `detail` of a 5xx problem is the server's own text, and quotes no input.
    if (details.status >= 500) logger.error({ error, detail: details.detail }, 'request failed');
    if (response.headersSent) {
      // Aborting the connection keeps a partial body from passing as a complete one.
      response.destroy();
      return;
    }
    // A media file's year-long lifetime may already be set.
    response.set('Cache-Control', 'no-store');
    if (details.status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.status(details.status).type('application/problem+json').json(details);
  };
}
