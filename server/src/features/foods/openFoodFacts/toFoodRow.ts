import { createHash } from 'node:crypto';

import { round } from 'es-toolkit';

import { normalizeBarcode } from '../barcodes.ts';
import type { DietTag } from '../catalogueFood.ts';
import type { foods } from '../tables.ts';
import type { ExportedProduct } from './exportedProduct.ts';
import { toPer100g } from './toPer100g.ts';

export type PackagedFoodRow = typeof foods.$inferInsert;

export type RejectionReason =
  'invalid_barcode' | 'missing_name' | 'implausible_nutrients' | 'implausible_energy';

const MAX_NAME_LENGTH = 200;
const MAX_BRAND_LENGTH = 80;
const PACKAGED_FOOD_POPULARITY = 4;

function cleanText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\s\p{Control}\p{Surrogate}]+/gu, ' ')
    .trim();
}

/** The export does not distinguish egg from dairy, so a vegetarian product's tag is unknown. */
function getDietTag(ingredientAnalysisTags: string[]): DietTag | null {
  if (ingredientAnalysisTags.includes('en:vegan')) return 'vegan';
  return ingredientAnalysisTags.includes('en:non-vegetarian') ? 'non_veg' : null;
}

function getServingUnits(grams: number | null): PackagedFoodRow['servingUnits'] {
  const isValid = grams !== null && grams >= 0.1 && grams <= 3000;
  return isValid ? [{ label: 'serving', grams: round(grams, 1) }] : [];
}

/** Returns the catalogue row for `product`, or the reason why it cannot have one. */
export function toFoodRow(product: ExportedProduct): PackagedFoodRow | RejectionReason {
  const code = product.code.trim();
  if (!/^0*[1-9]\d{0,13}$/.test(code)) return 'invalid_barcode';
  const name = cleanText(product.name, MAX_NAME_LENGTH);
  if (name === '') return 'missing_name';
  const per100g = toPer100g(product.nutrients);
  if (typeof per100g === 'string') return per100g;

  const barcode = normalizeBarcode(code);
  const row: PackagedFoodRow = {
    id: `off-${barcode}`,
    name,
    brand: cleanText(product.brands.split(',')[0] ?? '', MAX_BRAND_LENGTH) || null,
    barcode,
    region: product.countryTags.includes('en:india') ? 'indian' : 'international',
    dietTag: getDietTag(product.ingredientAnalysisTags),
    ...per100g,
    servingUnits: getServingUnits(product.servingGrams),
    popularity: PACKAGED_FOOD_POPULARITY,
    source: 'open_food_facts',
  };
  const importChecksum = createHash('sha1').update(JSON.stringify(row)).digest('base64url');
  return { ...row, importChecksum };
}
