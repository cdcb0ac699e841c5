import { expect, test } from 'vitest';

import { getClientNetwork } from './rateLimit.ts';

test.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', true],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s share a limit: %s', (first, second, expected) => {
  expect(getClientNetwork(first) === getClientNetwork(second)).toBe(expected);
});
