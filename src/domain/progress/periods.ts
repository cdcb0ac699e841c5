import { range } from 'es-toolkit';

import { formatDate } from '../dateFormats';
import {
  addDays,
  type DateRange,
  getMonth,
  getTrailingRange,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../dates';

export type ChartPeriod = 'week' | 'twoMonths' | 'year';

/** The dates that one bar covers. */
export interface Bucket extends DateRange {
  label: string;
}

const WEEK_COUNT = 9;
const MONTH_COUNT = 12;

function listWeeks(today: LocalDate): Bucket[] {
  return range(1 - WEEK_COUNT, 1).map((weekOffset) => {
    const start = addDays(getWeekStart(today), weekOffset * 7);
    return {
      start,
      end: weekOffset === 0 ? today : addDays(start, 6),
      label: formatDate(start, 'd/M'),
    };
  });
}

function listMonths(today: LocalDate): Bucket[] {
  const buckets: Bucket[] = [];
  for (let end = today; buckets.length < MONTH_COUNT; end = addDays(buckets[0]!.start, -1)) {
    buckets.unshift({ start: `${getMonth(end)}-01`, end, label: formatDate(end, 'MMMMM') });
  }
  return buckets;
}

/** Days, weeks or months, oldest first; the last one ends today. */
export function listBuckets(period: ChartPeriod, today: LocalDate): Bucket[] {
  if (period === 'year') return listMonths(today);
  if (period === 'twoMonths') return listWeeks(today);
  return listDates(getTrailingRange(today, 7)).map((date) => ({
    start: date,
    end: date,
    label: formatDate(date, 'EEE'),
  }));
}

export function getBucketsRange(buckets: Bucket[]): DateRange {
  return { start: buckets[0]!.start, end: buckets.at(-1)!.end };
}
