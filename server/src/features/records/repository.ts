import { sql } from 'drizzle-orm';
import type pg from 'pg';

import type { Database } from '../../db/connection.ts';
import type { RecordKey, SyncQuery, WireRecord } from './schemas.ts';
import { RECENCY_DATE } from './tables.ts';

const WIRE_COLUMNS = sql`type, id, date, data,
  to_char(updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "updatedAt"`;

export type MemberRecordKey = RecordKey & { userId: string };
export type MemberRecord = WireRecord & { userId: string };

/**
 * Parameters: user ids, records as JSON, maximum record count. A member's row stays locked until
 * the commit, so her versions become visible in increasing order and a cursor skips no record.
 * Rows are locked in id order, which rules out a deadlock.
 */
const UPSERT_RECORDS = `
  with members as (
    select user_id, record_version, record_count from users
    where user_id = any($1) order by user_id for no key update
  ), incoming as (
    select * from rows from (jsonb_to_recordset($2) as (
      "userId" uuid, type text, id text, date date, "updatedAt" timestamptz, data jsonb
    )) with ordinality
  ), written as (
    insert into records (user_id, type, id, date, updated_at, data, version)
    select user_id, type, id, date, "updatedAt", data, record_version + ordinality
    from incoming join members on user_id = "userId"
    where record_count < $3 or (
      select true from records
      where (user_id, type, id) = (incoming."userId", incoming.type, incoming.id)
    )
    on conflict (user_id, type, id) do update
      set updated_at = excluded.updated_at, data = excluded.data, version = excluded.version
      where excluded.updated_at > records.updated_at
        and excluded.date is not distinct from records.date
    returning user_id, type, id, version, xmax = 0 as is_inserted
  ), totals as (
    select user_id, max(version) as version, count(*) filter (where is_inserted) as inserted_count
    from written group by user_id
  ), counted as (
    update users set record_version = totals.version, record_count = record_count + inserted_count
    from totals where users.user_id = totals.user_id and users.user_id = any($1)
  )
  select user_id as "userId", type, id from written`;

/** Writes each record that is newer than the stored one, and returns those records' keys. */
export async function upsertRecords(
  pool: pg.Pool,
  distinctRecords: MemberRecord[],
  maxRecordCount: number,
): Promise<MemberRecordKey[]> {
  const userIds = [...new Set(distinctRecords.map(({ userId }) => userId))];
  const { rows } = await pool.query<MemberRecordKey>({
    name: 'upsert_records',
    text: UPSERT_RECORDS,
    values: [userIds, JSON.stringify(distinctRecords), maxRecordCount],
  });
  return rows;
}

export async function findRecords(
  database: Database,
  keys: MemberRecordKey[],
): Promise<MemberRecord[]> {
  if (keys.length === 0) return [];
  const keyRows = JSON.stringify(keys.map(({ userId, type, id }) => ({ userId, type, id })));
  const { rows } = await database.execute<MemberRecord>(sql`
    select user_id as "userId", ${WIRE_COLUMNS} from records
    where (user_id, type, id) in (
      select * from jsonb_to_recordset(${keyRows}) as ("userId" uuid, type text, id text)
    )`);
  return rows;
}

/** Lists the records written after version `since`, oldest write first. */
export async function listChanges(
  database: Database,
  userId: string,
  { since, minDate }: SyncQuery,
  limit: number,
): Promise<{ record: WireRecord; version: number }[]> {
  // Given a constant limit and too low an estimate of her record count, PostgreSQL sorts her whole
  // history for every page. Given a subquery, it reads the version index in order and stops early.
  const { rows } = await database.execute<WireRecord & { version: string }>(sql`
    select ${WIRE_COLUMNS}, version from records
    where user_id = ${userId} and version > ${since}
      ${minDate ? sql`and ${RECENCY_DATE} >= ${minDate}` : undefined}
    order by version limit (select ${limit}::integer)`);
  return rows.map(({ version, ...record }) => ({ record, version: Number(version) }));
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
