import { isWithinTypoLimit } from './typos';

test.each([
  ['rcie', 'rice'],
  ['squt', 'squat'],
  ['lungge', 'lunge'],
  ['biriyni', 'biryani'],
])('%s is a typo of %s', (queryWord, word) => {
  expect(isWithinTypoLimit(queryWord, word)).toBe(true);
});

test.each([
  ['rwo', 'row'],
  ['sqwaut', 'squat'],
  ['berianee', 'biryani'],
])('%s has too many typos for its length to be %s', (queryWord, word) => {
  expect(isWithinTypoLimit(queryWord, word)).toBe(false);
});
