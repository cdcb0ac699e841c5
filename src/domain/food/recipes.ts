import { round, sumBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { formatNumber, validateNumber } from '../numbers';
import type { RecordData, Schemas } from '../records';
import { type FormResult, getItemCountError, hasErrors, validateOptionalNumber } from './forms';
import { type Micronutrient, scaleNutrients, sumMicronutrient, sumNutrients } from './nutrients';
import { GRAM_LIMITS } from './portions';
import type { FoodPortion } from './types';

type CustomFood = RecordData<'food'>;

export const RECIPE_LIMITS = FIELD_LIMITS.Recipe;

/** USDA's values for vegetable oil. */
const OIL_GRAMS_PER_TEASPOON = 4.5;
const OIL_KCAL_PER_GRAM = 8.84;

export interface RecipeForm {
  name: string;
  ingredients: FoodPortion[];
  oilTeaspoons: string;
  servingCount: string;
  cookedGrams: string;
}

type RecipeResult<T> = FormResult<T, keyof RecipeForm>;

type Dish = Required<Pick<CustomFood, 'per100g' | 'servingUnits' | 'recipe'>>;

export function createRecipeForm(food: CustomFood | undefined): RecipeForm {
  return {
    name: food?.name ?? '',
    ingredients: food?.recipe?.ingredients ?? [],
    oilTeaspoons: String(food?.recipe?.oilTeaspoons ?? 0),
    servingCount: String(food?.recipe?.servingCount ?? 2),
    cookedGrams: String(food?.recipe?.cookedGrams ?? ''),
  };
}

function computeDish(recipe: Schemas['Recipe']): Dish {
  const { ingredients, oilTeaspoons, servingCount, cookedGrams } = recipe;
  const oilGrams = oilTeaspoons * OIL_GRAMS_PER_TEASPOON;
  const oil = { kcal: oilGrams * OIL_KCAL_PER_GRAM, protein: 0, carb: 0, fat: oilGrams };
  const totalGrams = cookedGrams ?? oilGrams + sumBy(ingredients, ({ grams }) => grams ?? 0);
  const getKnownTotal = (nutrient: Micronutrient): number | null => {
    const { value, isPartial } = sumMicronutrient(ingredients, nutrient);
    return isPartial ? null : value;
  };
  const totals = {
    ...sumNutrients([...ingredients, oil]),
    fibre: getKnownTotal('fibre'),
    ironMg: getKnownTotal('ironMg'),
    calciumMg: getKnownTotal('calciumMg'),
  };
  return {
    recipe,
    per100g: scaleNutrients(totals, 100 / totalGrams),
    servingUnits: [{ label: 'serving', grams: round(totalGrams / servingCount, 2) }],
  };
}

/** Computes the dish from every field but the name, for the live preview. */
export function validateDish(form: RecipeForm): RecipeResult<Dish> {
  const oil = validateNumber(form.oilTeaspoons, RECIPE_LIMITS.oilTeaspoons);
  const servings = validateNumber(form.servingCount, RECIPE_LIMITS.servingCount);
  const cooked = validateOptionalNumber(form.cookedGrams, RECIPE_LIMITS.cookedGrams, 'g');
  const errors = {
    ingredients: getItemCountError(form.ingredients.length, RECIPE_LIMITS.ingredients),
    oilTeaspoons: oil.error,
    servingCount: servings.error,
    cookedGrams: cooked.error,
  };
  if (hasErrors(errors)) return { errors };

  const dish = computeDish({
    ingredients: form.ingredients,
    oilTeaspoons: oil.value!,
    servingCount: servings.value!,
    cookedGrams: cooked.value ?? null,
  });
  const isTooDense = Object.entries(FIELD_LIMITS.Per100g).some(
    ([nutrient, { max }]) => (dish.per100g[nutrient as keyof Dish['per100g']] ?? 0) > max,
  );
  if (isTooDense) return { errors: { cookedGrams: 'That’s too light for these ingredients.' } };
  const servingGrams = dish.servingUnits[0]!.grams;
  if (servingGrams < GRAM_LIMITS.min || servingGrams > GRAM_LIMITS.max) {
    const range = `${GRAM_LIMITS.min} to ${formatNumber(GRAM_LIMITS.max)} g`;
    return { errors: { servingCount: `A serving can weigh ${range}. Change the servings.` } };
  }
  return { value: dish };
}

export function validateRecipe(form: RecipeForm): RecipeResult<CustomFood> {
  const name = form.name.trim();
  const { value: dish, errors } = validateDish(form);
  if (dish && name) return { value: { ...dish, name, region: 'international', barcode: null } };
  return { errors: { ...errors, name: name ? undefined : 'Give this recipe a name.' } };
}
