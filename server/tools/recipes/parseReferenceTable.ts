import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import type { ReferenceFood } from './compareWithReference.ts';

const ReferenceRowSchema = z.object({
  name: z.string(),
  kcal: z.coerce.number(),
  quality_flags: z.string().default(''),
});

/** Parses a CSV with `name` and `kcal` columns. Skips rows with `quality_flags` or no energy. */
export function parseReferenceTable(csvText: string): ReferenceFood[] {
  const rows: unknown[] = parse(csvText, { columns: true, bom: true, skip_empty_lines: true });
  return rows
    .map((row, index) => {
      const result = ReferenceRowSchema.safeParse(row);
      if (!result.success) {
        throw new Error(`Invalid reference row ${index + 1}:\n${z.prettifyError(result.error)}`);
      }
      return result.data;
    })
    .filter((row) => row.quality_flags === '' && row.kcal > 0)
    .map(({ name, kcal }) => ({ name, kcal }));
}
