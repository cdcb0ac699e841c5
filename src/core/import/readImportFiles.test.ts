import { createMemoryFile } from '../../../test/fakes/fakeFilePicker';
import {
  createFlowSample,
  createHealthXml,
  createPatchedZip,
  createRituExport,
  createZip,
  NUTRITION_CSV,
  STEP_SAMPLE,
  WEIGHTS_CSV,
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
  ['an encrypted ZIP', 'password_protected', createPatchedZip(RITU_EXPORT, 'flags', 1)],
  ['a bzip2 ZIP', 'unsupported_compression', createPatchedZip(RITU_EXPORT, 'method', 12)],
  [
    'a ZIP entry above the limit',
    'too_large',
    createPatchedZip(`[${' '.repeat(20_000)}]`, 'size', 2e8),
  ],
])('%s is refused as %s', async (_, code, content) => {
  await expect(readImport(content)).rejects.toMatchObject({ code });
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
