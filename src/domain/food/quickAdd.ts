import { FIELD_LIMITS } from '@/constants/generated/limits';

import { validateNumber } from '../numbers';
import { createQuickPortion, QUICK_ADD_NAME } from './foodLogs';
import type { FormResult } from './forms';
import type { FoodPortion } from './types';

const KCAL_LIMITS = { min: 1, max: 5000 };

type QuickAddForm = Record<'kcal' | 'name', string>;

export function createQuickAddForm(portion: FoodPortion | undefined): QuickAddForm {
  if (!portion) return { kcal: '', name: '' };
  return { kcal: String(portion.kcal), name: portion.name === QUICK_ADD_NAME ? '' : portion.name };
}

/** Creates a weightless portion, or changes the energy and name of `editedPortion`. */
export function validateQuickAdd(
  form: QuickAddForm,
  editedPortion?: FoodPortion,
): FormResult<FoodPortion, 'kcal'> {
  // An imported entry may be outside the limits and must still be movable.
  const isUnchanged = editedPortion && form.kcal === String(editedPortion.kcal);
  const limits = isUnchanged ? FIELD_LIMITS.FoodLog.kcal : KCAL_LIMITS;
  const { value: kcal, error } = validateNumber(form.kcal, limits, { unit: 'kcal' });
  if (error !== undefined) return { errors: { kcal: error } };
  const name = form.name.trim() || QUICK_ADD_NAME;
  return { value: { ...(editedPortion ?? createQuickPortion(kcal)), kcal, name } };
}
