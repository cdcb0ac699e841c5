import type { z } from 'zod';

import type { MealSchema } from '../../records/types/food.ts';

export type Meal = z.infer<typeof MealSchema>;

/** Maps each value to the source of a pattern for the whole words that mean it. */
type KeywordTable<Value extends string> = Partial<Record<Value, string>>;

/** Returns a parser that gives the first value in `table` whose words a text contains. */
export function createKeywordParser<Value extends string>(
  table: KeywordTable<Value>,
): (text: string) => Value | undefined {
  const patterns = Object.entries(table).map(
    ([value, source]) => [value as Value, new RegExp(`\\b(?:${String(source)})\\b`)] as const,
  );
  return (text) => patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

const parseNamedMeal = createKeywordParser<Meal>({
  snack: 'snacks?|snacking|munch\\w*|tea ?time',
  breakfast: 'breakfasts?|naa?sht[ae]',
  dinner: 'dinners?|supper',
  lunch: 'lunch\\w*|tiffin|brunch',
});

const parseMealTime = createKeywordParser<Meal>({
  breakfast: 'morning|subah',
  lunch: 'afternoon|noon|dopahar',
  snack: 'evening|shaa?m',
  dinner: 'nights?|tonight|raat',
});

export function parseMeal(text: string): Meal | undefined {
  return parseNamedMeal(text) ?? parseMealTime(text);
}

export function getMealAtHour(hour: number): Meal {
  if (hour >= 4 && hour < 11) return 'breakfast';
  if (hour >= 11 && hour < 16) return 'lunch';
  return hour >= 16 && hour < 19 ? 'snack' : 'dinner';
}

/** The keys of a food's `per100g`. */
export type Nutrient = 'kcal' | 'protein' | 'carb' | 'fat' | 'fibre' | 'ironMg' | 'calciumMg';

export const parseNutrient = createKeywordParser<Nutrient>({
  protein: 'proteins?(?! (?:shake|bar|powder))',
  carb: 'carbs?|carbohydrates?',
  fibre: 'fibre|fiber',
  ironMg: 'iron',
  calciumMg: 'calcium',
  fat: '(?<!low |full |body |belly |lose |burn )fats?(?! loss| burn)',
  kcal: 'calories|energy',
});
