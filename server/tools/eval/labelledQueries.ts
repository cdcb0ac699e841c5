import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import type { Food } from '../../src/features/foods/schemas.ts';
import { resolveServerPath } from '../../src/paths.ts';

export interface LabelledQuery {
  query: string;
  namePattern: RegExp;
  minKcal: number;
  maxKcal: number;
}

/** Model-written queries on which the ranking is tuned. */
export const DEVELOPMENT_QUERIES_FILE = resolveServerPath('tools/eval/foodSearchQueries.tsv');

/** Reads rows of query, name pattern, and optional minimum and maximum kcal per 100 g. */
export function readLabelledQueries(file: string): LabelledQuery[] {
  const rows = parse(readFileSync(file), {
    delimiter: '\t',
    quote: false,
    bom: true,
    relax_column_count: true,
    skip_records_with_empty_values: true,
  });
  if (rows.length === 0) throw new Error(`${file} has no rows.`);
  return rows.map(([query, pattern, minKcal, maxKcal], index) => {
    const kcalRange = { minKcal: Number(minKcal || 0), maxKcal: Number(maxKcal || Infinity) };
    if (!query || !pattern || !(kcalRange.minKcal <= kcalRange.maxKcal)) {
      throw new Error(`Row ${index + 1} of ${file} is not: query, regex, min kcal, max kcal.`);
    }
    return { query, namePattern: new RegExp(pattern, 'i'), ...kcalRange };
  });
}

export function isAcceptable({ name, per100g: { kcal } }: Food, label: LabelledQuery): boolean {
  return (
    label.namePattern.test(name) && kcal !== null && kcal >= label.minKcal && kcal <= label.maxKcal
  );
}
