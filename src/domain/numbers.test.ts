import { formatNumber, parseDecimal, validateNumber } from './numbers';

test.each([
  ['64,5', 64.5],
  ['64.5', 64.5],
  [' 64.5 ', 64.5],
  ['3,000', 3000],
  ['1,250.5', 1250.5],
  ['0,250', 0.25],
  ['.5', 0.5],
])('parseDecimal reads %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'abc', '-5', '1e3', '1,2,3', '0x10', 'Infinity'])(
  'parseDecimal refuses %j',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each([
  [1801, 0, '1,801'],
  [1234567.25, 1, '1,234,567.3'],
  [180.0, 1, '180'],
  [-1200, 0, '-1,200'],
])('formatNumber(%d, %d) is %s', (value, decimalCount, expected) => {
  expect(formatNumber(value, decimalCount)).toBe(expected);
});

test('an out-of-range number gives an error that states the range', () => {
  expect(validateNumber('0', { min: 1, max: 3000 }, { unit: 'g' }).error).toBe(
    'Enter a number from 1 to 3,000 g.',
  );
});
