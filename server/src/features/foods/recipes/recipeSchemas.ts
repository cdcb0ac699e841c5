import { z } from 'zod';

import { DietTagSchema, FoodNameSchema, ServingUnitSchema } from '../schemas.ts';

const IngredientKeySchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Expected kebab-case');
const GramsByIngredientSchema = z.record(IngredientKeySchema, z.number().positive());
const NdbNumberSchema = z.string().regex(/^\d{5}$/, 'Expected a five-digit NDB number');
const ServingLabelSchema = z.string().regex(/^[a-z][a-z ]*$/, 'Expected a lower-case unit label');

/** Maps ingredient keys to USDA NDB numbers, grouped by diet tag. */
export const UsdaIngredientsSchema = z.record(
  DietTagSchema,
  z.record(IngredientKeySchema, NdbNumberSchema),
);

/** A mixture whose nutrients are computed from its ingredients. */
export const RecipeSchema = z.strictObject({
  name: FoodNameSchema,
  ingredients: GramsByIngredientSchema.refine(
    (ingredients) => Object.keys(ingredients).length > 0,
    'Expected at least one ingredient',
  ),
  /** The frying fat that stays in the food, not the contents of the pan. */
  absorbedFat: GramsByIngredientSchema.default({}),
  /** The weight as served, after water is absorbed or evaporated. */
  cookedGrams: z.number().positive(),
  /** Micronutrients that the ingredients do not represent, reported as unknown. */
  unknownNutrients: z.array(z.enum(['fibre', 'ironMg', 'calciumMg'])).default([]),
});

/** A recipe that is listed in the catalogue. */
export const DishSchema = RecipeSchema.extend({
  popularity: z.literal([1, 2, 3]),
  /** Grams by household unit. The typical serving comes first. */
  servings: z
    .record(ServingLabelSchema, ServingUnitSchema.shape.grams)
    .refine((servings) => Object.keys(servings).length > 0, 'Expected at least one serving'),
  aliases: z.array(FoodNameSchema).default([]),
});

/** An ingredient that USDA lacks. `source` states how it is derived from USDA rows. */
export const StapleSchema = DishSchema.extend({
  source: z.string().min(1),
  /** Values per 100 g from a publication cited in `source`; they replace the computed values. */
  publishedMinerals: z
    .partialRecord(z.enum(['ironMg', 'calciumMg']), z.number().positive())
    .optional(),
});

export type Recipe = z.infer<typeof RecipeSchema>;
export type Staple = z.infer<typeof StapleSchema>;
export type Dish = z.infer<typeof DishSchema>;
