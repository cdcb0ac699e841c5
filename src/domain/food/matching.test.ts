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

test.each([
  ['dla', 'Dal', false],
  ['sambra', 'Sambar', true],
  ['smabra', 'Sambar', false],
  ['briyain', 'Biryani', true],
])('a longer word may have more typos: whether %j finds %j is %s', (query, name, expected) => {
  expect(filterByName([name], query, String).length > 0).toBe(expected);
});

test('a whole word ranks before a prefix', () => {
  expect(filterByName(['Dalia', 'Moong dal'], 'dal', String)).toEqual(['Moong dal', 'Dalia']);
});

test('a word with another first letter is not a typo', () => {
  expect(filterByName(['Hake'], 'cake', String)).toEqual([]);
});
