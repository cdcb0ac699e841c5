import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { RecordData } from '../records';
import { type FormResult, getItemCountError, hasErrors } from './forms';

export function validateSavedMeal({
  name: nameText,
  items,
}: RecordData<'savedMeal'>): FormResult<RecordData<'savedMeal'>, 'name' | 'items'> {
  const name = nameText.trim();
  const errors = {
    name: name ? undefined : 'Give this meal a name.',
    items: getItemCountError(items.length, FIELD_LIMITS.SavedMeal.items),
  };
  return hasErrors(errors) ? { errors } : { value: { name, items } };
}
