import { and, eq, gt, gte, sql } from 'drizzle-orm';
import type pg from 'pg';

import type { Database } from '../../db/connection.ts';
import type { RecordKey, SyncQuery, WireRecord } from './schemas.ts';
import { RECENCY_DATE, records } from './tables.ts';

const WIRE_COLUMNS = {
  type: records.type,
  id: records.id,
  date: records.date,
  updatedAt: sql<string>`to_char(${records.updatedAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`,
  data: records.data,
};

/**
 * Parameters: user id, records as JSON, maximum record count. The member's row stays locked until
 * the commit, so her versions become visible in increasing order and a cursor skips no record.
 */
const UPSERT_RECORDS = `
  with member as (
    select record_version, record_count from users where user_id = $1 for no key update
  ), written as (
    insert into records (user_id, type, id, date, updated_at, data, version)
    select $1, type, id, date, "updatedAt", data, record_version + ordinality
    from member, rows from (
      jsonb_to_recordset($2) as (type text, id text, date date, "updatedAt" timestamptz, data jsonb)
    ) with ordinality as incoming
    where record_count < $3 or (
      select true from records where user_id = $1 and type = incoming.type and id = incoming.id
    )
    on conflict (user_id, type, id) do update
      set updated_at = excluded.updated_at, data = excluded.data, version = excluded.version
      where excluded.updated_at > records.updated_at
        and excluded.date is not distinct from records.date
    returning type, id, version, xmax = 0 as is_inserted
  ), counted as (
    update users set
      record_version = (select max(version) from written),
      record_count = record_count + (select count(*) from written where is_inserted)
    where user_id = $1 and exists (select from written)
  )
  select type, id from written`;

/** Writes each record that is newer than the stored one, and returns those records' keys. */
export async function upsertRecords(
  pool: pg.Pool,
  userId: string,
  distinctRecords: WireRecord[],
  maxRecordCount: number,
): Promise<RecordKey[]> {
  const { rows } = await pool.query<RecordKey>({
    name: 'upsert_records',
    text: UPSERT_RECORDS,
    values: [userId, JSON.stringify(distinctRecords), maxRecordCount],
  });
  return rows;
}

export async function findRecords(
  database: Database,
  userId: string,
  keys: RecordKey[],
): Promise<WireRecord[]> {
  if (keys.length === 0) return [];
  const types = sql.param(keys.map(({ type }) => type));
  const ids = sql.param(keys.map(({ id }) => id));
  const isRequested = sql`(${records.type}, ${records.id}) in (select * from unnest(${types}::text[], ${ids}::text[]))`;
  return database
    .select(WIRE_COLUMNS)
    .from(records)
    .where(and(eq(records.userId, userId), isRequested));
}

/** Lists the records written after version `since`, oldest write first. */
export async function listChanges(
  database: Database,
  userId: string,
  { since, minDate }: SyncQuery,
  limit: number,
): Promise<{ record: WireRecord; version: number }[]> {
  return database
    .select({ record: WIRE_COLUMNS, version: records.version })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        gt(records.version, since),
        minDate ? gte(RECENCY_DATE, minDate) : undefined,
      ),
    )
    .orderBy(records.version)
    .limit(limit);
}

/**
 * Identifies this copy of the data. Restoring a dump gives the table a new OID, or the cluster a
 * new identifier; point-in-time recovery and failover start a new timeline. A restart changes none.
 */
export async function getGeneration(database: Database): Promise<string> {
  const { rows } = await database.execute<{ generation: string }>(sql`
    select md5(concat_ws(':',
      (select system_identifier from pg_control_system()),
      left(pg_walfile_name(pg_current_wal_lsn()), 8),
      (select oid from pg_database where datname = current_database()),
      'records'::regclass::oid
    )) as generation`);
  return String(rows[0]?.generation);
}
