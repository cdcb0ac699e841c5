import { loadDatabaseUrl } from '../config.ts';
import { runWithConnection } from '../db/connection.ts';
import { applySeeds } from '../db/seed.ts';
import { SEEDS } from '../db/seeds.ts';

await runWithConnection(loadDatabaseUrl(process.env), (database) => applySeeds(database, SEEDS));
