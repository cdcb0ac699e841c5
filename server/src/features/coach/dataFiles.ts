import { readFileSync } from 'node:fs';

import { parse } from 'yaml';
import type { z } from 'zod';

import { resolveServerPath } from '../../paths.ts';

export function resolveDataPath(...segments: string[]): string {
  return resolveServerPath('data/coach', ...segments);
}

/** Reads and validates a YAML file. `relativePath` is relative to `data/coach`. */
export function readDataFile<Schema extends z.ZodType>(
  relativePath: string,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(parse(readFileSync(resolveDataPath(relativePath), 'utf8')));
  if (!result.success)
    throw new Error(`Invalid data/coach/${relativePath}`, { cause: result.error });
  return result.data;
}
