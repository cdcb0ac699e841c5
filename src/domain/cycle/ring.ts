import { addDays, countDaysBetween } from '@/domain/dates';

import { getPeriodRange, getPhaseBeforePeriod } from './phases';
import type { CycleAnalysis, Phase } from './types';

/** `possible` is the span in which an irregular cycle may end; `unknown` has no phase. */
export type ArcKind = Phase | 'possible' | 'unknown';

export interface RingArc {
  kind: ArcKind;
  startIndex: number;
  dayCount: number;
}

/** The cycle in progress as runs of like days, up to the day before the expected period. */
export function listRingArcs(analysis: CycleAnalysis): RingArc[] {
  const { prediction, status, hasOvulation } = analysis;
  const cycle = analysis.cycles.at(-1);
  if (!cycle || !prediction) return [];

  const lastDate =
    status === 'irregular' ? prediction.range.end : addDays(prediction.nextStart, -1);
  const length = countDaysBetween(cycle.start, lastDate) + 1;
  const periodEndIndex = countDaysBetween(cycle.start, getPeriodRange(analysis, cycle).end);
  const nextStartIndex = countDaysBetween(cycle.start, prediction.nextStart);
  const getKind = (index: number): ArcKind => {
    if (index <= periodEndIndex) return 'menstrual';
    if (index >= nextStartIndex) return 'possible';
    return hasOvulation ? getPhaseBeforePeriod(length - index) : 'unknown';
  };

  const arcs: RingArc[] = [];
  for (let index = 0; index < length; index += 1) {
    const kind = getKind(index);
    const lastArc = arcs.at(-1);
    if (lastArc?.kind === kind) lastArc.dayCount += 1;
    else arcs.push({ kind, startIndex: index, dayCount: 1 });
  }
  return arcs;
}
