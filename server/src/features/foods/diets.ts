import type { z } from 'zod';

import type { DietSchema } from '../records/types/profile.ts';
import type { DietTag } from './catalogueFood.ts';

export type Diet = z.infer<typeof DietSchema>;

const ALLOWED_DIET_TAGS: Record<Diet, DietTag[]> = {
  vegan: ['vegan'],
  veg: ['vegan', 'veg'],
  eggetarian: ['vegan', 'veg', 'egg'],
  non_veg: ['vegan', 'veg', 'egg', 'non_veg'],
};

/** False for a null `dietTag`, which means that the ingredients are unknown. */
export function isExcludedByDiet(dietTag: DietTag | null, diet: Diet): boolean {
  return dietTag !== null && !ALLOWED_DIET_TAGS[diet].includes(dietTag);
}
