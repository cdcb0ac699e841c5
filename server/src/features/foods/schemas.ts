import { z } from 'zod';

import { createTextSchema, IdSchema } from '../../http/fields.ts';

export const FoodNameSchema = createTextSchema(1, 200);

/** An absent or null micronutrient is unknown, not zero. */
export const MicronutrientFields = {
  fibre: z.number().min(0).max(3000).nullish(),
  ironMg: z.number().min(0).max(10_000).nullish(),
  calciumMg: z.number().min(0).max(500_000).nullish(),
};

export const Per100gSchema = z
  .object({
    kcal: z.number().min(0).max(950),
    protein: z.number().min(0).max(100),
    carb: z.number().min(0).max(100),
    fat: z.number().min(0).max(100),
    ...MicronutrientFields,
  })
  .meta({ id: 'Per100g' });

export const ServingUnitSchema = z
  .object({ label: createTextSchema(1, 100), grams: z.number().positive().max(3000) })
  .meta({ id: 'ServingUnit' });

export const RegionSchema = z.enum(['indian', 'international']);

export const DietTagSchema = z.enum(['vegan', 'veg', 'egg', 'non_veg']).meta({ id: 'DietTag' });

export const FoodSchema = z
  .object({
    id: IdSchema,
    name: FoodNameSchema,
    region: RegionSchema,
    barcode: z.string().nullable(),
    /** `kcal` is null for a packaged product whose label data has no energy value. */
    per100g: Per100gSchema.extend({ kcal: Per100gSchema.shape.kcal.nullable() }),
    /** The typical serving comes first. */
    servingUnits: z.array(ServingUnitSchema),
    ownerId: z.string().nullable(),
    brand: z.string().nullable(),
    dietTag: z.union([DietTagSchema, z.null()]),
    source: z.enum(['usda', 'ritu', 'open_food_facts', 'member']),
  })
  .meta({ id: 'Food' });

export type Food = z.infer<typeof FoodSchema>;
