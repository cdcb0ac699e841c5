import type { Database } from '../../db/connection.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import { findRecords, getGeneration, listChanges, type MemberRecordKey } from './repository.ts';
import type { SyncPage, SyncQuery, WireRecord } from './schemas.ts';
import { parseRecord } from './validation.ts';
import type { WriteOutcome } from './writer.ts';

const SYNC_PAGE_SIZE = 1000;

/** Validates and stores each input, and returns one outcome per input, in the same order. */
export function writeRecords(
  { getNow, recordWriter }: Dependencies,
  userId: string,
  inputs: unknown[],
): Promise<WriteOutcome[]> {
  const now = getNow();
  const parsedInputs = inputs.map((input) => {
    try {
      return { userId, ...parseRecord(input, now) };
    } catch (error) {
      if (error instanceof Problem) return error;
      throw error;
    }
  });
  return recordWriter.writeBatch(parsedInputs);
}

export async function getRecord(database: Database, key: MemberRecordKey): Promise<WireRecord> {
  const [record] = await findRecords(database, [key]);
  if (!record) throw new Problem(404, 'not_found', `No ${key.type} has id ${key.id}.`);
  const { userId, ...wireRecord } = record;
  return wireRecord;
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
