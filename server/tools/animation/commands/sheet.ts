import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { chunk } from 'es-toolkit';

import { loadFamilies, selectFamilies } from '../catalogue/families.ts';
import { COMPACT_LAYOUT, DETAILED_LAYOUT, writeContactSheet } from '../output/contactSheet.ts';
import { CACHE_DIRECTORY } from '../paths.ts';

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { detail: { type: 'boolean' } },
});
const families = selectFamilies(await loadFamilies(filters), filters);
for (const error of families.flatMap(({ errors }) => errors)) console.error(error);

const entries = families.flatMap((family) => family.entries);
const layout = values.detail ? DETAILED_LAYOUT : COMPACT_LAYOUT;
const pageSize = layout.columnCount * layout.rowCount;
const sheetName = (filters[0] ?? 'all').replace(/\W/g, '-');
for (const [index, pageEntries] of chunk(entries, pageSize).entries()) {
  const outputPath = join(CACHE_DIRECTORY, 'sheets', `${sheetName}-${index + 1}.png`);
  await writeContactSheet(pageEntries, layout, outputPath);
  console.log(outputPath);
}
