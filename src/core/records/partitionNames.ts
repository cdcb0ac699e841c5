import { type DateRange, getMonth } from '@/domain/dates';
import type { RecordChange, RecordType } from '@/domain/records';

export const PARTITION_PREFIX = 'records/';

export function getTypePrefix(type: RecordType): string {
  return `${PARTITION_PREFIX}${type}/`;
}

/** A partition holds the records of one type and month, or all records of an undated type. */
export function getPartitionName({ type, date }: Pick<RecordChange, 'type' | 'date'>): string {
  return getTypePrefix(type) + (date === null ? 'undated' : getMonth(date));
}

/** True if the partition can hold records of `type` that are dated within `range`. */
export function isPartitionInRange(name: string, type: RecordType, range?: DateRange): boolean {
  if (!range) return name.startsWith(getTypePrefix(type));
  return (
    name >= getPartitionName({ type, date: range.start }) &&
    name <= getPartitionName({ type, date: range.end })
  );
}
