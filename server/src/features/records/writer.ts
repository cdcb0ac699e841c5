import { partition } from 'es-toolkit';

import { createBatchedFunction } from '../../db/batching.ts';
import type { Dependencies } from '../../dependencies.ts';
import { Problem } from '../../http/problem.ts';
import {
  findRecords,
  type MemberRecord,
  type MemberRecordKey,
  upsertRecords,
} from './repository.ts';
import type { WireRecord } from './schemas.ts';

/** The winning record, or why the write was rejected. */
export type WriteOutcome = WireRecord | Problem;

export interface RecordWriter {
  /** Returns the winner or throws a problem. Concurrent calls share one statement and commit. */
  writeRecord: (record: MemberRecord) => Promise<WireRecord>;
  /** Returns one outcome per input, in order. An input that is a problem is passed through. */
  writeBatch: (inputs: readonly (MemberRecord | Problem)[]) => Promise<WriteOutcome[]>;
}

function formatKey({ userId, type, id }: MemberRecordKey): string {
  return `${userId}/${type}/${id}`;
}

/** Keeps, for each key, the record that would win if `records` were written one by one. */
function selectNewestRecords(records: MemberRecord[]): MemberRecord[] {
  const newestByKey = new Map<string, MemberRecord>();
  for (const record of records) {
    const newest = newestByKey.get(formatKey(record));
    if (!newest || (record.updatedAt > newest.updatedAt && record.date === newest.date)) {
      newestByKey.set(formatKey(record), record);
    }
  }
  return [...newestByKey.values()];
}

export function createRecordWriter({
  config,
  database,
  pool,
}: Pick<Dependencies, 'config' | 'database' | 'pool'>): RecordWriter {
  const maxRecordCount = config.MAX_RECORDS_PER_MEMBER;

  /** Returns the winning record of each key. A new record over the limit has none. */
  async function storeRecords(records: MemberRecord[]): Promise<Map<string, MemberRecord>> {
    const candidates = selectNewestRecords(records);
    const writtenKeys = new Set(
      (await upsertRecords(pool, candidates, maxRecordCount)).map(formatKey),
    );
    const [writtenRecords, unwrittenRecords] = partition(candidates, (record) =>
      writtenKeys.has(formatKey(record)),
    );
    const winners = [...writtenRecords, ...(await findRecords(database, unwrittenRecords))];
    return new Map(winners.map((winner) => [formatKey(winner), winner]));
  }

  function getOutcome(record: MemberRecord, winner: MemberRecord | undefined): WriteOutcome {
    if (!winner) {
      return new Problem(
        409,
        'record_limit_reached',
        `The account is at its limit of ${maxRecordCount} records.`,
      );
    }
    if (winner.date !== record.date) {
      return new Problem(409, 'date_immutable', `date must stay ${winner.date}.`);
    }
    const { userId, ...wireRecord } = winner;
    return wireRecord;
  }

  async function writeBatch(inputs: readonly (MemberRecord | Problem)[]): Promise<WriteOutcome[]> {
    const winners = await storeRecords(
      inputs.filter((input): input is MemberRecord => !(input instanceof Problem)),
    );
    return inputs.map((input) =>
      input instanceof Problem ? input : getOutcome(input, winners.get(formatKey(input))),
    );
  }

  return { writeBatch, writeRecord: createBatchedFunction<MemberRecord, WireRecord>(writeBatch) };
}
