import { describe, expect, it } from 'vitest';

import { loadUsdaFoods } from '../usda/loadUsdaFoods.ts';
import { loadRecipeFoods } from './loadRecipeFoods.ts';
import { readRecipeData } from './readRecipeData.ts';

const usdaFoods = loadUsdaFoods();
const data = readRecipeData();
const foods = loadRecipeFoods(usdaFoods, data);

function getFood(id) {
  return foods.find((food) => food.id === id);
}

function getServingKcal({ per100g, servingUnits }) {
  return (per100g.kcal * servingUnits[0].grams) / 100;
}

function listNames(catalogueFoods) {
  return catalogueFoods
    .flatMap((food) => [food.name, ...food.aliases])
    .map((name) => name.toLowerCase());
}

describe('the recipe catalogue', () => {
  it.each([
    ['indian', 560],
    ['international', 190],
  ])('has enough %s dishes', (region, minimumCount) => {
    const dishes = data.dishes.filter((dish) => dish.region === region);
    expect(dishes.length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('gives each name and alias to one food', () => {
    const names = listNames(foods).sort();
    expect(names.filter((name, index) => name === names[index - 1])).toEqual([]);
  });

  it('shares no name or alias with a USDA food', () => {
    const usdaNames = new Set(listNames(usdaFoods));
    expect(listNames(foods).filter((name) => usdaNames.has(name))).toEqual([]);
  });

  it('keeps every typical serving between 1 and 1,000 kcal', () => {
    const outliers = foods.filter(
      (food) => getServingKcal(food) < 1 || getServingKcal(food) > 1000,
    );
    expect(outliers).toEqual([]);
  });

  it('keeps every food at or below 600 kcal per 100 g', () => {
    expect(foods.filter((food) => food.per100g.kcal > 600)).toEqual([]);
  });

  it.each([
    ['roti', 85, 125],
    ['idli', 40, 70],
    ['dal-tadka', 130, 200],
    ['samosa', 180, 280],
    ['masala-chai', 55, 100],
    ['gulab-jamun', 120, 180],
    ['chicken-biryani', 450, 650],
  ])('puts a serving of %s between %i and %i kcal', (id, minimumKcal, maximumKcal) => {
    expect(getServingKcal(getFood(id))).toBeGreaterThanOrEqual(minimumKcal);
    expect(getServingKcal(getFood(id))).toBeLessThanOrEqual(maximumKcal);
  });

  it('tags every food named after meat or fish as non-veg', () => {
    const meatFoods = foods.filter(({ name }) => /chicken|mutton|fish|prawn|pork|beef/i.test(name));
    expect(new Set(meatFoods.map((food) => food.dietTag))).toEqual(new Set(['non_veg']));
  });

  it('tags no food named as vegetarian with egg or meat', () => {
    const vegFoods = foods.filter(({ name }) => /^(veg|vegetable|paneer|eggless) /i.test(name));
    expect(vegFoods.filter(({ dietTag }) => dietTag === 'egg' || dietTag === 'non_veg')).toEqual(
      [],
    );
  });
});
