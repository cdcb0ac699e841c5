import { mean } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '@/domain/dates';

import { listCycles, listIncludedCycles } from './periods';
import { getPhase } from './phases';
import {
  estimateCycleLength,
  isIrregular,
  MAX_CYCLE_LENGTH,
  predictNextPeriod,
  RECENT_CYCLE_COUNT,
} from './prediction';
import type {
  Cycle,
  CycleAnalysis,
  CycleDay,
  CycleEntry,
  CycleSettings,
  CycleStatus,
  Prediction,
} from './types';

/** Longer bleeding, such as after a birth, says nothing about the usual period. */
const MAX_USUAL_PERIOD_LENGTH = 14;

/** A count of days late means nothing to the member past this, as after importing an old history. */
const MAX_DAYS_LATE = 60;

function estimatePeriodLength(cycles: readonly Cycle[], fallback: number): number {
  const lengths = cycles
    .map(({ periodLength, isExcluded }) => (isExcluded ? null : periodLength))
    .filter((length): length is number => length !== null && length <= MAX_USUAL_PERIOD_LENGTH)
    .slice(-RECENT_CYCLE_COUNT);
  return lengths.length > 0 ? Math.round(mean(lengths)) : fallback;
}

/** After a pregnancy or similar break, the latest start is too old to predict from. */
function predatesLifeStage(start: LocalDate, settings: CycleSettings, today: LocalDate): boolean {
  const stageStart =
    settings.lifeStageSince ?? (settings.lifeStage === 'postpartum' ? today : start);
  return countDaysBetween(start, stageStart) > MAX_CYCLE_LENGTH;
}

interface StatusInput {
  lastStart: LocalDate | undefined;
  lengths: readonly number[];
  estimate: Prediction | null;
  settings: CycleSettings;
  today: LocalDate;
}

function getStatus({ lastStart, lengths, estimate, settings, today }: StatusInput): CycleStatus {
  if (settings.lifeStage === 'pregnant' || settings.lifeStage === 'no_periods') return 'paused';
  if (!lastStart || !estimate) return 'empty';
  if (predatesLifeStage(lastStart, settings, today)) return 'waiting';
  if (estimate.daysLate > MAX_DAYS_LATE) return 'stale';
  return isIrregular(lengths) ? 'irregular' : 'regular';
}

/** Derives cycles, the prediction and today's phase. Entries after `today` are ignored. */
export function analyzeCycles(
  entries: readonly CycleEntry[],
  settings: CycleSettings,
  today: LocalDate,
): CycleAnalysis {
  const pastEntries = entries.filter(({ date }) => date <= today);
  const days = new Map<LocalDate, CycleDay>();
  for (const { date, data } of pastEntries) days.set(date, data);

  const cycles = listCycles(pastEntries, {
    days,
    today,
    minPeriodLength: settings.periodLengthDays,
  });
  const lengths = listIncludedCycles(cycles).map(({ length }) => length);
  const cycleLengthDays = estimateCycleLength(lengths, settings.cycleLengthDays);
  const periodLengthDays = estimatePeriodLength(cycles, settings.periodLengthDays);
  const lastStart = cycles.at(-1)?.start;
  const estimate = lastStart
    ? predictNextPeriod({ lastStart, lengths, cycleLengthDays, periodLengthDays, today })
    : null;
  const status = getStatus({ lastStart, lengths, estimate, settings, today });
  const isPredicting = lastStart !== undefined && (status === 'regular' || status === 'irregular');
  // The completed cycles of a stale history keep their phases.
  const isRegular = status === 'regular' || (status === 'stale' && !isIrregular(lengths));

  const analysis: CycleAnalysis = {
    today,
    status,
    settings,
    days,
    cycles,
    cycleLengthDays,
    periodLengthDays,
    hasOvulation: isRegular && settings.lifeStage === 'natural',
    prediction: isPredicting ? estimate : null,
    staleDaysLate: status === 'stale' && estimate ? estimate.daysLate : null,
    cycleDay: isPredicting ? countDaysBetween(lastStart, today) + 1 : null,
    phase: null,
  };
  return { ...analysis, phase: getPhase(analysis, today) };
}
