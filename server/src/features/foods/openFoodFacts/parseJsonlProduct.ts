import { z } from 'zod';

import { collectNutrients, type ExportedProduct, parseAmount } from './exportedProduct.ts';

const TextSchema = z.string().catch('');
const TagsSchema = z.array(z.string()).catch([]);

const AggregatedSetSchema = z.object({
  per: TextSchema,
  preparation: TextSchema,
  nutrients: z.record(z.string(), z.object({ value: z.unknown().optional() })).catch({}),
});

const ProductSchema = z.object({
  code: z.union([z.string(), z.int().transform(String)]).catch(''),
  product_name: TextSchema,
  product_name_en: TextSchema,
  brands: TextSchema,
  countries_tags: TagsSchema,
  ingredients_analysis_tags: TagsSchema,
  serving_quantity: z.unknown().optional(),
  nutriments: z.record(z.string(), z.unknown()).catch({}),
  nutrition: z.object({ aggregated_set: AggregatedSetSchema }).nullable().catch(null),
});

/** Reads `nutrition.aggregated_set` (the current schema) if it is usable, else `nutriments`. */
function readNutrients(product: z.infer<typeof ProductSchema>): ExportedProduct['nutrients'] {
  const aggregatedSet = product.nutrition?.aggregated_set;
  if (aggregatedSet?.preparation === 'as_sold' && ['100g', '100ml'].includes(aggregatedSet.per)) {
    return collectNutrients((name) => aggregatedSet.nutrients[name]?.value);
  }
  return collectNutrients((name) => product.nutriments[`${name}_100g`]);
}

function parseJson(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    return null;
  }
}

/** Returns null if `line` is not a JSON object. */
export function parseJsonlProduct(line: string): ExportedProduct | null {
  const product = ProductSchema.safeParse(parseJson(line)).data;
  if (!product) return null;
  return {
    code: product.code,
    name: product.product_name.trim() || product.product_name_en,
    brands: product.brands,
    countryTags: product.countries_tags,
    ingredientAnalysisTags: product.ingredients_analysis_tags,
    servingGrams: parseAmount(product.serving_quantity),
    nutrients: readNutrients(product),
  };
}
