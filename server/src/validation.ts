import type { z } from 'zod';

/** Like `safeParse`, but a missing value is reported as such and not as a mismatch of types. */
export function validateInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
): z.ZodSafeParseResult<Output> {
  return schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
}
