import { describe, expect, it } from 'vitest';

import { compareWithReference } from './compareWithReference.ts';
import { parseReferenceTable } from './parseReferenceTable.ts';

function compareFood(kcal, referenceRows) {
  const food = { name: 'Bean stew', aliases: ['ragout'], per100g: { kcal } };
  const csvText = ['name,kcal,quality_flags', ...referenceRows].join('\n');
  return compareWithReference([food], parseReferenceTable(csvText));
}

describe('compareWithReference', () => {
  it.each(['"Stew, beans"', 'Winter pot (Ragout)'])('matches the reference name %s', (name) => {
    expect(compareFood(110, [`${name},100,`])).toMatchObject([{ relativeDifference: 0.1 }]);
  });

  it('does not match a name with an extra word', () => {
    expect(compareFood(100, ['Lamb and bean stew,100,'])).toEqual([]);
  });

  it('ignores flagged rows', () => {
    expect(compareFood(100, ['Bean stew,700,frying_oil'])).toEqual([]);
  });

  it('compares with the median of several matches', () => {
    const [comparison] = compareFood(100, ['Bean stew,80,', 'Ragout,90,', 'Ragout,400,']);
    expect(comparison.referenceKcal).toBe(90);
  });

  it.each([
    [150, 100, true],
    [360, 300, false],
    [20, 10, false],
  ])('classifies %i kcal against %i kcal as outlier: %s', (kcal, referenceKcal, isOutlier) => {
    expect(compareFood(kcal, [`Bean stew,${referenceKcal},`])).toMatchObject([{ isOutlier }]);
  });
});

describe('parseReferenceTable', () => {
  it('names the row whose kcal is not a number', () => {
    expect(() => parseReferenceTable('name,kcal\nStew,n/a')).toThrow('Invalid reference row 1');
  });
});
