import { loadDatabaseUrl } from '../config.ts';
import { migrateDatabase } from '../db/migrate.ts';

await migrateDatabase(loadDatabaseUrl(process.env));
