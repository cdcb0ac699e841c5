import { findByBarcode, validateBarcode } from './barcodes';

test.each([
  ['0036000291452', '036000291452'],
  ['036000291452', '00036000291452'],
  ['04252614', '0042100005264'],
  ['042100005264', '04252614'],
  ['96385074', '0000096385074'],
])('a food stored as %s is found by %s', (barcode, scannedCode) => {
  expect(findByBarcode([{ barcode: null }, { barcode }], scannedCode)).toEqual({ barcode });
});

test('another product is not found', () => {
  expect(findByBarcode([{ barcode: '0036000291452' }], '8900000000012')).toBeUndefined();
});

test.each(['8 900000 000012', '96385074', '04252614', '036000291452'])('%j is valid', (text) => {
  expect(validateBarcode(text).value).toBe(text.replaceAll(' ', ''));
});

test.each(['', '12345', '8900000000011', 'https://example.com', '1'.repeat(15)])(
  '%j is refused',
  (text) => {
    expect(validateBarcode(text).error).toBeDefined();
  },
);
