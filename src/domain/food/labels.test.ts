import { createQuickPortion } from './foodLogs';
import { formatMacros, formatPortionNames } from './labels';

test('a long meal lists its first three foods', () => {
  const portions = ['Roti', 'Dal', 'Curd', 'Salad', 'Pickle'].map((name) => ({
    ...createQuickPortion(50),
    name,
  }));
  expect(formatPortionNames(portions)).toBe('Roti, Dal, Curd and 2 more');
});

test('a meal of quick adds has no macros to show', () => {
  expect(formatMacros(createQuickPortion(250))).toBeUndefined();
});
