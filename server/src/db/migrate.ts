import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { resolveServerPath } from '../paths.ts';
import { runWithConnection } from './connection.ts';

/** Applies pending migrations. Concurrent callers wait for each other. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithConnection(databaseUrl, async (database) => {
    await database.execute(sql`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(database, { migrationsFolder: resolveServerPath('migrations') });
  });
}
