import { sql } from 'drizzle-orm';

import type { Database } from '../src/db/connection.ts';

/** Returns the rows of every table that PostgreSQL lists, so that no new table is overlooked. */
export async function dumpTables(database: Database) {
  const { rows: tables } = await database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rowsByTable: Record<string, unknown[]> = {};
  for (const { name } of tables) {
    const query = sql`select * from ${sql.identifier(name)} as entry order by entry::text`;
    rowsByTable[name] = (await database.execute(query)).rows;
  }
  return rowsByTable;
}
