import { createFood, createFoodLog } from '../../../test/fixtures/food';
import { createFoodLibrary } from './library';
import { mergeSearchResults } from './searchResults';
import type { FoodChoice } from './types';

const TODAY = '2027-05-04';
const DAL = createFood('Dal tadka', 112);
const CURD = createFood('Curd', 60);

const listNames = (choices: FoodChoice[]) => choices.map((choice) => choice.food.name);

const library = createFoodLibrary(
  [DAL, CURD].map((food) => createFoodLog(TODAY, 'lunch', food)),
  [],
  TODAY,
);

test('her food comes first and is listed once', () => {
  const { own, catalogue } = mergeSearchResults(library, [createFood('Dal fry', 130), DAL], 'dal');
  expect([listNames(own), listNames(catalogue)]).toEqual([['Dal tadka'], ['Dal fry']]);
});

test('her food is found through a catalogue alias', () => {
  expect(listNames(mergeSearchResults(library, [CURD], 'dahi').own)).toEqual(['Curd']);
});

test('a corrected catalogue value replaces the logged one for new entries', () => {
  const { own } = mergeSearchResults(library, [createFood('Dal tadka', 99)], 'dal');
  expect(own[0]?.food.per100g.kcal).toBe(99);
});
