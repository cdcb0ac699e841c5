import { median } from 'es-toolkit';

import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  listDates,
  type LocalDate,
} from '@/domain/dates';

import { isFlow, listIncludedCycles } from './periods';
import { RECENT_CYCLE_COUNT } from './prediction';
import type { CompletedCycle, CycleAnalysis, NoticeKind } from './types';

/** A suggestion to see a professional. Its dismissal is stored on the cycle day of `date`. */
export interface HealthNotice {
  kind: Exclude<NoticeKind, 'missed_log'>;
  date: LocalDate;
}

export interface MissedLog {
  cycle: CompletedCycle;
  /** The number of periods that the cycle could hide. */
  periodCount: number;
  /** Where the unlogged period would have started, had the cycles been of equal length. */
  suggestedStart: LocalDate;
}

const MAX_BLEEDING_DAYS = 7;
const MAX_DAYS_WITHOUT_PERIOD = 90;
const RECENT_BLEEDING_DAYS = 14;

/** A cycle this many times the typical length may be two cycles. */
const MISSED_LOG_RATIO = 1.75;
const MIN_CYCLES_FOR_MEDIAN = 3;

function isDismissedOn(analysis: CycleAnalysis, date: LocalDate, kind: NoticeKind): boolean {
  return analysis.days.get(date)?.dismissedNotices?.includes(kind) ?? false;
}

/** The recent cycles that are long enough to hide an unlogged period, newest first. */
export function listMissedLogs(analysis: CycleAnalysis): MissedLog[] {
  const recentCycles = listIncludedCycles(analysis.cycles).slice(-RECENT_CYCLE_COUNT);
  const typicalLength =
    recentCycles.length >= MIN_CYCLES_FOR_MEDIAN
      ? median(recentCycles.map(({ length }) => length))
      : analysis.settings.cycleLengthDays;

  return recentCycles
    .filter(({ length }) => length >= MISSED_LOG_RATIO * typicalLength)
    .filter(({ start }) => !isDismissedOn(analysis, start, 'missed_log'))
    .map((cycle) => {
      const cycleCount = Math.round(cycle.length / typicalLength);
      const suggestedStart = addDays(cycle.start, Math.round(cycle.length / cycleCount));
      return { cycle, periodCount: cycleCount - 1, suggestedStart };
    })
    .reverse();
}

/** Recent bleeding or spotting in a life stage that has no periods. */
function findUnexpectedBleeding(analysis: CycleAnalysis): HealthNotice | null {
  const dates = listDates(getTrailingRange(analysis.today, RECENT_BLEEDING_DAYS)).filter((date) => {
    const flow = analysis.days.get(date)?.flow;
    return (
      date >= (analysis.settings.lifeStageSince ?? '') && (isFlow(flow) || flow === 'spotting')
    );
  });
  const latestDate = dates.at(-1);
  const isDismissed = dates.some((date) => isDismissedOn(analysis, date, 'unexpected_bleeding'));
  return latestDate && !isDismissed ? { kind: 'unexpected_bleeding', date: latestDate } : null;
}

function countDaysWithoutPeriod(analysis: CycleAnalysis, lastFlowDate: LocalDate): number {
  const { lifeStage, lifeStageSince } = analysis.settings;
  // Periods often stop on hormonal contraception and while breastfeeding.
  if (lifeStage !== 'natural' && lifeStage !== 'perimenopause') return 0;
  const since = analysis.status === 'waiting' && lifeStageSince ? lifeStageSince : lastFlowDate;
  return countDaysBetween(since, analysis.today);
}

/** The most pressing suggestion that the member has not dismissed. */
export function findHealthNotice(analysis: CycleAnalysis): HealthNotice | null {
  if (analysis.status === 'paused') return findUnexpectedBleeding(analysis);
  const latestCycle = analysis.cycles.at(-1);
  if (!latestCycle) return null;

  const { start: date, lastFlowDate } = latestCycle;
  const wasEverDismissed = (kind: NoticeKind): boolean =>
    analysis.cycles.some(({ start }) => isDismissedOn(analysis, start, kind));

  const isOverdue = countDaysWithoutPeriod(analysis, lastFlowDate) >= MAX_DAYS_WITHOUT_PERIOD;
  if (isOverdue && !isDismissedOn(analysis, date, 'no_period')) return { kind: 'no_period', date };

  const isProlonged = countDaysBetween(date, lastFlowDate) + 1 > MAX_BLEEDING_DAYS;
  if (isProlonged && !wasEverDismissed('long_bleeding')) return { kind: 'long_bleeding', date };

  if (analysis.status === 'irregular' && !wasEverDismissed('irregular_cycles')) {
    return { kind: 'irregular_cycles', date };
  }
  return null;
}
