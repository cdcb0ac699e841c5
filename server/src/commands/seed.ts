import { loadDatabaseUrl } from '../config.ts';
import { runWithConnection } from '../db/connection.ts';
import { applySeeds } from '../db/seed.ts';
import { SEEDS } from '../db/seeds.ts';
import { runCommand } from './runCommand.ts';

await runCommand('Seeding', async () => {
  await runWithConnection(loadDatabaseUrl(process.env), (database) => applySeeds(database, SEEDS));
  process.stdout.write('The catalogues are current.\n');
});
