import { readImportFiles } from '@/core/import/readImportFiles';
import type { ImportAnswers, ParsedImport } from '@/domain/import/types';
import type { RecordType } from '@/domain/records';

import { createMemoryFile } from './fakes/fakeFilePicker';

export const IMPORT_DATE = '2027-05-04';

type Content = string | Uint8Array;

export function readImport(contents: Content | Content[], answers: ImportAnswers = {}) {
  const files = (Array.isArray(contents) ? contents : [contents]).map((content) =>
    createMemoryFile(content),
  );
  return readImportFiles(files, { today: IMPORT_DATE, answers, reportProgress: async () => {} });
}

export function getDataByDate({ records }: ParsedImport, type: RecordType) {
  return Object.fromEntries(
    records.filter((record) => record.type === type).map(({ date, data }) => [date, data]),
  );
}
