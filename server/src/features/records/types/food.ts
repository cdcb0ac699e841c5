import { z } from 'zod';

import { createTextSchema, IdSchema, InstantSchema } from '../../../http/fields.ts';
import {
  FoodNameSchema,
  FoodSchema,
  MicronutrientFields,
  Per100gSchema,
  RegionSchema,
  ServingUnitSchema,
} from '../../foods/schemas.ts';

export const MealSchema = z.enum(['breakfast', 'lunch', 'dinner', 'snack']).meta({ id: 'Meal' });

const MacroGramsSchema = z.number().min(0).max(3000);

/** A portion of a food with its nutrients, copied so that catalogue edits do not change it. */
export const FoodPortionSchema = z
  .object({
    foodId: IdSchema.nullable(),
    name: FoodNameSchema,
    /** Null for an entry with no weight: a quick add or an imported meal total. */
    grams: z.number().min(1).max(3000).nullable(),
    kcal: z.number().min(0).max(30_000),
    protein: MacroGramsSchema,
    carb: MacroGramsSchema,
    fat: MacroGramsSchema,
    ...MicronutrientFields,
    /** The unit in which the portion was entered; absent for grams. */
    unit: ServingUnitSchema.optional(),
    /** The origin of the nutrients, which decides the attribution. */
    source: FoodSchema.shape.source.optional(),
  })
  .meta({ id: 'FoodPortion' });

export const FoodLogSchema = z
  .object({
    ...FoodPortionSchema.shape,
    meal: MealSchema,
    method: z.enum(['search', 'barcode', 'photo', 'quick']),
    /** Orders the entries of a meal. */
    loggedAt: InstantSchema.optional(),
  })
  .meta({ id: 'FoodLog' });

const RecipeSchema = z
  .object({
    ingredients: z.array(FoodPortionSchema).min(1).max(50),
    oilTeaspoons: z.number().min(0).max(200),
    servingCount: z.number().min(1).max(100),
    /** Null when the dish was not weighed; the ingredients' total weight is then used. */
    cookedGrams: z.number().min(1).max(30_000).nullable(),
  })
  .meta({ id: 'Recipe' });

export const CustomFoodSchema = z
  .object({
    name: FoodNameSchema,
    region: RegionSchema,
    barcode: z
      .string()
      .regex(/^\d{8,14}$/)
      .nullable(),
    per100g: Per100gSchema,
    servingUnits: z.array(ServingUnitSchema).max(20),
    /** Present when `per100g` and `servingUnits` are computed from ingredients. */
    recipe: RecipeSchema.optional(),
  })
  .meta({ id: 'CustomFood' });

export const SavedMealSchema = z
  .object({ name: createTextSchema(1, 60), items: z.array(FoodPortionSchema).min(1).max(50) })
  .meta({ id: 'SavedMeal' });

/** A serving unit that the member defined for one catalogue or custom food. */
export const ServingSizeSchema = z
  .object({ ...ServingUnitSchema.shape, foodId: IdSchema, foodName: FoodNameSchema })
  .meta({ id: 'ServingSize' });
