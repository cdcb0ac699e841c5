import { isDeepStrictEqual } from 'node:util';

import { and, eq, getTableName, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'es-toolkit';

import type { Database } from './connection.ts';
import { seededRows } from './tables.ts';

type CatalogueTable = PgTable & { id: PgColumn };
type Fields = Record<string, unknown>;
type SeedRow = Fields & { id: string };

const BATCH_SIZE = 500;

function collectUniqueIds(tableName: string, rows: SeedRow[]): Set<string> {
  const ids = new Set<string>();
  for (const { id } of rows) {
    if (ids.has(id)) throw new Error(`The seed of ${tableName} has two rows with id ${id}.`);
    ids.add(id);
  }
  return ids;
}

async function insertRows(database: Database, table: PgTable, rows: SeedRow[]): Promise<void> {
  for (const batch of chunk(rows, BATCH_SIZE)) {
    await database.insert(table).values(batch).onConflictDoNothing();
  }
}

async function lockRow(
  database: Database,
  table: CatalogueTable,
  id: string,
): Promise<Fields | undefined> {
  const [row] = await database.select().from(table).where(eq(table.id, id)).for('update');
  return row;
}

/** Writes each field that the seed has changed and the content editor has not. */
async function updateUneditedFields(
  database: Database,
  table: CatalogueTable,
  row: SeedRow,
  previousRow: Fields,
): Promise<void> {
  const liveRow = await lockRow(database, table, row.id);
  if (!liveRow) return;
  const changes = Object.entries(row).filter(
    ([field, value]) =>
      !isDeepStrictEqual(value, liveRow[field]) &&
      (!(field in previousRow) || isDeepStrictEqual(previousRow[field], liveRow[field])),
  );
  if (changes.length === 0) return;
  await database.update(table).set(Object.fromEntries(changes)).where(eq(table.id, row.id));
}

/** Deletes a row that the seed no longer supplies, unless the content editor has changed it. */
async function deleteUneditedRow(
  database: Database,
  table: CatalogueTable,
  id: string,
  previousRow: Fields,
): Promise<void> {
  const liveRow = await lockRow(database, table, id);
  const isUnedited = Object.entries(previousRow).every(([field, value]) =>
    isDeepStrictEqual(value, liveRow?.[field]),
  );
  if (!isUnedited) return;
  await database.delete(table).where(eq(table.id, id));
  await database
    .delete(seededRows)
    .where(and(eq(seededRows.tableName, getTableName(table)), eq(seededRows.id, id)));
}

/**
 * Merges `rows` into `table` three ways, with the previously seeded rows as the base, so that new
 * catalogue data arrives and the content editor's edits and deletions stay. Values must be JSON.
 */
export async function mergeSeedRows<Table extends CatalogueTable>(
  database: Database,
  table: Table,
  rows: (Table['$inferInsert'] & SeedRow)[],
): Promise<void> {
  const tableName = getTableName(table);
  const seeded = await database
    .select()
    .from(seededRows)
    .where(eq(seededRows.tableName, tableName));
  const previousRows = new Map(seeded.map(({ id, content }) => [id, content]));
  const changedRows = rows.filter((row) => !isDeepStrictEqual(row, previousRows.get(row.id)));
  const currentIds = collectUniqueIds(tableName, rows);

  for (const [id, previousRow] of previousRows) {
    if (!currentIds.has(id)) await deleteUneditedRow(database, table, id, previousRow);
  }
  for (const row of changedRows) {
    const previousRow = previousRows.get(row.id);
    if (previousRow) await updateUneditedFields(database, table, row, previousRow);
  }
  const newRows = changedRows.filter(({ id }) => !previousRows.has(id));
  await insertRows(database, table, newRows);

  await database.execute(sql`
    insert into ${seededRows} (table_name, id, content)
    select ${tableName}, content ->> 'id', content
    from jsonb_array_elements(${JSON.stringify(changedRows)}) as content
    on conflict (table_name, id) do update set content = excluded.content`);
}
