import { mean } from 'es-toolkit';

import { type DateRange, isInRange, type LocalDate } from '../dates';

/** A total for each logged date. An unlogged date is absent, never zero. */
export type DailyTotals = ReadonlyMap<LocalDate, number>;

export function sumByDate<T extends { date: LocalDate }>(
  records: readonly T[],
  getValue: (record: T) => number,
): DailyTotals {
  const totals = new Map<LocalDate, number>();
  for (const record of records)
    totals.set(record.date, (totals.get(record.date) ?? 0) + getValue(record));
  return totals;
}

/**
 * The mean over the logged dates of `range`, or null without any. Today is still incomplete, so it
 * counts only when it is the one logged date.
 */
export function averageLoggedDays(
  totals: DailyTotals,
  range: DateRange,
  today: LocalDate,
): number | null {
  const values: number[] = [];
  totals.forEach((value, date) => {
    if (date !== today && isInRange(date, range)) values.push(value);
  });
  if (values.length > 0) return mean(values);
  return isInRange(today, range) ? (totals.get(today) ?? null) : null;
}
