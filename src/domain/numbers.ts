import { round } from 'es-toolkit';

export interface Limits {
  min: number;
  max: number;
}

export type Validation<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

const GROUPED_NUMBER = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** A comma before groups of three digits separates thousands; any other is a decimal comma. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (GROUPED_NUMBER.test(trimmedText)) return Number(trimmedText.replaceAll(',', ''));
  return PLAIN_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

/** Groups thousands and drops trailing zeros: `1,801`, `64.5`. */
export function formatNumber(value: number, maxDecimalCount = 0): string {
  // Intl.NumberFormat calls into the platform on Hermes, which is too slow for lists.
  return String(round(value, maxDecimalCount)).replace(/^-?\d{4,}/, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, ','),
  );
}

/** `1 day`, `3 days`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`;
}

/** Parses a typed number. The error is the sentence to show beside the field. */
export function validateNumber(
  text: string,
  { min, max }: Limits,
  { unit = '', isInteger = false }: { unit?: string; isInteger?: boolean } = {},
): Validation<number> {
  const value = parseDecimal(text);
  if (value === null || value < min || value > max || (isInteger && !Number.isInteger(value))) {
    const range = `${formatNumber(min, 1)} to ${formatNumber(max, 1)} ${unit}`.trim();
    return { error: `Enter a ${isInteger ? 'whole number' : 'number'} from ${range}.` };
  }
  return { value };
}
