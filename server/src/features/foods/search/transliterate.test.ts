import { expect, it } from 'vitest';

import { transliterateDevanagari } from './transliterate.ts';

it.each([
  ['पनीर', 'panir'],
  ['कढ़ाई चिकन', 'kadhai chikan'],
  ['लस्सी', 'lassi'],
  ['अंडा करी', 'anda kari'],
  ['2 crêpes', '2 crêpes'],
])('writes %s as %s', (text, expected) => {
  expect(transliterateDevanagari(text)).toBe(expected);
});
