import type { z } from 'zod';

import type { DietTagSchema, Food, Per100gSchema } from './schemas.ts';

export type DietTag = z.infer<typeof DietTagSchema>;

/** Foods up to this popularity value have a readable name, aliases and household units. */
export const MAX_CURATED_POPULARITY = 3;

/** A food that the seed writes to the catalogue. */
export interface CatalogueFood {
  id: string;
  name: string;
  /** Other names of exactly this food: spellings, regional names, Devanagari. */
  aliases: string[];
  region: Food['region'];
  /** Null when the ingredients are unknown. */
  dietTag: DietTag | null;
  /** A null micronutrient is unknown, not zero. */
  per100g: z.infer<typeof Per100gSchema>;
  /** The typical serving comes first. Labels are singular and have no leading "1": "katori". */
  servingUnits: Food['servingUnits'];
  /**
   * Search prefers lower values: 1 is an everyday food, 2 a common one, 3 an uncommon one, 4 an
   * uncurated reference food, and 5 a baby food, butcher's cut or industrial ingredient.
   */
  popularity: 1 | 2 | 3 | 4 | 5;
  source: 'usda' | 'ritu';
}
