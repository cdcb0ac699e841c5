import { describe, expect, test } from 'vitest';

import { createCatalogueFood } from '../../../test/foods.ts';
import type { DietTag } from '../foods/catalogueFood.ts';
import { type MemberContext, proposeCandidates } from './candidates.ts';
import { findSimilarMeal } from './findSimilarMeal.ts';

const DIET_TAGS: Record<string, DietTag> = {
  'butter-chicken': 'non_veg',
  'chicken-biryani': 'non_veg',
  'egg-biryani': 'egg',
  'veg-biryani': 'veg',
  'paneer-butter-masala': 'veg',
  'dal-tadka': 'vegan',
  roti: 'vegan',
  idli: 'vegan',
  poha: 'vegan',
};

const foodsById = new Map(
  Object.entries(DIET_TAGS).map(([id, dietTag]) => [
    id,
    { ...createCatalogueFood({ name: id, dietTag }), barcode: null, ownerId: null, brand: null },
  ]),
);

function createProposal(
  probabilities: Record<string, number>,
  {
    isFood = true,
    regionLabels = [] as string[],
    ...member
  }: Partial<MemberContext> & { isFood?: boolean; regionLabels?: string[] } = {},
) {
  const predictions = Object.entries(probabilities).map(([label, probability]) => ({
    label,
    probability,
  }));
  const { candidates, ...flags } = proposeCandidates(
    { isFood, predictions, regionLabels },
    { diet: 'non_veg', foodsById, usualPortions: new Map(), similarMeal: undefined, ...member },
  );
  return {
    ...flags,
    candidates,
    foodIds: candidates.map(({ foodId }) => foodId),
    itemIds: candidates.filter(({ role }) => role === 'item').map(({ foodId }) => foodId),
  };
}

describe('items', () => {
  test('a confident label is the only item', () => {
    expect(createProposal({ idli: 0.9, poha: 0.05 })).toMatchObject({
      itemIds: ['idli'],
      isUnsure: false,
    });
  });

  test('an improbable best label is unsure', () => {
    expect(createProposal({ idli: 0.3, poha: 0.25 })).toMatchObject({
      itemIds: ['idli'],
      isUnsure: true,
    });
  });

  test('a dish in a region is added to a confident label', () => {
    const { itemIds } = createProposal(
      { chapati: 0.6, dal_tadka: 0.1 },
      { regionLabels: ['dal_tadka'] },
    );
    expect(itemIds).toEqual(['roti', 'dal-tadka']);
  });

  test('dishes in several regions replace an unsure label, even from outside the best five', () => {
    const { itemIds } = createProposal(
      { idli: 0.3, poha: 0.2, biryani: 0.1, butter_chicken: 0.1, chapati: 0.1, dal_tadka: 0.01 },
      { regionLabels: ['chapati', 'dal_tadka'] },
    );
    expect(itemIds).toEqual(['roti', 'dal-tadka']);
  });

  test('a label whose food was deleted from the catalogue is skipped', () => {
    expect(createProposal({ samosa: 0.6, poha: 0.3 }).foodIds).toEqual(['poha']);
  });
});

describe('diet', () => {
  test('decides a close call', () => {
    const { foodIds } = createProposal(
      { butter_chicken: 0.5, paneer_butter_masala: 0.4 },
      { diet: 'veg' },
    );
    expect(foodIds).toEqual(['paneer-butter-masala', 'butter-chicken']);
  });

  test('does not overrule a clear result', () => {
    const { foodIds } = createProposal(
      { butter_chicken: 0.9, paneer_butter_masala: 0.1 },
      { diet: 'veg' },
    );
    expect(foodIds[0]).toBe('butter-chicken');
  });

  test('selects the recipe and variants of a dish', () => {
    expect(createProposal({ biryani: 0.9 }, { diet: 'eggetarian' }).candidates).toMatchObject([
      { foodId: 'veg-biryani', variants: [{ id: 'egg-biryani' }] },
    ]);
  });

  test('gives a vegan the meatless recipe of a dish that has no vegan one', () => {
    expect(createProposal({ biryani: 0.9 }, { diet: 'vegan' }).foodIds).toEqual(['veg-biryani']);
  });
});

test('the most logged recipe of a dish comes first', () => {
  const usualPortions = new Map([['egg-biryani', { grams: 220, logCount: 4 }]]);
  expect(createProposal({ biryani: 0.9 }, { usualPortions }).foodIds).toEqual(['egg-biryani']);
});

describe('a remembered meal', () => {
  const similarMeal = { items: [{ foodId: 'poha', grams: 180 }], similarity: 0.8 };

  test('comes first and is not repeated as an alternative', () => {
    const { foodIds } = createProposal({ idli: 0.9, poha: 0.05 }, { similarMeal });
    expect(foodIds).toEqual(['poha', 'idli']);
  });

  test('is offered for a photo that the model takes for non-food', () => {
    expect(createProposal({ idli: 0.1 }, { similarMeal, isFood: false }).itemIds).toEqual(['poha']);
  });

  test('is ignored once all of its foods are deleted', () => {
    const deletedMeal = { ...similarMeal, items: [{ foodId: 'deleted', grams: 100 }] };
    expect(createProposal({ idli: 0.9 }, { similarMeal: deletedMeal })).toMatchObject({
      itemIds: ['idli'],
      isRemembered: false,
    });
  });
});

describe('findSimilarMeal', () => {
  function findFoodId(embeddingsByFoodId: Record<string, number[]>) {
    const meals = Object.entries(embeddingsByFoodId).map(([foodId, embedding]) => ({
      embedding: Int8Array.from(embedding),
      items: [{ foodId, grams: 100 }],
    }));
    return findSimilarMeal(Int8Array.of(100, 0), meals)?.items[0].foodId;
  }

  test('returns nothing for dissimilar meals', () => {
    expect(findFoodId({ distant: [30, 100] })).toBeUndefined();
  });

  test('prefers a clearly closer meal to a newer one', () => {
    expect(findFoodId({ newer: [100, 80], older: [100, 0] })).toBe('older');
  });

  test('prefers the newer of two almost equally close meals', () => {
    expect(findFoodId({ newer: [100, 10], older: [100, 0] })).toBe('newer');
  });
});
