import { isValid, upcE } from 'gtin';

/** Strips leading zeros, then pads to 8 digits if at most 8 remain, and otherwise to 13. */
export function normalizeBarcode(digits: string): string {
  const significantDigits = digits.replace(/^0+/, '');
  return significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
}

/** Returns the UPC-A form of a UPC-E code, or the UPC-E form of a UPC-A code that has one. */
function getOtherUpcForm(barcode: string): string | null {
  if (/^[01]\d{7}$/.test(barcode)) {
    // An EAN-8 looks the same, but its check digit rarely fits the expansion.
    const upcA = upcE.expand(barcode);
    return isValid(upcA) ? upcA : null;
  }
  return /^0[01]\d{11}$/.test(barcode) ? upcE.compress(barcode.slice(1)) : null;
}

/** Lists the normalized forms under which the product may be stored, the scanned form first. */
export function listBarcodeForms(digits: string): string[] {
  const barcode = normalizeBarcode(digits);
  const otherForm = getOtherUpcForm(barcode);
  return otherForm === null ? [barcode] : [barcode, normalizeBarcode(otherForm)];
}
