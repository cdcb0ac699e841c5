import { sumBy } from 'es-toolkit';

import { toLocalDate } from './dates';
import type { RecordChange, StoredRecord } from './records';

export const GLASS_ML = 250;

export function sumWaterMl(logs: readonly StoredRecord<'waterLog'>[]): number {
  return sumBy(logs, (log) => log.data.ml);
}

/** The log keeps the local date of `at`, whatever time zone the phone is in later. */
export function createWaterLog(id: string, ml: number, at: Date): RecordChange<'waterLog'> {
  return { type: 'waterLog', id, date: toLocalDate(at), data: { at: at.toISOString(), ml } };
}
