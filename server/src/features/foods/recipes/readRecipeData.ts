import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import { resolveServerPath } from '../../../paths.ts';
import type { CatalogueFood } from '../catalogueFood.ts';
import { RegionSchema } from '../schemas.ts';
import type { Dish, Recipe } from './recipeSchemas.ts';
import { DishSchema, RecipeSchema, StapleSchema, UsdaIngredientsSchema } from './recipeSchemas.ts';

const DATA_DIRECTORY = resolveServerPath('data/foods');

export type RegionalDish = Dish & Pick<CatalogueFood, 'region'>;

export interface RecipeData {
  usdaIngredients: z.infer<typeof UsdaIngredientsSchema>;
  /** Gravies, batters and spice mixes that recipes share. They are not listed in the catalogue. */
  bases: Recipe[];
  staples: RegionalDish[];
  dishes: RegionalDish[];
}

function readYamlFile<Output>(path: string, schema: z.ZodType<Output>): Output {
  try {
    return schema.parse(parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid recipe file ${path}:\n${reason}`, { cause: error });
  }
}

function readRegionDishes(dataDirectory: string, region: CatalogueFood['region']): RegionalDish[] {
  const regionDirectory = join(dataDirectory, 'recipes', region);
  return readdirSync(regionDirectory)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .flatMap((fileName) => readYamlFile(join(regionDirectory, fileName), z.array(DishSchema)))
    .map((dish) => ({ ...dish, region }));
}

/** Reads and validates the ingredient and recipe files. Throws with the path of an invalid file. */
export function readRecipeData(dataDirectory: string = DATA_DIRECTORY): RecipeData {
  const ingredientsDirectory = join(dataDirectory, 'ingredients');
  const staples = readYamlFile(join(ingredientsDirectory, 'staples.yaml'), z.array(StapleSchema));
  return {
    usdaIngredients: readYamlFile(join(ingredientsDirectory, 'usda.yaml'), UsdaIngredientsSchema),
    bases: readYamlFile(join(ingredientsDirectory, 'bases.yaml'), z.array(RecipeSchema)),
    staples: staples.map((staple) => ({ ...staple, region: 'indian' })),
    dishes: RegionSchema.options.flatMap((region) => readRegionDishes(dataDirectory, region)),
  };
}
