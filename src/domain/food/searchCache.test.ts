import { createFood } from '../../../test/fixtures/food';
import { addCachedSearch, type CachedSearch, findCachedFoods } from './searchCache';

const CURD = createFood('Curd', 60);

const cacheQueries = (queries: string[]) =>
  queries.reduce<CachedSearch[]>(
    (cache, query) => addCachedSearch(cache, { query, foods: [CURD] }),
    [],
  );

test('an earlier search by alias is repeated', () => {
  expect(findCachedFoods(cacheQueries(['dahi']), 'dahi')).toEqual([CURD]);
});

test('an earlier result is found by its name', () => {
  expect(findCachedFoods(cacheQueries(['dahi']), 'curd')).toEqual([CURD]);
});

test('the searches for partly typed words are dropped', () => {
  const queries = cacheQueries(['d', 'dal', 'dal f', 'dal fry']).map(({ query }) => query);
  expect(queries).toEqual(['dal fry', 'dal']);
});

test('20 searches are kept', () => {
  expect(cacheQueries(Array.from({ length: 30 }, (_, index) => `${index}x`))).toHaveLength(20);
});
