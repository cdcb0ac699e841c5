import { describe, expect, it } from 'vitest';

import type { CatalogueFood } from '../catalogueFood.ts';
import { loadRecipeFoods } from './loadRecipeFoods.ts';
import { DishSchema, StapleSchema } from './recipeSchemas.ts';

function createUsdaFood(ndbNumber, per100g): CatalogueFood {
  return {
    id: `usda-${ndbNumber}`,
    name: ndbNumber,
    aliases: [],
    region: 'international',
    dietTag: null,
    per100g: {
      kcal: 0,
      protein: 0,
      carb: 0,
      fat: 0,
      fibre: 0,
      ironMg: 0,
      calciumMg: 0,
      ...per100g,
    },
    servingUnits: [],
    popularity: 3,
    source: 'usda',
  };
}

const USDA_FOODS = [
  createUsdaFood('00001', { kcal: 360, protein: 12, carb: 72, fat: 2, fibre: 10, ironMg: 4 }),
  createUsdaFood('00002', { kcal: 900, fat: 100 }),
  createUsdaFood('00003', { kcal: 60, calciumMg: 120, ironMg: null }),
  createUsdaFood('00004', { kcal: 140 }),
  createUsdaFood('00005', { kcal: 120 }),
];

const USDA_INGREDIENTS = {
  vegan: { flour: '00001', oil: '00002' },
  veg: { milk: '00003' },
  egg: { egg: '00004' },
  non_veg: { chicken: '00005' },
};

const DISH_DEFAULTS = {
  name: 'Test dish',
  ingredients: { flour: 50 },
  cookedGrams: 100,
  servings: { piece: 40 },
  popularity: 1,
};

function loadDishes(dishOverrides, usdaFoods = USDA_FOODS) {
  const dishes = dishOverrides.map((overrides) => ({
    ...DishSchema.parse({ ...DISH_DEFAULTS, ...overrides }),
    region: 'indian',
  }));
  const data = { usdaIngredients: USDA_INGREDIENTS, bases: [], staples: [], dishes };
  return loadRecipeFoods(usdaFoods, data);
}

function loadDish(overrides) {
  return loadDishes([overrides])[0];
}

describe('loadRecipeFoods', () => {
  it('divides the nutrients of the ingredients by the cooked weight', () => {
    expect(loadDish({ ingredients: { flour: 50 }, cookedGrams: 200 }).per100g).toEqual({
      kcal: 90,
      protein: 3,
      carb: 18,
      fat: 0.5,
      fibre: 2.5,
      ironMg: 1,
      calciumMg: 0,
    });
  });

  it('adds absorbed fat', () => {
    expect(loadDish({ absorbedFat: { oil: 10 } }).per100g).toMatchObject({ kcal: 270, fat: 11 });
  });

  it('uses another recipe as an ingredient at its cooked weight', () => {
    const [plate] = loadDishes([
      { name: 'Plate', ingredients: { 'flat-bread': 50 }, cookedGrams: 100 },
      { name: 'Flat bread', ingredients: { flour: 100 }, cookedGrams: 200 },
    ]);
    expect(plate.per100g.kcal).toBe(90);
  });

  it('reports a micronutrient as unknown when one ingredient lacks it', () => {
    const dish = loadDish({ ingredients: { flour: 50, milk: 50 } });
    expect(dish.per100g).toMatchObject({ ironMg: null, calciumMg: 60 });
  });

  it('reports the unknownNutrients of a recipe as unknown', () => {
    expect(loadDish({ unknownNutrients: ['fibre'] }).per100g.fibre).toBeNull();
  });

  it('uses the publishedMinerals of a staple in a dish made from it', () => {
    const staple = StapleSchema.parse({
      ...DISH_DEFAULTS,
      name: 'Millet',
      source: 'A publication',
      publishedMinerals: { calciumMg: 300 },
    });
    const dish = DishSchema.parse({ ...DISH_DEFAULTS, ingredients: { millet: 50 } });
    const data = {
      usdaIngredients: USDA_INGREDIENTS,
      bases: [],
      staples: [staple],
      dishes: [dish],
    };

    expect(loadRecipeFoods(USDA_FOODS, data)[1].per100g.calciumMg).toBe(150);
  });

  it.each([
    [{ flour: 50, oil: 5 }, 'vegan'],
    [{ flour: 50, milk: 5 }, 'veg'],
    [{ egg: 5, milk: 50 }, 'egg'],
    [{ chicken: 1, egg: 50 }, 'non_veg'],
  ])('tags %o as %s', (ingredients, expectedDietTag) => {
    expect(loadDish({ ingredients }).dietTag).toBe(expectedDietTag);
  });

  it('derives the id from the name', () => {
    expect(loadDish({ name: 'Stir-fried rice (2 eggs)' }).id).toBe('stir-fried-rice-2-eggs');
  });

  it('keeps the order of the servings', () => {
    expect(loadDish({ servings: { plate: 250, katori: 150 } }).servingUnits).toEqual([
      { label: 'plate', grams: 250 },
      { label: 'katori', grams: 150 },
    ]);
  });

  it('rejects an unknown ingredient', () => {
    expect(() => loadDish({ ingredients: { flor: 5 } })).toThrow(
      'Unknown ingredient "flor": test-dish > flor',
    );
  });

  it('rejects an unknown NDB number', () => {
    expect(() => loadDishes([{}], USDA_FOODS.slice(1))).toThrow(
      'Ingredient "flour" has unknown NDB number 00001',
    );
  });

  it('rejects a recipe cycle', () => {
    const dishes = [
      { name: 'First', ingredients: { second: 5 } },
      { name: 'Second', ingredients: { first: 5 } },
    ];
    expect(() => loadDishes(dishes)).toThrow('Recipe cycle: first > second > first');
  });

  it.each(['Test dish', 'Flour'])('rejects the duplicate name %s', (name) => {
    expect(() => loadDishes([{}, { name }])).toThrow('Duplicate ingredient key');
  });

  it('rejects a cooked weight below the weight of the macronutrients', () => {
    expect(() => loadDish({ cookedGrams: 40 })).toThrow('cookedGrams 40 is too low');
  });
});
