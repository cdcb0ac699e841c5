import { parseArgs } from 'node:util';

import { loadDatabaseUrl } from '../config.ts';
import { runWithConnection } from '../db/connection.ts';
import {
  type ImportCounts,
  importProducts,
} from '../features/foods/openFoodFacts/importProducts.ts';
import { readProducts } from '../features/foods/openFoodFacts/readProducts.ts';
import { resolveArgumentPath } from '../paths.ts';
import { runCommand } from './runCommand.ts';

const USAGE =
  'Usage: import:foods FILE [--country NAME]...  (FILE: .csv or .jsonl, optionally .gz)';
const PROGRESS_INTERVAL_ROWS = 20_000;

function printProgress({ read, inserted, updated, unchanged }: ImportCounts): void {
  if (read % PROGRESS_INTERVAL_ROWS !== 0) return;
  process.stderr.write(`${read} rows read, ${inserted + updated + unchanged} products stored\n`);
}

/** Prints one count per line, then all counts as one line of JSON. */
function printSummary(counts: ImportCounts): void {
  const { skipped, ...totals } = counts;
  const lines = [
    ...Object.entries(totals).map(([name, count]) => `${name}: ${count}`),
    ...Object.entries(skipped).map(([reason, count]) => `skipped (${reason}): ${count}`),
    JSON.stringify(counts),
  ];
  process.stdout.write(`${lines.join('\n')}\n`);
}

async function runImport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { country: { type: 'string', multiple: true } },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);
  const products = readProducts(resolveArgumentPath(file));
  const countries = values.country?.flatMap((list) => list.split(','));

  const counts = await runWithConnection(loadDatabaseUrl(process.env), (database) =>
    importProducts(database, products, { countries, onProgress: printProgress }),
  );
  printSummary(counts);
  if (counts.inserted + counts.updated + counts.unchanged === 0) {
    throw new Error('No product was accepted. --country takes an English name such as "India".');
  }
}

await runCommand('Import', runImport);
