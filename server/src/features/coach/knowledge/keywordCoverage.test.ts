import { expect, it } from 'vitest';

import { indexKeywords } from './keywordCoverage.ts';

const measureCoverage = indexKeywords([
  ['what is a deload', 'what is a deload week', 'what is tempo'],
  ['explain bmr', 'what is metabolism'],
  ['what is stretching for'],
]);

it('ranks a rare keyword above the common words of a question', () => {
  const coverages = measureCoverage('what is bmr');

  expect(coverages.indexOf(Math.max(...coverages))).toBe(1);
});

it('matches an inflected word', () => {
  expect(measureCoverage('stretches')).toEqual(measureCoverage('stretching'));
});

it('lowers the coverage of a query with an unknown word', () => {
  expect(measureCoverage('tempo traveller')[0]).toBe(measureCoverage('tempo')[0] / 2);
});
