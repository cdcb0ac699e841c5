import { isEqual, range, uniqWith } from 'es-toolkit';

import { createMemoryFile } from '../../../test/fakes/fakeFilePicker';
import {
  createEncryptedZip,
  createFlowSample,
  createHealthXml,
  createPatchedZip,
  createRituExport,
  createZip,
  NUTRITION_CSV,
  STEP_SAMPLE,
  WEIGHTS_CSV,
  ZIP_PASSWORD,
} from '../../../test/fixtures/imports';
import { IMPORT_DATE, readImport } from '../../../test/readImport';
import { createProgressReporter } from './progressReporter';
import { readImportFiles } from './readImportFiles';

const HEALTH_XML = createHealthXml(STEP_SAMPLE.repeat(5000), createFlowSample('2026-02-03'));
const RITU_EXPORT = createRituExport([]);

test.each([0, 6] as const)(
  'a ZIP at level %i gives the result of the export inside it',
  async (level) => {
    const files = {
      'health/export_cda.xml': '<ClinicalDocument/>',
      'health/clinical-records/1.json': '{"resourceType":"Patient"}',
      'health/Exportación.xml': HEALTH_XML,
      '__MACOSX/health/._export.json': '{',
    };
    expect(await readImport(createZip(files, level))).toEqual(await readImport(HEALTH_XML));
  },
);

test('large unknown entries before the export do not stall the reader', async () => {
  const others = range(20).map((index) => [`${index}.xml`, '<other/>'.repeat(50_000)]);
  const zip = createZip({ ...Object.fromEntries(others), 'Nutrition.csv': NUTRITION_CSV });

  expect(await readImport(zip)).toEqual(await readImport(NUTRITION_CSV));
});

test('every export within a ZIP is read', async () => {
  const zip = createZip({ 'Nutrition.csv': NUTRITION_CSV, 'Measurement.csv': WEIGHTS_CSV });
  const { records } = await readImport(zip, { weightUnit: 'lb' });
  expect(records.map(({ type }) => type)).toEqual([
    'foodLog',
    'foodLog',
    'weightEntry',
    'weightEntry',
  ]);
});

test.each([
  ['an empty file', 'empty', ''],
  ['an unknown table', 'unknown_format', 'Date,Amount\n2026-02-03,12'],
  ['unknown JSON', 'unknown_format', '{"data":[1]}'],
  [
    'UTF-16 text',
    'unknown_format',
    new Uint8Array(Buffer.from('\ufeffDate,Weight\n2026-02-03,70', 'utf16le')),
  ],
  ['a ZIP without an export', 'unknown_format', createZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['a newer export', 'newer_version', createRituExport([], 2)],
  ['truncated JSON', 'damaged', RITU_EXPORT.slice(0, -1)],
  ['truncated XML', 'damaged', HEALTH_XML.slice(0, -100)],
  ['deeply nested XML', 'damaged', createHealthXml('<a>'.repeat(200))],
  ['a truncated ZIP', 'damaged', createZip({ 'export.xml': HEALTH_XML }).slice(0, -30)],
  ['a ZIP entry above its declared size', 'damaged', createPatchedZip(RITU_EXPORT, 'size', 10)],
  ['a bzip2 ZIP', 'unsupported_compression', createPatchedZip(RITU_EXPORT, 'method', 12)],
  [
    'a ZIP entry above the limit',
    'too_large',
    createPatchedZip(`[${' '.repeat(20_000)}]`, 'size', 2e8),
  ],
])('%s is refused as %s', async (_, code, content) => {
  await expect(readImport(content)).rejects.toMatchObject({ code });
});

test.each([
  ['a short CSV', NUTRITION_CSV, '400.5'],
  ['a streamed XML', HEALTH_XML, '2026-02-03 23:30'],
])('a ZIP with one changed digit in %s is refused as damaged', async (_, text, value) => {
  const zip = Buffer.from(createZip({ 'export.txt': text }, 0));
  zip[zip.indexOf(value)] += 1;

  await expect(readImport(new Uint8Array(zip))).rejects.toMatchObject({ code: 'damaged' });
});

test('no changed byte of a deflated ZIP gives other records', async () => {
  const zip = createZip({ 'Nutrition.csv': NUTRITION_CSV });
  const expected = await readImport(zip);

  const outcomes = await Promise.allSettled(
    [...zip].map((byte, index) => readImport(zip.with(index, byte ^ 0x11))),
  );

  const results = outcomes.flatMap((outcome) =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  expect(uniqWith(results, isEqual)).toEqual([expected]);
});

test('a ZIP with more than 20,000 entries is refused as too large', async () => {
  const files = Object.fromEntries(range(20_001).map((index) => [`${index}.gpx`, '']));

  await expect(readImport(createZip(files, 0))).rejects.toMatchObject({ code: 'too_large' });
});

describe('an encrypted ZIP', () => {
  test.each(['AES', 'ZipCrypto'] as const)('opens with its %s password', async (cipher) => {
    const zip = await createEncryptedZip(NUTRITION_CSV, cipher);

    expect(await readImport(zip, { password: ZIP_PASSWORD })).toEqual(
      await readImport(NUTRITION_CSV),
    );
  });

  test.each([undefined, 'wrong'])('with the password %s needs an answer', async (password) => {
    const zip = await createEncryptedZip(NUTRITION_CSV);

    await expect(readImport(zip, { password })).rejects.toMatchObject({
      question: { kind: 'password' },
    });
  });
});

test('cancelling stops the reading', async () => {
  const controller = new AbortController();
  const file = createMemoryFile(HEALTH_XML);
  const readBytes = jest.fn((offset: number, length: number) => {
    if (offset > 0) controller.abort();
    return file.readBytes(offset, length);
  });
  const reportProgress = createProgressReporter(controller.signal, () => {});
  const reading = readImportFiles([{ ...file, readBytes }], {
    today: IMPORT_DATE,
    answers: {},
    reportProgress,
  });
  await expect(reading).rejects.toThrow('cancelled');
  expect(readBytes.mock.calls.filter(([offset]) => offset > 0)).toHaveLength(1);
});
