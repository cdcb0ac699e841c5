import { expect, test } from 'vitest';

import { loadRecipeFoods } from '../foods/recipes/loadRecipeFoods.ts';
import { loadUsdaFoods } from '../foods/usda/loadUsdaFoods.ts';
import { FOOD_IDS_BY_LABEL } from './labelFoods.ts';
import { readModelManifest } from './recognition/photoModel.ts';

test('the mapped labels are those of the model', async () => {
  const { labels } = await readModelManifest();
  expect(Object.keys(FOOD_IDS_BY_LABEL).sort()).toEqual(labels.toSorted());
});

test('every mapped food is seeded with a typical serving', () => {
  const usdaFoods = loadUsdaFoods();
  const seededIds = new Set(
    [...usdaFoods, ...loadRecipeFoods(usdaFoods)]
      .filter(({ servingUnits }) => servingUnits.length > 0)
      .map(({ id }) => id),
  );
  expect(
    Object.values(FOOD_IDS_BY_LABEL)
      .flat()
      .filter((id) => !seededIds.has(id)),
  ).toEqual([]);
});
