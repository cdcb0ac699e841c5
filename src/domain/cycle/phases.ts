import {
  addDays,
  countDaysBetween,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';

import { findCycle, isFlow } from './periods';
import { isValidLength, MAX_CYCLE_LENGTH } from './prediction';
import type { Cycle, CycleAnalysis, Phase } from './types';

const LUTEAL_LENGTH = 14;
const FERTILE_DAYS_BEFORE_OVULATION = 5;
const FERTILE_DAYS_AFTER_OVULATION = 1;

interface Fertility {
  ovulation: LocalDate;
  window: DateRange;
}

/** The logged period, extended to the usual length until a day is logged as "none". */
export function getPeriodRange(analysis: CycleAnalysis, cycle: Cycle): DateRange {
  const { start, lastFlowDate } = cycle;
  const usualEnd = addDays(start, analysis.periodLengthDays - 1);
  const firstNoneDate = listDates({ start: lastFlowDate, end: usualEnd }).find(
    (date) => analysis.days.get(date)?.flow === 'none',
  );
  if (firstNoneDate) return { start, end: addDays(firstNoneDate, -1) };
  return { start, end: lastFlowDate > usualEnd ? lastFlowDate : usualEnd };
}

/** Whether `date` is a logged or assumed period day. Predicted periods do not count. */
export function isPeriodDay(analysis: CycleAnalysis, date: LocalDate): boolean {
  const flow = analysis.days.get(date)?.flow;
  if (isFlow(flow)) return true;
  const cycle = findCycle(analysis.cycles, date);
  return flow !== 'none' && cycle !== undefined && date <= getPeriodRange(analysis, cycle).end;
}

export function isPredictedPeriodDay(analysis: CycleAnalysis, date: LocalDate): boolean {
  return analysis.prediction?.periods.some((period) => isInRange(date, period)) ?? false;
}

/** The periods that overlap `range`, clipped to it and to today. */
export function listPeriodRanges(analysis: CycleAnalysis, range: DateRange): DateRange[] {
  const lastDate = range.end < analysis.today ? range.end : analysis.today;
  const firstStart = findCycle(analysis.cycles, range.start)?.start ?? range.start;
  return analysis.cycles
    .filter(({ start }) => start >= firstStart && start <= lastDate)
    .map((cycle) => getPeriodRange(analysis, cycle))
    .map(({ start, end }) => ({
      start: start > range.start ? start : range.start,
      end: end < lastDate ? end : lastDate,
    }))
    .filter(({ start, end }) => start <= end);
}

/** The logged or predicted start that ends the cycle containing `date`, if it is dependable. */
export function findNextStart(analysis: CycleAnalysis, date: LocalDate): LocalDate | null {
  const cycle = findCycle(analysis.cycles, date);
  if (!cycle) return null;
  if (cycle.length !== null) {
    return isValidLength(cycle.length) && !cycle.isExcluded
      ? addDays(cycle.start, cycle.length)
      : null;
  }

  const { prediction, status, today } = analysis;
  if (!prediction || status !== 'regular') return null;
  if (date > today && date >= prediction.nextStart) {
    return prediction.periods.find(({ start }) => start > date)?.start ?? null;
  }
  return countDaysBetween(cycle.start, date) <= MAX_CYCLE_LENGTH ? prediction.nextStart : null;
}

/** The ovulation estimate of the cycle that contains `date`. */
export function getFertility(analysis: CycleAnalysis, date: LocalDate): Fertility | null {
  const nextStart = analysis.hasOvulation ? findNextStart(analysis, date) : null;
  if (!nextStart) return null;
  const ovulation = addDays(nextStart, -LUTEAL_LENGTH);
  return {
    ovulation,
    window: {
      start: addDays(ovulation, -FERTILE_DAYS_BEFORE_OVULATION),
      end: addDays(ovulation, FERTILE_DAYS_AFTER_OVULATION),
    },
  };
}

/** The phase of a non-menstrual day that is `dayCount` days before the next period. */
export function getPhaseBeforePeriod(dayCount: number): Phase {
  if (dayCount > LUTEAL_LENGTH + 1) return 'follicular';
  return dayCount >= LUTEAL_LENGTH - 1 ? 'ovulatory' : 'luteal';
}

/** Dates after today follow the prediction. Null where no phase can be told. */
export function getPhase(analysis: CycleAnalysis, date: LocalDate): Phase | null {
  if (analysis.status === 'paused') return null;
  if (isPeriodDay(analysis, date)) return 'menstrual';
  if (date > analysis.today && isPredictedPeriodDay(analysis, date)) return 'menstrual';
  const nextStart = analysis.hasOvulation ? findNextStart(analysis, date) : null;
  return nextStart ? getPhaseBeforePeriod(countDaysBetween(date, nextStart)) : null;
}
