import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** A Drizzle database or one of its transactions. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, poolSize: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An `error` event with no listener ends the process. A lost connection emits one on its client,
  // and again on the pool if it was idle; the pool then replaces the connection.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'database connection lost'));
  });
  pool.on('error', () => logger.debug('idle database connection removed'));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.Client): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Runs `work` on a connection of its own, which is closed afterwards. */
export async function runWithConnection<Result>(
  databaseUrl: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await work(createDatabase(client));
  } finally {
    await client.end();
  }
}
