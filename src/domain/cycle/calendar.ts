import { isInRange, type LocalDate } from '@/domain/dates';

import { hasSymptomsOrNotes } from './cycleDay';
import { isFlow } from './periods';
import { getFertility, isPeriodDay, isPredictedPeriodDay } from './phases';
import type { CycleAnalysis } from './types';

/**
 * - `logged`: a day of another period, while one is being edited.
 * - `assumed`: an unlogged day within the usual period length.
 * - `possible`: a day of the span in which an irregular cycle may end.
 */
export type DayKind =
  'period' | 'logged' | 'assumed' | 'predicted' | 'possible' | 'ovulation' | 'fertile';

export interface DayMark {
  kind: DayKind | null;
  hasSpotting: boolean;
  hasObservations: boolean;
}

function getDayKind(analysis: CycleAnalysis, date: LocalDate): DayKind | null {
  const { days, prediction, status, today } = analysis;
  if (isFlow(days.get(date)?.flow)) return 'period';
  if (status === 'paused') return null;
  if (isPeriodDay(analysis, date)) return date > today ? 'predicted' : 'assumed';
  if (isPredictedPeriodDay(analysis, date)) return 'predicted';
  if (status === 'irregular' && prediction && date >= today && isInRange(date, prediction.range)) {
    return 'possible';
  }
  const fertility = getFertility(analysis, date);
  if (!fertility || !isInRange(date, fertility.window)) return null;
  return date === fertility.ovulation ? 'ovulation' : 'fertile';
}

export function getDayMark(analysis: CycleAnalysis, date: LocalDate): DayMark {
  const day = analysis.days.get(date);
  return {
    kind: getDayKind(analysis, date),
    hasSpotting: day?.flow === 'spotting',
    hasObservations: day !== undefined && hasSymptomsOrNotes(day),
  };
}

/** The kinds that the calendar can show for `analysis`; `assumed` reads as predicted. */
export function listLegendKinds({ prediction, status, hasOvulation }: CycleAnalysis): DayKind[] {
  if (!prediction) return ['period'];
  if (status === 'irregular') return ['period', 'possible'];
  return hasOvulation ? ['period', 'predicted', 'fertile', 'ovulation'] : ['period', 'predicted'];
}
