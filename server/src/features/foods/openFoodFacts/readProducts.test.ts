import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { afterAll, describe, expect, it } from 'vitest';

import { readProducts } from './readProducts.ts';

const directory = mkdtempSync(path.join(tmpdir(), 'ritu-products-'));
afterAll(() => rmSync(directory, { recursive: true }));

const HEADER = 'code\tproduct_name\tenergy-kcal_100g\tcountries_tags';

async function readContent(content: string | Buffer, fileName = 'export') {
  const file = path.join(directory, fileName);
  writeFileSync(file, content);
  const products = [];
  for await (const product of readProducts(file)) products.push(product);
  return products;
}

async function readCsvNames(...nameFields: string[]) {
  const rows = nameFields.map((nameField) => `8900000000012\t${nameField}\t400\ten:india`);
  const products = await readContent([HEADER, ...rows].join('\n'));
  return products.map((product) => product && product.name);
}

describe('CSV', () => {
  it('reads a file with a byte order mark and CRLF line endings', async () => {
    const content = `\uFEFF${HEADER}\r\n0123\tKhakhra\t410.5\ten:india,en:nepal\r\n\r\n`;

    expect(await readContent(content)).toMatchObject([
      {
        code: '0123',
        name: 'Khakhra',
        countryTags: ['en:india', 'en:nepal'],
        nutrients: { 'energy-kcal': 410.5, fat: null },
      },
    ]);
  });

  it('unescapes a quoted field', async () => {
    expect(await readCsvNames('"Chips ""masala"""')).toEqual(['Chips "masala"']);
  });

  it('reads a quoted field that contains a tab and a line break', async () => {
    expect(await readCsvNames('"Tea\tleaf\nblend"', 'Rusk')).toEqual(['Tea\tleaf\nblend', 'Rusk']);
  });

  it('keeps the stray quotes of an unquoted export within their rows', async () => {
    const names = ['"Best rusk', '"Desi" ghee', 'Pizza 7"'];

    expect(await readCsvNames(...names)).toEqual(names);
  });

  it('yields null for a row with too many fields, and continues', async () => {
    expect(await readCsvNames('Rusk\textra', 'Papad')).toEqual([null, 'Papad']);
  });

  it('yields null for a row that ends inside a quoted field, and continues', async () => {
    const products = await readContent(`${HEADER}\n1\t"Cut off\n2\tPapad\t370\t`);

    expect(products).toMatchObject([null, { name: 'Papad' }]);
  });

  it('names the required columns when the header lacks them', async () => {
    await expect(readContent('code,product_name\n1,Rusk')).rejects.toThrow('tab-separated');
  });
});

describe('JSONL', () => {
  function createLine(aggregatedSet: object) {
    const nutrients = { 'energy-kcal': { value: 61, unit: 'kcal' } };
    return JSON.stringify({ nutrition: { aggregated_set: { nutrients, ...aggregatedSet } } });
  }

  it('reads `nutriments`, including numbers written as strings', async () => {
    const line = JSON.stringify({ code: '1', nutriments: { energy_100g: '1500', fat_100g: 9 } });

    expect(await readContent(line)).toMatchObject([{ nutrients: { energy: 1500, fat: 9 } }]);
  });

  it('reads `nutrition.aggregated_set`', async () => {
    const [product] = await readContent(createLine({ per: '100ml', preparation: 'as_sold' }));

    expect(product.nutrients['energy-kcal']).toBe(61);
  });

  it.each([
    { per: 'serving', preparation: 'as_sold' },
    { per: '100g', preparation: 'prepared' },
  ])('ignores values per $per, $preparation', async (aggregatedSet) => {
    const [product] = await readContent(createLine(aggregatedSet));

    expect(product.nutrients['energy-kcal']).toBeNull();
  });

  it('yields null for invalid JSON, and continues', async () => {
    expect(await readContent('{"code": \n{"code": "2"}')).toMatchObject([null, { code: '2' }]);
  });
});

describe('files', () => {
  const archive = gzipSync(`${HEADER}\n1\tRusk\t400\t`);

  it('decompresses gzip', async () => {
    expect(await readContent(archive, 'export.csv.gz')).toMatchObject([{ name: 'Rusk' }]);
  });

  it('fails on a truncated archive', async () => {
    await expect(readContent(archive.subarray(0, -12), 'export.csv.gz')).rejects.toThrow(
      'unexpected end of file',
    );
  });

  it('fails on an empty file', async () => {
    await expect(readContent('')).rejects.toThrow('is empty');
  });
});
