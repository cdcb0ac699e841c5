import { sumBy } from 'es-toolkit';

import { countDaysBetween, toLocalDate } from './dates';
import type { RecordChange, StoredRecord } from './records';

export const GLASS_ML = 250;

export function sumWaterMl(logs: readonly StoredRecord<'waterLog'>[]): number {
  return sumBy(logs, (log) => log.data.ml);
}

/** A log at the time of day of `now`. It keeps its `date` in whatever time zone she is later. */
export function createWaterLog(
  id: string,
  ml: number,
  now: Date,
  date = toLocalDate(now),
): RecordChange<'waterLog'> {
  const at = new Date(now);
  at.setDate(at.getDate() + countDaysBetween(toLocalDate(now), date));
  return { type: 'waterLog', id, date, data: { at: at.toISOString(), ml } };
}
