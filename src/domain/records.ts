import type { components } from '@/constants/generated/api';

import type { LocalDate } from './dates';

export type Schemas = components['schemas'];

export type RecordType = keyof Schemas['RecordDataByType'];

export type RecordData<T extends RecordType> = Schemas['RecordDataByType'][T];

type RecordDate<T extends RecordType> = T extends Schemas['DatedRecordType'] ? LocalDate : null;

/** A record that exists, as screens and domain rules read it. */
export interface StoredRecord<T extends RecordType> {
  type: T;
  id: string;
  date: RecordDate<T>;
  updatedAt: string;
  data: RecordData<T>;
}

/** A record to write. `data: null` deletes it. The `date` of an existing record is immutable. */
export type RecordChange<T extends RecordType = RecordType> = {
  [Type in T]: { type: Type; id: string; date: RecordDate<Type>; data: RecordData<Type> | null };
}[T];

/** A record or a tombstone of any type, as it is persisted and synced. */
export type SyncRecord = RecordChange & { updatedAt: string };

export type Profile = RecordData<'profile'>;

export const PROFILE_ID = 'profile';

export function createDeletion(record: RecordChange): RecordChange {
  return { type: record.type, id: record.id, date: record.date, data: null } as RecordChange;
}
