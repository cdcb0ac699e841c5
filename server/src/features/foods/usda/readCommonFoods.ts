import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { resolveServerPath } from '../../../paths.ts';
import { DietTagSchema, FoodNameSchema, ServingUnitSchema } from '../schemas.ts';

const COMMON_FOODS_FILE = resolveServerPath('data/foods/usdaCommonFoods.txt');

const ListSchema = z.string().transform((text) => text.split(/\s*;\s*/).filter(Boolean));

const ServingUnitFieldSchema = z
  .string()
  .transform((text) => text.split('='))
  .transform(([label, grams]) => ({ label, grams: Number(grams) }))
  .pipe(ServingUnitSchema);

const CommonFoodSchema = z.object({
  ndbNumber: z.string().regex(/^\d{5}$/),
  popularity: z
    .string()
    .transform(Number)
    .pipe(z.literal([1, 2, 3])),
  dietTag: z.union([DietTagSchema, z.literal('').transform(() => null)]),
  name: FoodNameSchema,
  servingUnits: ListSchema.pipe(z.array(ServingUnitFieldSchema).min(1)),
  aliases: ListSchema,
});

/** Reads the readable names, aliases and household units of the commonest USDA foods. */
export function readCommonFoods(): z.infer<typeof CommonFoodSchema>[] {
  const rows = parse(readFileSync(COMMON_FOODS_FILE), {
    columns: true,
    delimiter: '|',
    comment: '#',
    skip_empty_lines: true,
    trim: true,
  });
  return z.array(CommonFoodSchema).parse(rows);
}
