import type { EncryptedStore } from '../storage/EncryptedStore';
import { TaskQueue } from '../storage/TaskQueue';
import { type Entry, isPending, type PendingEntry } from './entries';
import { PARTITION_PREFIX } from './partitionNames';

/** Entries by record id, in order of first write. */
export type Partition = Map<string, Entry>;

const PENDING_INDEX_NAME = 'pendingIndex';

function hasPendingEntry(partition: Partition): boolean {
  return [...partition.values()].some(isPending);
}

/**
 * Loads, caches and persists partitions, with the index of those that hold pending entries.
 * The cache changes only after the write has succeeded.
 */
export class PartitionStore {
  private readonly cache = new Map<string, Partition>();
  private readonly queue = new TaskQueue();
  private pendingNames: string[] | undefined;

  constructor(
    private readonly storage: EncryptedStore,
    private readonly onChange: (name: string) => void,
  ) {}

  listNames(prefix = PARTITION_PREFIX): string[] {
    return this.storage.listNames(prefix).sort();
  }

  async listPendingEntries(): Promise<PendingEntry[]> {
    const names = await this.queue.enqueue(() => this.readPendingIndex());
    const partitions = await Promise.all(names.map((name) => this.load(name)));
    return partitions.flatMap((partition) => [...partition.values()].filter(isPending));
  }

  getCached(name: string): Partition | undefined {
    return this.cache.get(name);
  }

  async load(name: string): Promise<Partition> {
    return this.cache.get(name) ?? this.queue.enqueue(() => this.read(name));
  }

  /** Applies `mutate` to a copy of the partition and persists that copy in one write. */
  update(name: string, mutate: (partition: Partition) => void): Promise<void> {
    return this.queue.enqueue(async () => {
      const partition = new Map(await this.read(name));
      mutate(partition);
      // The index is written first, so a pending entry is never stored outside it.
      const pendingNames = await this.readPendingIndex();
      if (!pendingNames.includes(name) && hasPendingEntry(partition)) {
        await this.writePendingIndex([...pendingNames, name]);
      }
      await this.storage.write(name, [...partition.values()]);
      this.setCached(name, partition);
    });
  }

  /** Drops the partitions that no longer hold a pending entry from the index. */
  compactPendingIndex(): Promise<void> {
    return this.queue.enqueue(async () => {
      const indexedNames = await this.readPendingIndex();
      const names: string[] = [];
      for (const name of indexedNames) {
        if (hasPendingEntry(await this.read(name))) names.push(name);
      }
      // An empty index is stored too, or the next start would search the whole history.
      const isIndexStored = this.storage.listNames(PENDING_INDEX_NAME).length > 0;
      if (!isIndexStored || names.length < indexedNames.length) await this.writePendingIndex(names);
    });
  }

  private async read(name: string): Promise<Partition> {
    const cachedPartition = this.cache.get(name);
    if (cachedPartition) return cachedPartition;
    const entries = (await this.storage.read<Entry[]>(name)) ?? [];
    const partition = new Map(entries.map((entry) => [entry.record.id, entry]));
    this.setCached(name, partition);
    return partition;
  }

  private setCached(name: string, partition: Partition): void {
    this.cache.set(name, partition);
    this.onChange(name);
  }

  private async readPendingIndex(): Promise<string[]> {
    // Without a readable index, any partition may hold pending entries.
    this.pendingNames ??=
      (await this.storage.read<string[]>(PENDING_INDEX_NAME)) ?? this.listNames();
    return this.pendingNames;
  }

  private async writePendingIndex(names: string[]): Promise<void> {
    await this.storage.write(PENDING_INDEX_NAME, names);
    this.pendingNames = names;
  }
}
