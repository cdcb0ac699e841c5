import { describe, expect, it } from 'vitest';

import { deriveDietTag } from './classifyRecord.ts';
import { loadUsdaFoods } from './loadUsdaFoods.ts';
import { readCommonFoods } from './readCommonFoods.ts';
import { toServingUnits } from './toServingUnits.ts';

describe('loadUsdaFoods', () => {
  const foodsById = new Map(loadUsdaFoods().map((food) => [food.id, food]));

  it('loads every food of SR28', () => {
    expect(foodsById.size).toBe(8789);
  });

  it("gives a common food a readable name and keeps USDA's nutrients", () => {
    expect(foodsById.get('usda-09040')).toMatchObject({
      name: 'Banana',
      aliases: expect.arrayContaining(['kela', 'Bananas, raw']),
      per100g: { kcal: 89, protein: 1.09, carb: 22.84, fat: 0.33, ironMg: 0.26, calciumMg: 5 },
    });
  });

  it('keeps an unmeasured nutrient unknown', () => {
    expect(foodsById.get('usda-09523').per100g.fibre).toBeNull();
  });

  it('uses every line of the common foods file', () => {
    const loadedNames = readCommonFoods().map(
      (food) => foodsById.get(`usda-${food.ndbNumber}`)?.name,
    );

    expect(loadedNames).toEqual(readCommonFoods().map(({ name }) => name));
  });

  it.each(['Babyfood,', 'Beef, chuck,'])('ranks every "%s" food last', (prefix) => {
    const matches = [...foodsById.values()].filter(
      ({ name }) => name.startsWith(prefix) && /Babyfood|separable/.test(name),
    );

    expect(new Set(matches.map(({ popularity }) => popularity))).toEqual(new Set([5]));
  });
});

describe('toServingUnits', () => {
  it.each([
    ['.5 cup, chopped', 78, { label: 'cup (chopped)', grams: 156 }],
    ['3 cookies', 33, { label: 'cookie', grams: 11 }],
    ['1 slice, (4" dia x 1/8" thick)', 23, { label: 'slice', grams: 23 }],
    ['3 oz', 85, { label: 'serving (3 oz)', grams: 85 }],
  ])('converts "%s"', (description, grams, expected) => {
    expect(toServingUnits([{ description, grams }])).toEqual([expected]);
  });

  it('omits measures that are not servings', () => {
    const measures = [
      { description: '1 lb', grams: 454 },
      { description: '1 roast', grams: 1515 },
    ];

    expect(toServingUnits(measures)).toEqual([]);
  });
});

describe('deriveDietTag', () => {
  it.each([
    ['1100', 'Okra, raw', 'vegan'],
    ['1100', 'Eggplant, raw', 'vegan'],
    ['0100', 'Cheese, edam', 'veg'],
    ['2000', 'Noodles, egg, dry', 'egg'],
    ['1600', 'Beans, baked, canned, with pork', 'non_veg'],
    ['1800', 'Cake, white', null],
  ])('tags group %s, "%s" as %s', (foodGroup, description, expected) => {
    expect(deriveDietTag({ foodGroup, description })).toBe(expected);
  });
});
