import { groupBy } from 'es-toolkit';

import { type DateRange, isInRange, type LocalMonth } from '@/domain/dates';
import {
  createDeletion,
  type RecordChange,
  type RecordType,
  type StoredRecord,
  type SyncRecord,
} from '@/domain/records';

import { Emitter } from '../Emitter';
import type { Services } from '../services/services';
import type { EncryptedStore } from '../storage/EncryptedStore';
import { createEditedEntry } from './entries';
import { getPartitionName, getTypePrefix, isPartitionInRange } from './partitionNames';
import { PartitionStore } from './PartitionStore';

interface Snapshot {
  type: RecordType;
  range: DateRange | undefined;
  records: readonly SyncRecord[] | undefined;
}

/** Imported records carry the epoch, so they lose to every edit and deletion. */
const IMPORT_STAMP = new Date(0).toISOString();

function compareDates(first: SyncRecord, second: SyncRecord): number {
  if (first.date === second.date) return 0;
  return first.date! < second.date! ? -1 : 1;
}

/** The member's records on this phone. Reads are ordered by date, then by first write. */
export class RecordStore {
  /** Emits when any partition is loaded or written. */
  readonly changes = new Emitter();
  /** Emits when a save or an import has queued records. */
  readonly edits = new Emitter();
  readonly partitions: PartitionStore;
  private readonly snapshots = new Map<string, Snapshot>();
  private lastSequence = 0;

  constructor(
    storage: EncryptedStore,
    private readonly clock: Services['clock'],
  ) {
    this.partitions = new PartitionStore(storage, (name) => this.invalidateSnapshots(name));
  }

  /**
   * The records of `type` within `range` (all of them without one), or undefined until `list` has
   * loaded them. The array keeps its identity while its partitions are unchanged.
   */
  getSnapshot<T extends RecordType>(
    type: T,
    range?: DateRange,
  ): readonly StoredRecord<T>[] | undefined {
    const key = `${type}/${range?.start}/${range?.end}`;
    let snapshot = this.snapshots.get(key);
    if (!snapshot) {
      snapshot = { type, range, records: this.collectRecords(type, range) };
      this.snapshots.set(key, snapshot);
    }
    return snapshot.records as readonly StoredRecord<T>[] | undefined;
  }

  async list<T extends RecordType>(
    type: T,
    range?: DateRange,
  ): Promise<readonly StoredRecord<T>[]> {
    await Promise.all(
      this.listPartitionNames(type, range).map((name) => this.partitions.load(name)),
    );
    return this.getSnapshot(type, range) ?? this.list(type, range);
  }

  /** The months in which a dated `type` has ever had records, oldest first. */
  listMonths(type: RecordType): LocalMonth[] {
    return this.listPartitionNames(type).map((name) => name.slice(getTypePrefix(type).length));
  }

  /** Every record and tombstone, one partition at a time. */
  async *iterateAll(): AsyncGenerator<SyncRecord[]> {
    for (const name of this.partitions.listNames()) {
      const partition = await this.partitions.load(name);
      yield [...partition.values()].map((entry) => entry.record);
    }
  }

  /** Persists and queues `changes` in order. Resolves to the changes that undo them. */
  async save(changes: readonly RecordChange[]): Promise<RecordChange[]> {
    const inverseChanges: RecordChange[] = [];
    for (const [name, group] of Object.entries(groupBy(changes, getPartitionName))) {
      await this.partitions.update(name, (partition) => {
        for (const change of group) {
          const current = partition.get(change.id);
          inverseChanges.unshift(current?.record ?? createDeletion(change));
          partition.set(
            change.id,
            createEditedEntry(current, change, this.clock.now(), this.createSequence()),
          );
        }
      });
      this.edits.emit();
    }
    return inverseChanges;
  }

  /** Adds the records whose id is neither stored nor deleted. Resolves to their count. */
  async importRecords(changes: readonly RecordChange[]): Promise<number> {
    let addedCount = 0;
    for (const [name, group] of Object.entries(groupBy(changes, getPartitionName))) {
      await this.partitions.update(name, (partition) => {
        for (const change of group) {
          if (partition.has(change.id)) continue;
          partition.set(change.id, {
            record: { ...change, updatedAt: IMPORT_STAMP },
            pending: { sequence: this.createSequence(), replacedStamps: [] },
          });
          addedCount += 1;
        }
      });
    }
    this.edits.emit();
    return addedCount;
  }

  /** Increases strictly within a run, and follows the clock across restarts. */
  createSequence(): number {
    this.lastSequence = Math.max(this.lastSequence + 1, this.clock.now().getTime());
    return this.lastSequence;
  }

  private listPartitionNames(type: RecordType, range?: DateRange): string[] {
    return this.partitions
      .listNames(getTypePrefix(type))
      .filter((name) => isPartitionInRange(name, type, range));
  }

  private collectRecords(type: RecordType, range?: DateRange): SyncRecord[] | undefined {
    const partitions = this.listPartitionNames(type, range).map((name) =>
      this.partitions.getCached(name),
    );
    if (!partitions.every((partition) => partition !== undefined)) return undefined;
    return partitions.flatMap((partition) =>
      [...partition.values()]
        .map((entry) => entry.record)
        .filter(({ data, date }) => data !== null && (!range || isInRange(date!, range)))
        .sort(compareDates),
    );
  }

  private invalidateSnapshots(partitionName: string): void {
    for (const [key, { type, range }] of this.snapshots) {
      if (isPartitionInRange(partitionName, type, range)) this.snapshots.delete(key);
    }
    this.changes.emit();
  }
}
