import { isEqual, round } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { getYear, type LocalDate } from '../dates';
import { parseDecimal, validateNumber, type Validation } from '../numbers';
import { formatQuantity, type Unit, type UnitSystem, validateQuantity } from '../units';
import { getMinHealthyWeightKg } from './targets';

const MIN_AGE = 13;
const MAX_AGE = 100;
const CENTIMETRES_PER_INCH = 2.54;

/** A height as typed. The unit system decides which fields count. */
export interface HeightText {
  centimetres: string;
  feet: string;
  inches: string;
}

export function validateBirthYear(text: string, today: LocalDate): Validation<number> {
  const min = getYear(today) - MAX_AGE;
  // Her birthday may still lie ahead this year.
  const max = getYear(today) - MIN_AGE - 1;
  const result = validateNumber(text, { min, max }, { isInteger: true });
  return result.error === undefined ? result : { error: `Enter a year from ${min} to ${max}.` };
}

export function formatHeightText(heightCm: number): HeightText {
  const totalInches = Math.round(heightCm / CENTIMETRES_PER_INCH);
  return {
    centimetres: String(heightCm),
    feet: String(Math.floor(totalInches / 12)),
    inches: String(totalInches % 12),
  };
}

/** Returns the height in centimetres. Empty inches count as zero. */
export function validateHeight(text: HeightText, units: UnitSystem): Validation<number> {
  const limits = FIELD_LIMITS.Profile.heightCm;
  if (units === 'metric') return validateNumber(text.centimetres, limits, { unit: 'cm' });

  // Feet and inches that were converted from `centimetres` are rounded, so the original counts.
  const originalCm = validateNumber(text.centimetres, limits).value;
  if (originalCm !== undefined && isEqual(formatHeightText(originalCm), text))
    return { value: originalCm };

  const feet = parseDecimal(text.feet) ?? NaN;
  const inches = parseDecimal(text.inches.trim() || '0') ?? NaN;
  const heightCm = round((feet * 12 + inches) * CENTIMETRES_PER_INCH, 1);
  const isValid =
    Number.isInteger(feet) && inches < 12 && heightCm >= limits.min && heightCm <= limits.max;
  return isValid
    ? { value: heightCm }
    : { error: 'Enter a height like 5 ft 4 in, with inches under 12.' };
}

export function validateWeight(text: string, unit: Unit): Validation<number> {
  return validateQuantity(text, FIELD_LIMITS.Profile.weightKg, unit);
}

export function validateTargetWeight(
  text: string,
  heightCm: number,
  unit: Unit,
): Validation<number> {
  const result = validateWeight(text, unit);
  const minWeightKg = getMinHealthyWeightKg(heightCm);
  if (result.error !== undefined || result.value >= minWeightKg) return result;
  const suggestedWeight = formatQuantity(Math.ceil(minWeightKg * 2) / 2, unit);
  return {
    error: `That’s below a healthy weight for your height. Try ${suggestedWeight} or more.`,
  };
}
