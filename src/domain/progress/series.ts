import { maxBy, minBy } from 'es-toolkit';

import { countDaysBetween, type DateRange, isInRange, type LocalDate } from '../dates';
import { averageLoggedDays, type DailyTotals } from './dailyTotals';
import { type Bucket, getBucketsRange } from './periods';

interface Bar extends Pick<Bucket, 'label' | 'name'> {
  /** Null is a gap. */
  value: number | null;
}

export interface Series {
  bars: Bar[];
  /** The figure for the whole period, or null if nothing is logged in it. */
  overall: number | null;
}

export function createAverageSeries(
  totals: DailyTotals,
  buckets: Bucket[],
  today: LocalDate,
): Series {
  return {
    bars: buckets.map((bucket) => ({
      label: bucket.label,
      name: bucket.name,
      value: averageLoggedDays(totals, bucket, today),
    })),
    overall: averageLoggedDays(totals, getBucketsRange(buckets), today),
  };
}

/** A range shorter than a week is not extrapolated. */
function countPerWeek(dates: LocalDate[], range: DateRange): number | null {
  const count = dates.filter((date) => isInRange(date, range)).length;
  const weekCount = Math.max(1, (countDaysBetween(range.start, range.end) + 1) / 7);
  return count === 0 ? null : count / weekCount;
}

/** Workouts per week. The overall figure starts at her first workout of the period. */
export function createWorkoutSeries(sessionDates: LocalDate[], buckets: Bucket[]): Series {
  const range = getBucketsRange(buckets);
  const start = buckets.find((bucket) => countPerWeek(sessionDates, bucket) !== null)?.start;
  return {
    bars: buckets.map((bucket) => ({
      label: bucket.label,
      name: bucket.name,
      value: countPerWeek(sessionDates, bucket),
    })),
    overall: start ? countPerWeek(sessionDates, { ...range, start }) : null,
  };
}

/** `Lowest 1,728 in January · highest 1,775 in September`. At least one of `bars` has a value. */
export function describeExtremes(bars: Bar[], formatValue: (value: number) => string): string {
  const loggedBars = bars.flatMap(({ name, value }) => (value === null ? [] : [{ name, value }]));
  const minBar = minBy(loggedBars, ({ value }) => value)!;
  const maxBar = maxBy(loggedBars, ({ value }) => value)!;
  const [minText, maxText] = [minBar, maxBar].map(
    ({ name, value }) => `${formatValue(value)} in ${name}`,
  );
  return minBar === maxBar ? minText! : `Lowest ${minText} · highest ${maxText}`;
}
