import { sql } from 'drizzle-orm';

import type { Database } from '../../../db/connection.ts';
import type { ExportedProduct } from './exportedProduct.ts';
import { type PackagedFoodRow, type RejectionReason, toFoodRow } from './toFoodRow.ts';

type SkipReason = RejectionReason | 'malformed_row' | 'other_country' | 'duplicate_barcode';

export interface ImportCounts {
  read: number;
  inserted: number;
  updated: number;
  /** Identical to the stored row, or stored and since edited in the console. */
  unchanged: number;
  /** Accepted with a null `kcal`; also counted above. */
  withoutEnergy: number;
  skipped: Partial<Record<SkipReason, number>>;
}

interface ImportOptions {
  /** English names or Open Food Facts tags: `India`, `en:united-kingdom`. Empty means all. */
  countries?: string[];
  onProgress?: (counts: ImportCounts) => void;
}

const BATCH_SIZE = 2000;

function toCountryTag(country: string): string {
  const slug = country.trim().toLowerCase().replace(/^en:/, '');
  return `en:${slug.replace(/[\s_]+/g, '-')}`;
}

/** An edited row has a null checksum, which makes the `where` clause unknown, so it is kept. */
async function upsertRows(database: Database, rows: PackagedFoodRow[]): Promise<boolean[]> {
  const result = await database.execute<{ isInserted: boolean }>(sql`
    insert into foods (id, name, brand, barcode, region, diet_tag, kcal, protein, carb, fat, fibre,
      iron_mg, calcium_mg, serving_units, popularity, source, import_checksum)
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as incoming (
      id text, name text, brand text, barcode text, region text, "dietTag" text, kcal float8,
      protein float8, carb float8, fat float8, fibre float8, "ironMg" float8, "calciumMg" float8,
      "servingUnits" jsonb, popularity smallint, source text, "importChecksum" text)
    on conflict (id) do update set
      (name, brand, region, diet_tag, kcal, protein, carb, fat, fibre, iron_mg, calcium_mg,
        serving_units, import_checksum) =
      (excluded.name, excluded.brand, excluded.region, excluded.diet_tag, excluded.kcal,
        excluded.protein, excluded.carb, excluded.fat, excluded.fibre, excluded.iron_mg,
        excluded.calcium_mg, excluded.serving_units, excluded.import_checksum)
      where foods.import_checksum <> excluded.import_checksum
    returning xmax = 0 as "isInserted"`);
  return result.rows.map(({ isInserted }) => isInserted);
}

function toRowOrSkipReason(
  product: ExportedProduct | null,
  countryTags: string[],
): PackagedFoodRow | SkipReason {
  if (product === null) return 'malformed_row';
  const isSelected =
    countryTags.length === 0 || countryTags.some((tag) => product.countryTags.includes(tag));
  return isSelected ? toFoodRow(product) : 'other_country';
}

/** Upserts `products` in batches, each committed alone, so an interrupted import can be rerun. */
export async function importProducts(
  database: Database,
  products: AsyncIterable<ExportedProduct | null>,
  { countries = [], onProgress }: ImportOptions = {},
): Promise<ImportCounts> {
  const countryTags = countries.map(toCountryTag);
  const counts: ImportCounts = {
    read: 0,
    inserted: 0,
    updated: 0,
    unchanged: 0,
    withoutEnergy: 0,
    skipped: {},
  };
  const batch = new Map<string, PackagedFoodRow>();

  function countSkippedRow(reason: SkipReason): void {
    counts.skipped[reason] = (counts.skipped[reason] ?? 0) + 1;
  }

  async function flushBatch(): Promise<void> {
    const rows = [...batch.values()];
    batch.clear();
    const writes = await upsertRows(database, rows);
    const insertedCount = writes.filter(Boolean).length;
    counts.inserted += insertedCount;
    counts.updated += writes.length - insertedCount;
    counts.unchanged += rows.length - writes.length;
    counts.withoutEnergy += rows.filter(({ kcal }) => kcal === null).length;
  }

  for await (const product of products) {
    counts.read += 1;
    const row = toRowOrSkipReason(product, countryTags);
    if (typeof row === 'string') {
      countSkippedRow(row);
    } else {
      if (batch.has(row.id)) countSkippedRow('duplicate_barcode');
      batch.set(row.id, row);
    }
    if (batch.size === BATCH_SIZE) await flushBatch();
    onProgress?.(counts);
  }
  await flushBatch();
  // Also moves the search index's pending entries, which every search would scan, into its tree.
  await database.execute(sql`vacuum (analyze) foods, food_words`);
  return counts;
}
