/** A failed request. It holds neither the token nor the request body. */
export class ApiError extends Error {
  constructor(
    /** Null when no response arrived. */
    readonly status: number | null,
    /** The problem's machine-readable code. */
    readonly code: string,
    detail: string,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(detail);
    this.name = 'ApiError';
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

/** True for the failures that screens show as "Needs connection". */
export function isConnectionError(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    (error.status === null || error.status === 408 || error.status >= 500)
  );
}

/** True when the server refused the request's content, so that a retry cannot succeed. */
export function isRejection(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    !isConnectionError(error) &&
    error.status !== 401 &&
    error.status !== 429
  );
}
