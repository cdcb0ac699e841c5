import { expect, it } from 'vitest';

import { createTestServer } from '../../../test/testServer.ts';
import {
  DEVELOPMENT_QUERIES_FILE,
  isAcceptable,
  readLabelledQueries,
} from '../../../tools/eval/labelledQueries.ts';
import { applySeeds } from '../../db/seed.ts';
import { searchFoods } from './search/searchFoods.ts';
import { foodSeed } from './seed.ts';

const { database, dependencies } = await createTestServer();
await applySeeds(database, [foodSeed]);

it('has an acceptable food in the top 3 for 98% of the development queries', async () => {
  const labelledQueries = readLabelledQueries(DEVELOPMENT_QUERIES_FILE);
  const missedQueries = [];

  for (const label of labelledQueries) {
    const topFoods = (await searchFoods(dependencies.pool, label.query)).slice(0, 3);
    if (!topFoods.some((food) => isAcceptable(food, label))) missedQueries.push(label.query);
  }

  expect(missedQueries.length, missedQueries.join(', ')).toBeLessThan(
    0.02 * labelledQueries.length,
  );
});
