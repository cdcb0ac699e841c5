import { useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { shortenName } from '@/domain/food/labels';
import type { RecordChange, RecordData } from '@/domain/records';

import { useRecords } from '../useRecords';
import { useSaveRecords } from '../useSaveRecords';

type LibraryType = 'food' | 'savedMeal';

export interface LibraryRecord<Data> {
  id: string;
  /** Undefined for a record that is not saved yet. */
  data: Data | undefined;
  save: (data: Data) => Promise<boolean>;
  /** Undefined for a record that is not saved yet. */
  remove: (() => Promise<boolean>) | undefined;
}

/** A custom food or saved meal to edit, or a new one without `existingId`. Undefined while loading. */
export function useLibraryRecord<T extends LibraryType>(
  type: T,
  existingId: string | undefined,
): LibraryRecord<RecordData<T>> | undefined {
  const { cryptography } = useServices();
  const saveRecords = useSaveRecords();
  const records = useRecords(type);
  const [id] = useState(() => existingId ?? cryptography.createUuid());
  if (!records) return undefined;

  const data = records.find((record) => record.id === existingId)?.data;
  const writeRecord = (newData: RecordData<T> | null, confirmation: string): Promise<boolean> =>
    saveRecords([{ type, id, date: null, data: newData } as RecordChange], confirmation);
  return {
    id,
    data,
    save: (newData) => writeRecord(newData, `${shortenName(newData.name)} saved`),
    remove: data && (() => writeRecord(null, `${shortenName(data.name)} deleted`)),
  };
}
