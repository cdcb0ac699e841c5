import { validateNumber } from '../numbers';
import type { FormResult } from './forms';
import { GRAM_LIMITS } from './portions';
import type { ServingUnit } from './types';

export function validateServingSize(
  form: Record<keyof ServingUnit, string>,
): FormResult<ServingUnit, keyof ServingUnit> {
  const label = form.label.trim();
  const grams = validateNumber(form.grams, GRAM_LIMITS, { unit: 'g' });
  if (label && grams.value) return { value: { label, grams: grams.value } };
  return { errors: { label: label ? undefined : 'Give this serving a name.', grams: grams.error } };
}
