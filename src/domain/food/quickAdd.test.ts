import { createQuickPortion } from './foodLogs';
import { createQuickAddForm, validateQuickAdd } from './quickAdd';

test.each(['1', '5,000'])('%s kcal is accepted', (kcal) => {
  expect(validateQuickAdd({ kcal, name: '' }).errors).toBeUndefined();
});

test.each(['', '0', '5001'])('%j kcal is refused', (kcal) => {
  expect(validateQuickAdd({ kcal, name: '' }).errors).toEqual({
    kcal: 'Enter a number from 1 to 5,000 kcal.',
  });
});

test('a blank name becomes "Quick add"', () => {
  expect(validateQuickAdd({ kcal: '250', name: ' ' }).value?.name).toBe('Quick add');
});

test('an imported entry over the limit is saved unchanged', () => {
  const portion = { ...createQuickPortion(6200), name: 'Wedding', protein: 90 };
  expect(validateQuickAdd(createQuickAddForm(portion), portion).value).toEqual(portion);
});
