import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { expect, test } from 'vitest';

import { resolveServerPath } from '../src/paths.ts';
import { pullRecords, pushRecords } from './records.ts';
import { createTestServer } from './testServer.ts';

/** The number of migrations that had been applied when database-v1.sql was dumped. */
const VERSION_1_MIGRATION_COUNT = 6;

const databaseDump = readFileSync(resolveServerPath('test/fixtures/database-v1.sql'), 'utf8');
const { account, entitlements, records } = JSON.parse(
  readFileSync(resolveServerPath('test/fixtures/export-v1.json'), 'utf8'),
);

const server = await createTestServer();

test('a version 1 database migrates with nothing lost', async () => {
  const migrations = readMigrationFiles({ migrationsFolder: resolveServerPath('migrations') });
  const steps = migrations
    .map((migration) => migration.sql)
    .toSpliced(VERSION_1_MIGRATION_COUNT, 0, [databaseDump]);
  await server.database.execute(sql`drop schema public cascade; create schema public`);
  for (const statement of steps.flat()) await server.database.execute(sql.raw(statement));

  const member = await server.createMember({ email: account.email });

  expect((await member.api.get('/export')).body).toMatchObject({ account, entitlements, records });
});

test('every record of a version 1 export is still valid', async () => {
  const member = await server.createMember();

  await pushRecords(member, records);

  expect(await pullRecords(member)).toMatchObject(records);
});
