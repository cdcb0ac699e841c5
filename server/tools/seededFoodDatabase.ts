import pg from 'pg';

import { createTemporaryDatabase, dropDatabase } from '../dev/databases.ts';
import { runWithConnection } from '../src/db/connection.ts';
import { migrateDatabase } from '../src/db/migrate.ts';
import { applySeeds } from '../src/db/seed.ts';
import { foodSeed } from '../src/features/foods/seed.ts';

/** Runs `work` on a temporary database that holds the seeded food catalogue. */
export async function runWithSeededFoods<Result>(
  work: (pool: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = await createTemporaryDatabase();
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  try {
    await migrateDatabase(databaseUrl);
    await runWithConnection(databaseUrl, (database) => applySeeds(database, [foodSeed]));
    return await work(pool);
  } finally {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
}
