import { addDays, countDaysBetween, listDates, type LocalDate } from '@/domain/dates';

import { isFlow } from './periods';
import { findNextStart, getPeriodRange, getPhaseBeforePeriod } from './phases';
import type { CompletedCycle, CycleAnalysis, CycleDay, Phase } from './types';

/** A part of the cycle: a phase, or a distance from bleeding when ovulation is unknown. */
export type Segment = Phase | 'after_period' | 'between_periods' | 'before_period';

const PHASE_SEGMENTS: Segment[] = ['menstrual', 'follicular', 'ovulatory', 'luteal'];
const BLEEDING_SEGMENTS: Segment[] = [
  'menstrual',
  'after_period',
  'between_periods',
  'before_period',
];

/** The length of `after_period` and of `before_period`. */
export const NEAR_PERIOD_DAYS = 5;

interface SegmentDay {
  date: LocalDate;
  segment: Segment;
  day: CycleDay | undefined;
}

export function listSegments({ hasOvulation }: CycleAnalysis): Segment[] {
  return hasOvulation ? PHASE_SEGMENTS : BLEEDING_SEGMENTS;
}

function getBleedingSegment(daysAfterPeriod: number, daysBeforePeriod: number): Segment {
  if (daysBeforePeriod <= NEAR_PERIOD_DAYS) return 'before_period';
  return daysAfterPeriod <= NEAR_PERIOD_DAYS ? 'after_period' : 'between_periods';
}

export function listSegmentDays(analysis: CycleAnalysis, cycle: CompletedCycle): SegmentDay[] {
  const { start, length } = cycle;
  const periodEndIndex = countDaysBetween(start, getPeriodRange(analysis, cycle).end);

  return listDates({ start, end: addDays(start, length - 1) }).map((date, index) => {
    const day = analysis.days.get(date);
    if (isFlow(day?.flow) || (index <= periodEndIndex && day?.flow !== 'none')) {
      return { date, day, segment: 'menstrual' };
    }
    const segment = analysis.hasOvulation
      ? getPhaseBeforePeriod(length - index)
      : getBleedingSegment(index - periodEndIndex, length - index);
    return { date, day, segment };
  });
}

/** Null when today's distance from the next period cannot be told. */
export function getCurrentSegment(analysis: CycleAnalysis): Segment | null {
  const { today, phase, prediction } = analysis;
  const cycle = analysis.cycles.at(-1);
  if (phase || analysis.hasOvulation || !cycle || !prediction) return phase;

  const nextStart = findNextStart(analysis, today);
  const segment = getBleedingSegment(
    countDaysBetween(getPeriodRange(analysis, cycle).end, today),
    countDaysBetween(today, prediction.nextStart),
  );
  return segment === 'before_period' && !nextStart ? null : segment;
}
