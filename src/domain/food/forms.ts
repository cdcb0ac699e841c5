import { isNotNil } from 'es-toolkit';

import { type Limits, validateNumber, type Validation } from '../numbers';

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

/** The parsed value of a form, or the sentence to show beside each invalid field. */
export type FormResult<T, Field extends string> =
  { value: T; errors?: undefined } | { value?: undefined; errors: FieldErrors<Field> };

export function hasErrors(errors: FieldErrors<string>): boolean {
  return Object.values(errors).some(isNotNil);
}

/** An empty field is null: unknown, not zero. */
export function validateOptionalNumber(
  text: string,
  limits: Limits,
  unit?: string,
): Validation<number | null> {
  return text.trim() === '' ? { value: null } : validateNumber(text, limits, { unit });
}

export function getItemCountError(itemCount: number, { min, max }: Limits): string | undefined {
  if (itemCount < min) return 'Add at least one food.';
  return itemCount > max ? `This can hold up to ${max} foods.` : undefined;
}
