import type { Database } from '../../db/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import { findRecords, getGeneration, listChanges, upsertRecords } from './repository.ts';
import type { RecordKey, SyncPage, SyncQuery, WireRecord } from './schemas.ts';
import { parseRecord } from './validation.ts';

const SYNC_PAGE_SIZE = 1000;

/** The winning record, or why the write was rejected. */
type WriteOutcome = WireRecord | Problem;

function formatKey({ type, id }: RecordKey): string {
  return `${type}/${id}`;
}

function parseRecordOrProblem(input: unknown, now: Date): WireRecord | Problem {
  try {
    return parseRecord(input, now);
  } catch (error) {
    if (error instanceof Problem) return error;
    throw error;
  }
}

/** Keeps, for each key, the record that would win if `records` were written one by one. */
function selectNewestByKey(records: WireRecord[]): Map<string, WireRecord> {
  const newestByKey = new Map<string, WireRecord>();
  for (const record of records) {
    const newest = newestByKey.get(formatKey(record));
    if (!newest || (record.updatedAt > newest.updatedAt && record.date === newest.date)) {
      newestByKey.set(formatKey(record), record);
    }
  }
  return newestByKey;
}

/** Stores `records` in one statement and returns the winning record of each key. */
async function storeRecords(
  { config, database, pool }: Dependencies,
  userId: string,
  records: WireRecord[],
): Promise<Map<string, WireRecord>> {
  const winners = selectNewestByKey(records);
  const candidates = [...winners.values()];
  const writtenKeys = await upsertRecords(pool, userId, candidates, config.MAX_RECORDS_PER_MEMBER);

  const written = new Set(writtenKeys.map(formatKey));
  const unwritten = candidates.filter((record) => !written.has(formatKey(record)));
  for (const record of unwritten) winners.delete(formatKey(record));
  for (const stored of await findRecords(database, userId, unwritten)) {
    winners.set(formatKey(stored), stored);
  }
  return winners;
}

/** Validates and stores each input, and returns one outcome per input, in the same order. */
export async function writeRecords(
  dependencies: Dependencies,
  userId: string,
  inputs: unknown[],
): Promise<WriteOutcome[]> {
  const now = dependencies.getNow();
  const parsedInputs = inputs.map((input) => parseRecordOrProblem(input, now));
  const validRecords = parsedInputs.filter(
    (parsed): parsed is WireRecord => !(parsed instanceof Problem),
  );
  const winners = await storeRecords(dependencies, userId, validRecords);

  return parsedInputs.map((parsed) => {
    if (parsed instanceof Problem) return parsed;
    const winner = winners.get(formatKey(parsed));
    if (!winner) {
      const detail = `The account has reached ${dependencies.config.MAX_RECORDS_PER_MEMBER} records.`;
      return new Problem(409, 'record_limit_reached', detail);
    }
    if (winner.date !== parsed.date) {
      return new Problem(409, 'date_immutable', `date must stay ${winner.date}.`);
    }
    return winner;
  });
}

export async function getSyncPage(
  database: Database,
  userId: string,
  query: SyncQuery,
): Promise<SyncPage> {
  // Read first: a restore between the two queries then shows as a change at the next pull.
  const generation = await getGeneration(database);
  const changes = await listChanges(database, userId, query, SYNC_PAGE_SIZE + 1);
  const page = changes.slice(0, SYNC_PAGE_SIZE);
  return {
    records: page.map(({ record }) => record),
    cursor: page.at(-1)?.version ?? query.since,
    hasMore: changes.length > SYNC_PAGE_SIZE,
    generation,
  };
}
