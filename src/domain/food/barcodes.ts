import { isValid, upcE } from 'gtin';

import type { Validation } from '../numbers';

const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

/** The UPC-A form of a UPC-E code. An EAN-8 looks alike, but its check digit rarely fits. */
function expandUpcE(digits: string): string | null {
  if (!/^[01]\d{7}$/.test(digits)) return null;
  const upcA = upcE.expand(digits);
  return isValid(upcA) ? upcA : null;
}

/** A key that is equal for every form of one product's code: padded, unpadded or UPC-E. */
export function getBarcodeKey(digits: string): string {
  const paddedDigits = digits.replace(/^0+/, '').padStart(8, '0');
  return (expandUpcE(paddedDigits) ?? paddedDigits).padStart(14, '0');
}

/** Checks the length and the check digit of a typed or scanned code. */
export function validateBarcode(text: string): Validation<string> {
  const digits = text.replace(/[\s-]/g, '');
  if (!GTIN_PATTERN.test(digits)) return { error: 'Enter the 8, 12 or 13 digits under the bars.' };
  if (isValid(digits) || expandUpcE(digits)) return { value: digits };
  return { error: 'One of those digits looks wrong. Check them against the pack.' };
}

export function findByBarcode<T extends { barcode?: string | null }>(
  foods: readonly T[],
  digits: string,
): T | undefined {
  const key = getBarcodeKey(digits);
  return foods.find(({ barcode }) => barcode && getBarcodeKey(barcode) === key);
}
