import { randomBytes } from 'node:crypto';

import { type SQL, sql } from 'drizzle-orm';
import pg from 'pg';

import { runWithConnection } from '../src/db/connection.ts';
import { DEVELOPMENT_ENVIRONMENT } from './environment.ts';

const UNKNOWN_DATABASE_CODE = '3D000';

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getIdentifier(databaseUrl: string): SQL {
  return sql`${sql.identifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)))}`;
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` points to. */
async function runMaintenanceStatement(databaseUrl: string, statement: SQL): Promise<void> {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await runWithConnection(maintenanceUrl, (database) => database.execute(statement));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runWithConnection(databaseUrl, (database) => database.execute(sql`select 1`));
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    await runMaintenanceStatement(databaseUrl, sql`create database ${getIdentifier(databaseUrl)}`);
  }
}

/** Creates a randomly named database, empty or as a copy of `templateUrl`, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `ritu_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(DEVELOPMENT_ENVIRONMENT.DATABASE_URL, name);
  const statement = sql`create database ${getIdentifier(databaseUrl)}`;
  if (templateUrl) statement.append(sql` template ${getIdentifier(templateUrl)}`);
  await runMaintenanceStatement(databaseUrl, statement);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = sql`drop database if exists ${getIdentifier(databaseUrl)} with (force)`;
  await runMaintenanceStatement(databaseUrl, statement);
}
