import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment.ts';
import { loadConfig } from '../../src/config.ts';
import { migrateDatabase } from '../../src/db/migrate.ts';
import { applySeeds } from '../../src/db/seed.ts';
import { SEEDS } from '../../src/db/seeds.ts';
import { createDependencies } from '../../src/dependencies.ts';
import type { CoachContext } from '../../src/features/coach/contextSchema.ts';
import type { CoachReply } from '../../src/features/coach/schemas.ts';

export const TODAY = '2026-06-10';

type TimedAsk = (
  text: string,
  context?: CoachContext,
) => Promise<{ reply: CoachReply; durationMs: number }>;

/** Runs `work` with the built-in coach, on a temporary database that holds the catalogues. */
export async function runWithSeededCoach<Result>(
  work: (askCoach: TimedAsk) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = await createTemporaryDatabase();
  const config = loadConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    COACH_MODEL_URL: undefined,
  });
  const { coach, database, pool } = createDependencies(config, {
    getNow: () => new Date(`${TODAY}T13:00:00Z`),
  });
  try {
    await migrateDatabase(databaseUrl);
    await applySeeds(database, SEEDS);
    return await work(async (text, context) => {
      const start = performance.now();
      const reply = await coach.replyToMessage({ text, timeZone: 'Asia/Kolkata', context });
      return { reply, durationMs: performance.now() - start };
    });
  } finally {
    await pool.end();
    await dropDatabase(databaseUrl);
  }
}
