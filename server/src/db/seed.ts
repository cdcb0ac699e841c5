import { ne } from 'drizzle-orm';

import type { Database } from './connection.ts';
import { appliedSeeds } from './tables.ts';

export interface Seed {
  name: string;
  /** The seed runs again when this value changes. */
  version: string;
  /** Inserts missing rows and leaves the content editor's changes as they are. */
  run: (database: Database) => Promise<unknown>;
}

/** Runs each seed whose version has not been applied, in a transaction of its own. */
export async function applySeeds(database: Database, seeds: Seed[]): Promise<void> {
  for (const { name, version, run } of seeds) {
    await database.transaction(async (transaction) => {
      const changedRows = await transaction
        .insert(appliedSeeds)
        .values({ name, version })
        .onConflictDoUpdate({
          target: appliedSeeds.name,
          set: { version },
          setWhere: ne(appliedSeeds.version, version),
        })
        .returning();
      if (changedRows.length > 0) await run(transaction);
    });
  }
}
