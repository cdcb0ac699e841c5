import { filterByName } from './matching';

const NAMES = ['Dal tadka', 'Palak paneer', 'Aloo paratha', 'Crème brûlée', 'Egg', 'पोहा', 'Rice'];

test.each([
  ['daal', 'Dal tadka'],
  ['tadka dal', 'Dal tadka'],
  ['panir', 'Palak paneer'],
  ['alu parata', 'Aloo paratha'],
  ['paratah', 'Aloo paratha'],
  ['palck', 'Palak paneer'],
  ['rcie', 'Rice'],
  ['eggs', 'Egg'],
  ['creme', 'Crème brûlée'],
  ['पोहा', 'पोहा'],
])('%j finds only %j', (query, expectedName) => {
  expect(filterByName(NAMES, query, String)).toEqual([expectedName]);
});

test.each(['dal rice', '(', '.*'])('%j finds nothing', (query) => {
  expect(filterByName(NAMES, query, String)).toEqual([]);
});

test('a whole word ranks before a prefix', () => {
  expect(filterByName(['Dalia', 'Moong dal'], 'dal', String)).toEqual(['Moong dal', 'Dalia']);
});

test('a word with another first letter is not a typo', () => {
  expect(filterByName(['Hake'], 'cake', String)).toEqual([]);
});
