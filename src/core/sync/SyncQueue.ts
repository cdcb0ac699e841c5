import { groupBy } from 'es-toolkit';

import type { SyncRecord } from '@/domain/records';

import {
  type Entry,
  type Failure,
  mergePulledRecord,
  type PendingEntry,
  restampEntry,
} from '../records/entries';
import { getPartitionName } from '../records/partitionNames';
import type { RecordStore } from '../records/RecordStore';

export type PushResult =
  | { status: 'stored'; record: SyncRecord }
  | { status: 'rejected'; problem: Failure & { serverTime?: string } };

function applyPushResult(entry: PendingEntry, result: PushResult): Entry {
  if (result.status === 'stored') return { record: result.record };
  const { code, detail, serverTime } = result.problem;
  if (code === 'clock_skew' && serverTime && !entry.pending.isRestamped) {
    return restampEntry(entry, serverTime);
  }
  return { record: entry.record, pending: { ...entry.pending, failure: { code, detail } } };
}

/** The record store as sync sees it: pending entries out, the server's answers in. */
export class SyncQueue {
  constructor(private readonly records: RecordStore) {}

  /** Queued and failed entries, oldest edit first. */
  async listEntries(): Promise<PendingEntry[]> {
    const entries = await this.records.partitions.listPendingEntries();
    return entries.sort((first, second) => first.pending.sequence - second.pending.sequence);
  }

  /** `results[index]` answers `sentEntries[index]`. */
  applyPushResults(sentEntries: PendingEntry[], results: PushResult[]): Promise<void> {
    return this.replaceEntries(sentEntries, (entry, index) =>
      applyPushResult(entry, results[index]!),
    );
  }

  async applyPulledRecords(pulledRecords: SyncRecord[]): Promise<void> {
    const { partitions } = this.records;
    for (const [name, group] of Object.entries(groupBy(pulledRecords, getPartitionName))) {
      const storedPartition = await partitions.load(name);
      // Each pull returns what this phone has just pushed; that needs no write.
      const isAlreadyStored = group.every(({ id, updatedAt }) => {
        const entry = storedPartition.get(id);
        return entry?.record.updatedAt === updatedAt && !entry.pending;
      });
      if (isAlreadyStored) continue;
      await partitions.update(name, (partition) => {
        for (const record of group) {
          partition.set(record.id, mergePulledRecord(partition.get(record.id), record));
        }
      });
    }
  }

  requeueFailedEntries(entries: PendingEntry[]): Promise<void> {
    return this.replaceEntries(entries, ({ record, pending: { sequence, replacedStamps } }) => ({
      record,
      pending: { sequence, replacedStamps },
    }));
  }

  /** Replaces a failed edit with the server's copy, or removes it if the server has none. */
  discardFailedEntry(entry: PendingEntry, serverRecord: SyncRecord | undefined): Promise<void> {
    return this.replaceEntries([entry], () => serverRecord && { record: serverRecord });
  }

  /** Queues every record again with its stamp unchanged, for a server that may have lost some. */
  async requeueAll(): Promise<void> {
    const { partitions } = this.records;
    for (const name of partitions.listNames()) {
      await partitions.update(name, (partition) => {
        for (const [id, { record, pending }] of partition) {
          partition.set(id, {
            record,
            pending: pending ?? { sequence: this.records.createSequence(), replacedStamps: [] },
          });
        }
      });
    }
  }

  compact(): Promise<void> {
    return this.records.partitions.compactPendingIndex();
  }

  /** Skips each entry that was edited again after it was listed; that newer edit stays queued. */
  private async replaceEntries(
    entries: PendingEntry[],
    createReplacement: (entry: PendingEntry, index: number) => Entry | undefined,
  ): Promise<void> {
    const groups = groupBy([...entries.entries()], ([, entry]) => getPartitionName(entry.record));
    for (const [name, group] of Object.entries(groups)) {
      await this.records.partitions.update(name, (partition) => {
        for (const [index, entry] of group) {
          if (partition.get(entry.record.id) !== entry) continue;
          const replacement = createReplacement(entry, index);
          if (replacement) partition.set(entry.record.id, replacement);
          else partition.delete(entry.record.id);
        }
      });
    }
  }
}
