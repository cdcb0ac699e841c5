import { range } from 'es-toolkit';

import { toDisplayValue, toMetricValue, UNITS, validateQuantity } from './units';

test.each([UNITS.imperial.weight, UNITS.imperial.volume])(
  'a value typed in $symbol reads back unchanged',
  (unit) => {
    const typedValues = range(10, 7000).map((tenths) => tenths / 10);

    expect(typedValues.map((value) => toDisplayValue(toMetricValue(value, unit), unit))).toEqual(
      typedValues,
    );
  },
);

test('limits are stated in the unit of entry', () => {
  expect(validateQuantity('10', { min: 25, max: 350 }, UNITS.imperial.weight).error).toBe(
    'Enter a number from 56 to 771 lb.',
  );
});
