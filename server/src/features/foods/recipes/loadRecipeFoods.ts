import { round } from 'es-toolkit';

import type { CatalogueFood } from '../catalogueFood.ts';
import type { Composition } from './computeComposition.ts';
import { createIngredientResolver, getRecipeId } from './createIngredientResolver.ts';
import { readRecipeData, type RecipeData, type RegionalDish } from './readRecipeData.ts';

function roundNutrient(value: number): number {
  return round(value, 1);
}

function roundMicronutrient(value: number | null | undefined): number | null {
  return typeof value === 'number' ? roundNutrient(value) : null;
}

function createCatalogueFood(dish: RegionalDish, { per100g, dietTag }: Composition): CatalogueFood {
  const id = getRecipeId(dish);
  const macronutrientGrams = roundNutrient(per100g.protein + per100g.carb + per100g.fat);
  if (macronutrientGrams > 100) {
    throw new Error(
      `Recipe "${id}" has ${macronutrientGrams} g of macronutrients per 100 g: cookedGrams ${dish.cookedGrams} is too low`,
    );
  }
  return {
    id,
    name: dish.name,
    aliases: dish.aliases,
    region: dish.region,
    dietTag,
    per100g: {
      kcal: Math.round(per100g.kcal),
      protein: roundNutrient(per100g.protein),
      carb: roundNutrient(per100g.carb),
      fat: roundNutrient(per100g.fat),
      fibre: roundMicronutrient(per100g.fibre),
      ironMg: roundMicronutrient(per100g.ironMg),
      calciumMg: roundMicronutrient(per100g.calciumMg),
    },
    servingUnits: Object.entries(dish.servings).map(([label, grams]) => ({ label, grams })),
    popularity: dish.popularity,
    source: 'ritu',
  };
}

/** Returns the staples and dishes as catalogue foods, with nutrients computed from `usdaFoods`. */
export function loadRecipeFoods(
  usdaFoods: CatalogueFood[],
  data: RecipeData = readRecipeData(),
): CatalogueFood[] {
  const resolveIngredient = createIngredientResolver(data, usdaFoods);
  return [...data.staples, ...data.dishes].map((dish) =>
    createCatalogueFood(dish, resolveIngredient(getRecipeId(dish))),
  );
}
