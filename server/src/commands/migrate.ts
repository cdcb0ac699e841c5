import { loadDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';
import { runCommand } from './runCommand.ts';

await runCommand('Migration', async () => {
  await migrateDatabase(loadDatabaseUrl(process.env));
  process.stdout.write('All migrations are applied.\n');
});
