import { sumBy } from 'es-toolkit';

import type { CatalogueFood, DietTag } from '../catalogueFood.ts';
import type { Recipe, Staple } from './recipeSchemas.ts';

type Per100g = CatalogueFood['per100g'];

export interface Composition {
  per100g: Per100g;
  dietTag: DietTag;
}

/** Ordered so that a diet with a higher index permits every food with a lower index. */
const DIET_TAG_ORDER: DietTag[] = ['vegan', 'veg', 'egg', 'non_veg'];

/**
 * Computes the unrounded nutrients per 100 g of the cooked recipe, and its diet tag.
 * A micronutrient is null when it is unknown for any ingredient.
 */
export function computeComposition(
  recipe: Recipe & Pick<Staple, 'publishedMinerals'>,
  resolveIngredient: (key: string) => Composition,
): Composition {
  const ingredients = [
    ...Object.entries(recipe.ingredients),
    ...Object.entries(recipe.absorbedFat),
  ].map(([key, grams]) => ({ ...resolveIngredient(key), grams }));

  function sumNutrient(nutrient: keyof Per100g): number {
    const total = sumBy(ingredients, ({ per100g, grams }) => (per100g[nutrient] ?? 0) * grams);
    return total / recipe.cookedGrams;
  }

  function sumMicronutrient(nutrient: Recipe['unknownNutrients'][number]): number | null {
    const isKnown =
      !recipe.unknownNutrients.includes(nutrient) &&
      ingredients.every(({ per100g }) => typeof per100g[nutrient] === 'number');
    return isKnown ? sumNutrient(nutrient) : null;
  }

  const dietTags = new Set(ingredients.map(({ dietTag }) => dietTag));
  return {
    dietTag: DIET_TAG_ORDER.findLast((dietTag) => dietTags.has(dietTag)) ?? 'vegan',
    per100g: {
      kcal: sumNutrient('kcal'),
      protein: sumNutrient('protein'),
      carb: sumNutrient('carb'),
      fat: sumNutrient('fat'),
      fibre: sumMicronutrient('fibre'),
      ironMg: sumMicronutrient('ironMg'),
      calciumMg: sumMicronutrient('calciumMg'),
      ...recipe.publishedMinerals,
    },
  };
}
