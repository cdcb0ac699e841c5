import { STATUS_CODES } from 'node:http';

import { z } from 'zod';

import { validateInput } from '../validation.ts';
import { InstantSchema } from './fields.ts';

const MAX_FIELD_ERROR_COUNT = 20;

/** An RFC 9457 problem details document. */
export const ProblemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    /** With `invalid_request`: each invalid field, by its dotted path. */
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
    /** With `clock_skew`. */
    serverTime: InstantSchema.optional(),
    /** With `quota_exceeded`. */
    resetsAt: InstantSchema.optional(),
    /** With `rate_limited`; repeats the `Retry-After` header. */
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

export type ProblemDetails = z.output<typeof ProblemSchema>;

type ProblemExtensions = Omit<ProblemDetails, 'title' | 'status' | 'code' | 'detail'>;

/** An error that is sent to the client as problem details. */
export class Problem extends Error {
  readonly details: ProblemDetails;

  constructor(status: number, code: string, detail: string, extensions: ProblemExtensions = {}) {
    super(detail);
    this.details = { title: STATUS_CODES[status] ?? 'Error', status, code, detail, ...extensions };
  }
}

/** Parses `input`, or throws a 400 problem that names each invalid field. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = validateInput(schema, input);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, MAX_FIELD_ERROR_COUNT)
    .map(({ path, message }) => ({ field: path.join('.') || 'body', message }));
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  throw new Problem(400, 'invalid_request', detail, { errors });
}
