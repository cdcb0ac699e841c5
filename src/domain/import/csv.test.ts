import { NUTRITION_CSV } from '../../../test/fixtures/imports';
import { getDataByDate, readImport } from '../../../test/readImport';

const withSemicolons = NUTRITION_CSV.replaceAll(',', ';');

test.each(
  Object.entries({
    'a byte-order mark': `\ufeff${NUTRITION_CSV}`,
    CRLF: NUTRITION_CSV.replaceAll('\n', '\r\n'),
    'mixed line ends': NUTRITION_CSV.replace('\n', '\r'),
    tabs: NUTRITION_CSV.replaceAll(',', '\t'),
    'semicolons and decimal commas': withSemicolons
      .replace('400.5', '400,5')
      .replace('1200', '1.200'),
    'a thousands separator': NUTRITION_CSV.replace('1200', '"1,200"'),
    'a space before a quoted field': NUTRITION_CSV.replace('1200', ' "1,200"'),
    'units in cells': NUTRITION_CSV.replace('1200,40', '1200 kcal,40 g'),
    'day-first dates': NUTRITION_CSV.replace(/2026-02-(\d\d)/g, '$1/02/2026'),
    'empty rows': NUTRITION_CSV.replaceAll('\n', '\n\n,,,\n'),
    'a title': `sep=;\nMy diary, February\n\n${withSemicolons}`,
    'upper case': NUTRITION_CSV.toUpperCase(),
  }),
)('a CSV with %s gives the result of the clean file', async (_, content) => {
  expect(await readImport(content)).toEqual(await readImport(NUTRITION_CSV));
});

test('a row without a date is reported by its number', async () => {
  const { invalidLocations } = await readImport(`${NUTRITION_CSV}\nTotal,,,1700.5`);
  expect(invalidLocations).toEqual(['row 5']);
});

test('an unquoted decimal comma is reported instead of being read as a whole number', async () => {
  const parsed = await readImport('Date,Weight\n2026-02-03,71,8', { weightUnit: 'kg' });
  expect(getDataByDate(parsed, 'weightEntry')).toEqual({});
  expect(parsed.invalidLocations).toEqual(['row 2']);
});

test('an unclosed quote is refused instead of hiding the rows below it', async () => {
  await expect(readImport(NUTRITION_CSV.replace('Lunch', '"Lunch'))).rejects.toMatchObject({
    code: 'damaged',
  });
});
