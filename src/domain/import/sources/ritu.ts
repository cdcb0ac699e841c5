import { z } from 'zod';

import { ImportError } from '../errors';
import type { HistoryBuilder } from '../HistoryBuilder';

const SUPPORTED_VERSION = 1;

const ExportSchema = z.object({
  format: z.literal('ritu-export'),
  version: z.number(),
  records: z.array(z.unknown()).optional(),
});

/** Returns false if `document` is not Ritu's export. */
export function parseRitu(document: unknown, history: HistoryBuilder): boolean {
  const { data } = ExportSchema.safeParse(document);
  if (!data) return false;
  if (data.version > SUPPORTED_VERSION) {
    throw new ImportError(
      'newer_version',
      `version is ${data.version}, expected ${SUPPORTED_VERSION}`,
    );
  }
  for (const record of data.records ?? []) history.addRecord(record);
  return true;
}
