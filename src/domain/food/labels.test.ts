import { createQuickPortion } from './foodLogs';
import { describePortions, formatMacros, formatPortionNames, shortenName } from './labels';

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

test('an unnamed quick add is described by its energy', () => {
  expect(describePortions([createQuickPortion(1200)])).toBe('1,200 kcal');
});

test('a long name is shortened between characters', () => {
  expect(shortenName(`a${'🥗'.repeat(80)}`)).toBe(`a${'🥗'.repeat(59)}…`);
});
