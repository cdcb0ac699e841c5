import { countBy, uniq } from 'es-toolkit';

import { hasObservations } from '../cycle/cycleDay';
import { listPeriodStarts } from '../cycle/periods';
import type { CycleEntry } from '../cycle/types';
import type { DateRange } from '../dates';
import type { RecordChange, RecordType } from '../records';

export type SummaryCategory =
  'periods' | 'symptomDays' | 'weights' | 'foodDays' | 'waterDays' | 'workouts' | 'others';

const CATEGORIZED_TYPES: RecordType[] = [
  'cycleDay',
  'weightEntry',
  'foodLog',
  'waterLog',
  'workoutSession',
];

export interface ImportSummary {
  counts: Record<SummaryCategory, number>;
  /** The dates of the logs; null without any. Planned workouts do not count. */
  range: DateRange | null;
}

export function listCycleEntries(records: readonly RecordChange[]): CycleEntry[] {
  return records.flatMap(({ type, date, data }) =>
    type === 'cycleDay' && data ? [{ date, data }] : [],
  );
}

export function summarizeRecords(records: readonly RecordChange[]): ImportSummary {
  const logs = records.filter(({ type }) => CATEGORIZED_TYPES.includes(type));
  const countByType = countBy(logs, ({ type }) => type);
  const countDates = (type: RecordType): number =>
    new Set(logs.filter((log) => log.type === type).map(({ date }) => date)).size;
  const cycleEntries = listCycleEntries(logs);
  const dates = uniq(logs.map(({ date }) => date!)).sort();
  return {
    counts: {
      periods: listPeriodStarts(cycleEntries).length,
      symptomDays: cycleEntries.filter(
        ({ data }) => hasObservations(data) || data.flow === 'spotting',
      ).length,
      weights: countByType.weightEntry ?? 0,
      foodDays: countDates('foodLog'),
      waterDays: countDates('waterLog'),
      workouts: countByType.workoutSession ?? 0,
      others: records.length - logs.length,
    },
    range: dates[0] ? { start: dates[0], end: dates.at(-1)! } : null,
  };
}
