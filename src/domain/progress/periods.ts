import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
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
  toLocalDate,
} from '../dates';

export type ChartPeriod = 'week' | 'twoMonths' | 'year';

/** The dates that one bar covers. */
export interface Bucket extends DateRange {
  /** Short enough to fit under the bar. */
  label: string;
  /** The unabbreviated `label`. */
  name: string;
}

const WEEK_COUNT = 9;
const MONTH_COUNT = 12;

function listWeeks(today: LocalDate): Bucket[] {
  return range(1 - WEEK_COUNT, 1).map((weekOffset) => {
    const start = addDays(getWeekStart(today), weekOffset * 7);
    const showsMonth =
      weekOffset === 1 - WEEK_COUNT || getMonth(addDays(start, -7)) !== getMonth(start);
    return {
      start,
      end: weekOffset === 0 ? today : addDays(start, 6),
      label: formatDate(start, showsMonth ? 'd/M' : 'd'),
      name: `Week of ${formatDate(start)}`,
    };
  });
}

/** The calendar month that lies `monthOffset` months after that of `date`. */
export function getMonthRange(date: LocalDate, monthOffset: number): DateRange {
  const instant = addMonths(parseISO(date), monthOffset);
  return { start: toLocalDate(startOfMonth(instant)), end: toLocalDate(endOfMonth(instant)) };
}

function listMonths(today: LocalDate): Bucket[] {
  return range(1 - MONTH_COUNT, 1).map((monthOffset) => {
    const { start, end } = getMonthRange(today, monthOffset);
    return {
      start,
      end: monthOffset === 0 ? today : end,
      label: formatDate(start, 'MMMMM'),
      name: formatDate(start, 'MMMM'),
    };
  });
}

/** Days, weeks or months, oldest first; the last one ends today. */
export function listBuckets(period: ChartPeriod, today: LocalDate): Bucket[] {
  if (period === 'year') return listMonths(today);
  if (period === 'twoMonths') return listWeeks(today);
  return listDates(getTrailingRange(today, 7)).map((date) => ({
    start: date,
    end: date,
    label: formatDate(date, 'EEE'),
    name: formatDate(date, 'EEEE'),
  }));
}

export function getBucketsRange(buckets: Bucket[]): DateRange {
  return { start: buckets[0]!.start, end: buckets.at(-1)!.end };
}
