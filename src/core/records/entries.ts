import type { RecordChange, SyncRecord } from '@/domain/records';

/** Why the server refused a record. */
export interface Failure {
  code: string;
  detail: string;
}

interface PendingState {
  /** Orders the queue. */
  sequence: number;
  /** The `updatedAt` of each earlier version that the server may hold. */
  replacedStamps: string[];
  isRestamped?: boolean;
  failure?: Failure;
}

/** A record and its pending state, which are always persisted together. */
export interface Entry {
  record: SyncRecord;
  pending?: PendingState;
}

export type PendingEntry = Required<Entry>;

/** The server refuses an `updatedAt` that is further ahead of its own time than this. */
const MAX_CLOCK_SKEW_MS = 60_000;

function createStampAfter(time: number, earlierStamps: string[]): string {
  const minimumTimes = earlierStamps.map((stamp) => Date.parse(stamp) + 1);
  return new Date(Math.max(time, ...minimumTimes)).toISOString();
}

export function isPending(entry: Entry): entry is PendingEntry {
  return entry.pending !== undefined;
}

export function createEditedEntry(
  current: Entry | undefined,
  change: RecordChange,
  now: Date,
  sequence: number,
): PendingEntry {
  const currentStamps = current ? [current.record.updatedAt] : [];
  const { type, id, date, data } = change;
  const updatedAt = createStampAfter(now.getTime(), currentStamps);
  return {
    record: { type, id, date, data, updatedAt } as SyncRecord,
    pending: {
      sequence,
      replacedStamps: [...(current?.pending?.replacedStamps ?? []), ...currentStamps],
    },
  };
}

/** Stamps the edit with the server's time, but after every version of it that can be stored. */
export function restampEntry({ record, pending }: PendingEntry, serverTime: string): PendingEntry {
  const time = Date.parse(serverTime);
  const acceptableStamps = pending.replacedStamps.filter(
    (stamp) => Date.parse(stamp) < time + MAX_CLOCK_SKEW_MS,
  );
  return {
    record: { ...record, updatedAt: createStampAfter(time, acceptableStamps) },
    pending: { ...pending, isRestamped: true },
  };
}

/** The newer `updatedAt` wins; on a tie the server's record wins. */
export function mergePulledRecord(current: Entry | undefined, record: SyncRecord): Entry {
  return current && current.record.updatedAt > record.updatedAt ? current : { record };
}
