import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import type { DateRange, LocalDate } from '@/domain/dates';
import type { RecordType, StoredRecord } from '@/domain/records';

/**
 * The records of `type` within `range`, oldest first, or undefined while they load. Without a
 * range the whole history loads, which suits only undated types, cycle days and weights.
 */
export function useRecords<T extends RecordType>(
  type: T,
  range?: DateRange,
): readonly StoredRecord<T>[] | undefined {
  const { records } = useMember();
  const snapshot = useSyncExternalStore(records.changes.subscribe, () =>
    records.getSnapshot(type, range),
  );
  useQuery({
    queryKey: ['records', type, range],
    queryFn: async () => (await records.list(type, range)).length,
    enabled: snapshot === undefined,
    gcTime: 0,
    throwOnError: true,
    notifyOnChangeProps: ['error'],
  });
  return snapshot;
}

export function useDayRecords<T extends RecordType>(
  type: T,
  date: LocalDate,
): readonly StoredRecord<T>[] | undefined {
  return useRecords(type, { start: date, end: date });
}
