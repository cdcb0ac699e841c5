import type { CatalogueFood } from '../catalogueFood.ts';
import { DietTagSchema } from '../schemas.ts';
import { type Composition, computeComposition } from './computeComposition.ts';
import type { RecipeData } from './readRecipeData.ts';
import type { Recipe } from './recipeSchemas.ts';

/** Returns the kebab-case name, which is both the food's id and its ingredient key. */
export function getRecipeId(recipe: Recipe): string {
  return (recipe.name.toLowerCase().match(/[a-z0-9]+/g) ?? []).join('-');
}

function indexUsdaIngredients(
  usdaIngredients: RecipeData['usdaIngredients'],
  usdaFoods: CatalogueFood[],
): Map<string, Composition> {
  const usdaFoodsById = new Map(usdaFoods.map((food) => [food.id, food]));
  const compositions = new Map<string, Composition>();
  for (const dietTag of DietTagSchema.options) {
    for (const [key, ndbNumber] of Object.entries(usdaIngredients[dietTag])) {
      const food = usdaFoodsById.get(`usda-${ndbNumber}`);
      if (!food) throw new Error(`Ingredient "${key}" has unknown NDB number ${ndbNumber}`);
      if (compositions.has(key)) throw new Error(`Duplicate ingredient key "${key}"`);
      compositions.set(key, { per100g: food.per100g, dietTag });
    }
  }
  return compositions;
}

/**
 * Returns a memoized function from an ingredient key (a USDA ingredient, base, staple or dish) to
 * its composition. Duplicate keys throw here; unknown keys and cycles throw on resolution.
 */
export function createIngredientResolver(
  data: RecipeData,
  usdaFoods: CatalogueFood[],
): (key: string) => Composition {
  const compositions = indexUsdaIngredients(data.usdaIngredients, usdaFoods);
  const recipes = new Map<string, Recipe>();
  for (const recipe of [...data.bases, ...data.staples, ...data.dishes]) {
    const id = getRecipeId(recipe);
    if (recipes.has(id) || compositions.has(id)) {
      throw new Error(`Duplicate ingredient key "${id}"`);
    }
    recipes.set(id, recipe);
  }

  function resolveIngredient(key: string, parentKeys: string[]): Composition {
    const cachedComposition = compositions.get(key);
    if (cachedComposition) return cachedComposition;

    const keyPath = [...parentKeys, key];
    if (parentKeys.includes(key)) throw new Error(`Recipe cycle: ${keyPath.join(' > ')}`);
    const recipe = recipes.get(key);
    if (!recipe) throw new Error(`Unknown ingredient "${key}": ${keyPath.join(' > ')}`);

    const composition = computeComposition(recipe, (childKey) =>
      resolveIngredient(childKey, keyPath),
    );
    compositions.set(key, composition);
    return composition;
  }

  return (key) => resolveIngredient(key, []);
}
