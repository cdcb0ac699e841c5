import { maxBy } from 'es-toolkit';

import { type LocalDate, toDayNumber } from '../dates';
import { createProfileChange } from '../profile/profileChanges';
import type { Profile, RecordChange, StoredRecord } from '../records';
import { formatQuantity, type Unit } from '../units';

export interface WeightPoint {
  date: LocalDate;
  kg: number;
  trendKg: number;
}

/** The share of the gap to a new weight that the trend closes in one day. */
const DAILY_SMOOTHING = 0.15;

/** Half of the last digit that a weight is shown with. */
const MIN_SHOWN_CHANGE = 0.05;

/** An exponential moving average that weighs each entry by the days since the previous one. */
export function computeWeightTrend(entries: readonly StoredRecord<'weightEntry'>[]): WeightPoint[] {
  let previousDay = -Infinity;
  let trendKg = 0;
  return entries.map(({ date, data: { kg } }) => {
    const day = toDayNumber(date);
    trendKg = kg + (trendKg - kg) * (1 - DAILY_SMOOTHING) ** (day - previousDay);
    previousDay = day;
    return { date, kg, trendKg };
  });
}

/** `Down 0.3 kg`, `Up 1 lb` or `Steady`. */
export function describeWeightChange(changeKg: number, unit: Unit): string {
  if (Math.abs(changeKg) / unit.metricPerUnit < MIN_SHOWN_CHANGE) return 'Steady';
  return `${changeKg < 0 ? 'Down' : 'Up'} ${formatQuantity(Math.abs(changeKg), unit)}`;
}

/** Sets the weight of `date`, or deletes it for null. The profile follows the latest weight. */
export function createWeightChanges(
  { date, kg }: { date: LocalDate; kg: number | null },
  entries: readonly StoredRecord<'weightEntry'>[],
  profile: Profile,
  today: LocalDate,
): RecordChange[] {
  const change: RecordChange<'weightEntry'> = {
    type: 'weightEntry',
    id: date,
    date,
    data: kg === null ? null : { kg },
  };
  const remainingEntries = [...entries.filter((entry) => entry.date !== date), change].filter(
    (entry) => entry.data,
  );
  const latestKg = maxBy(remainingEntries, (entry) => toDayNumber(entry.date))?.data?.kg;
  if (latestKg === undefined || latestKg === profile.weightKg) return [change];
  return [change, createProfileChange(profile, { weightKg: latestKg }, today)];
}
