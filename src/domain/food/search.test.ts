import { createFood, createFoodLog } from '../../../test/fixtures/food';
import { createFoodLibrary, proposeChoice } from './library';
import { filterByName } from './matching';
import { addCachedSearch, type CachedSearch, findCachedFoods } from './searchCache';
import { mergeSearchResults } from './searchResults';
import type { FoodChoice } from './types';

const TODAY = '2027-05-04';
const DAL = createFood('Dal tadka', 112);
const POHA = createFood('Poha', 160);
const CURD = createFood('Curd', 60);

const listNames = (choices: FoodChoice[]) => choices.map((choice) => choice.food.name);

describe('filterByName', () => {
  const names = [
    'Dal tadka',
    'Palak paneer',
    'Aloo paratha',
    'Crème brûlée',
    'Egg',
    'पोहा',
    'Rice',
  ];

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
    expect(filterByName(names, query, String)).toEqual([expectedName]);
  });

  test.each(['dal rice', '(', '.*'])('%j finds nothing', (query) => {
    expect(filterByName(names, query, String)).toEqual([]);
  });

  test('a whole word ranks before a prefix', () => {
    expect(filterByName(['Dalia', 'Moong dal'], 'dal', String)).toEqual(['Moong dal', 'Dalia']);
  });
});

describe('createFoodLibrary', () => {
  test('a food that is eaten often ranks before one that was eaten once, later', () => {
    const logs = ['2027-05-01', '2027-05-02'].map((date) => createFoodLog(date, 'lunch', DAL));
    const { recent } = createFoodLibrary([...logs, createFoodLog(TODAY, 'lunch', POHA)], [], TODAY);
    expect(listNames(recent)).toEqual(['Dal tadka', 'Poha']);
  });

  test('the foods of the target meal rank first', () => {
    const logs = [
      createFoodLog('2027-05-02', 'breakfast', POHA),
      createFoodLog(TODAY, 'lunch', DAL),
    ];
    expect(listNames(createFoodLibrary(logs, [], TODAY, 'breakfast').recent)[0]).toBe('Poha');
  });

  test('her last portion is proposed', () => {
    const logs = [
      createFoodLog('2027-05-02', 'lunch', DAL, 300),
      createFoodLog(TODAY, 'lunch', DAL, 75),
    ];
    expect(proposeChoice(DAL, createFoodLibrary(logs, [], TODAY)).amount.grams).toBe(75);
  });

  test('the energy that she typed for a product is remembered', () => {
    const library = createFoodLibrary(
      [createFoodLog(TODAY, 'snack', createFood('Puffs', 400))],
      [],
      TODAY,
    );
    expect(proposeChoice(createFood('Puffs', null), library).food.per100g.kcal).toBe(400);
  });

  test('a deleted custom food is not offered', () => {
    const log = createFoodLog(TODAY, 'snack', createFood('Laddoo', 410, { source: 'member' }));
    expect(createFoodLibrary([log], [], TODAY).recent).toEqual([]);
  });
});

describe('mergeSearchResults', () => {
  const library = createFoodLibrary(
    [DAL, CURD].map((food) => createFoodLog(TODAY, 'lunch', food)),
    [],
    TODAY,
  );

  test('her food comes first and is listed once', () => {
    const { own, catalogue } = mergeSearchResults(
      library,
      [createFood('Dal fry', 130), DAL],
      'dal',
    );
    expect([listNames(own), listNames(catalogue)]).toEqual([['Dal tadka'], ['Dal fry']]);
  });

  test('her food is found through a catalogue alias', () => {
    expect(listNames(mergeSearchResults(library, [CURD], 'dahi').own)).toEqual(['Curd']);
  });

  test('a corrected catalogue value replaces the logged one for new entries', () => {
    const { own } = mergeSearchResults(library, [createFood('Dal tadka', 99)], 'dal');
    expect(own[0]?.food.per100g.kcal).toBe(99);
  });
});

describe('the search cache', () => {
  const cacheQueries = (queries: string[]) =>
    queries.reduce<CachedSearch[]>(
      (cache, query) => addCachedSearch(cache, { query, foods: [CURD] }),
      [],
    );

  test('repeats an earlier search by alias', () => {
    expect(findCachedFoods(cacheQueries(['dahi']), 'dahi')).toEqual([CURD]);
  });

  test('finds an earlier result by its name', () => {
    expect(findCachedFoods(cacheQueries(['dahi']), 'curd')).toEqual([CURD]);
  });

  test('drops the searches for partly typed words', () => {
    const queries = cacheQueries(['d', 'dal', 'dal f', 'dal fry']).map(({ query }) => query);
    expect(queries).toEqual(['dal fry', 'dal']);
  });

  test('keeps 20 searches', () => {
    expect(cacheQueries(Array.from({ length: 30 }, (_, index) => `${index}x`))).toHaveLength(20);
  });
});
