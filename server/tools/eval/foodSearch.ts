import { searchFoods } from '../../src/features/foods/search/searchFoods.ts';
import { resolveArgumentPath } from '../../src/paths.ts';
import { runWithSeededFoods } from '../seededFoodDatabase.ts';
import { DEVELOPMENT_QUERIES_FILE, isAcceptable, readLabelledQueries } from './labelledQueries.ts';

const file = resolveArgumentPath(process.argv[2] ?? DEVELOPMENT_QUERIES_FILE);
const labelledQueries = readLabelledQueries(file);

const results = await runWithSeededFoods((pool) =>
  Promise.all(
    labelledQueries.map(async (label) => {
      const topFoods = (await searchFoods(pool, label.query)).slice(0, 3);
      return { label, topFoods, index: topFoods.findIndex((food) => isAcceptable(food, label)) };
    }),
  ),
);

const misses = results.filter(({ index }) => index === -1);
for (const { label, topFoods } of misses) {
  const names = topFoods.map(({ name, per100g }) => `${name} (${per100g.kcal} kcal)`);
  console.log(`Missed "${label.query}": ${names.join('; ') || 'no results'}`);
}

const getShare = (count: number): number => Number((count / results.length).toFixed(4));
const summary = {
  queryCount: results.length,
  top1Accuracy: getShare(results.filter(({ index }) => index === 0).length),
  top3Accuracy: getShare(results.length - misses.length),
};
console.table(summary);
console.log(JSON.stringify(summary));
