import { createHash } from 'node:crypto';

import type { Movement } from '../motion/movement.ts';

/** Increment after a change to the renderer that alters its output; every clip is then stale. */
const STYLE_VERSION = 1;
const HASH_LENGTH = 10;
const HASHED_DECIMAL_COUNT = 4;

/** Sorts keys and rounds numbers, so that only a change of value changes the hash. */
function canonicalizeValue(_key: string, value: unknown): unknown {
  if (typeof value === 'number') return Number(value.toFixed(HASHED_DECIMAL_COUNT));
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => (first < second ? -1 : 1)),
  );
}

export function hashMovement(movement: Movement): string {
  const content = JSON.stringify([STYLE_VERSION, movement], canonicalizeValue);
  return createHash('sha256').update(content).digest('hex').slice(0, HASH_LENGTH);
}
