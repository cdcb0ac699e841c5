import { uniq } from 'es-toolkit';

import { addDays, type LocalDate } from '@/domain/dates';

import { summarizeCycles, type LengthSummary } from './insights';
import { isFlow } from './periods';
import type { Cycle, CycleAnalysis, CycleEntry, LifeStage } from './types';

export interface ReportOptions {
  cycleCount: 6 | 12;
  includesNotes: boolean;
}

export interface ReportCycle extends Cycle {
  heavyDayCount: number;
  /** Days of flow or spotting after the period's last flow day and the day that follows it. */
  otherBleedingDayCount: number;
}

export interface CycleReport {
  date: LocalDate;
  lifeStage: LifeStage;
  /** Newest first, starting with the cycle in progress. */
  cycles: ReportCycle[];
  cycleLength: LengthSummary | null;
  periodLength: LengthSummary | null;
  /** Most frequent first. */
  symptoms: { name: string; dayCount: number; cycleCount: number }[];
  notes: { date: LocalDate; text: string }[];
}

function listEntriesInCycle(entries: CycleEntry[], { start, length }: Cycle): CycleEntry[] {
  const nextStart = length === null ? null : addDays(start, length);
  return entries.filter(({ date }) => date >= start && (nextStart === null || date < nextStart));
}

function describeCycle(entries: CycleEntry[], cycle: Cycle): ReportCycle {
  const cycleEntries = listEntriesInCycle(entries, cycle);
  const tailDate = addDays(cycle.lastFlowDate, 1);
  return {
    ...cycle,
    heavyDayCount: cycleEntries.filter(({ data }) => data.flow === 'heavy').length,
    otherBleedingDayCount: cycleEntries.filter(
      ({ date, data }) => date > tailDate && (isFlow(data.flow) || data.flow === 'spotting'),
    ).length,
  };
}

function countSymptoms(entries: CycleEntry[], cycles: Cycle[]): CycleReport['symptoms'] {
  const symptomsByCycle = cycles.map((cycle) =>
    listEntriesInCycle(entries, cycle).flatMap(({ data }) => data.symptoms),
  );
  const allSymptoms = symptomsByCycle.flat();
  return uniq(allSymptoms)
    .map((name) => ({
      name,
      dayCount: allSymptoms.filter((symptom) => symptom === name).length,
      cycleCount: symptomsByCycle.filter((symptoms) => symptoms.includes(name)).length,
    }))
    .sort((left, right) => right.dayCount - left.dayCount);
}

/** Covers the last `cycleCount` completed cycles and the one in progress. */
export function createReport(analysis: CycleAnalysis, options: ReportOptions): CycleReport {
  const cycles = analysis.cycles.slice(-(options.cycleCount + 1));
  const firstDate = cycles[0]?.start ?? analysis.today;
  const entries = [...analysis.days]
    .filter(([date]) => date >= firstDate)
    .map(([date, data]) => ({ date, data }))
    .sort((left, right) => (left.date < right.date ? 1 : -1));
  const noteEntries = options.includesNotes ? entries.filter(({ data }) => data.note !== '') : [];

  return {
    date: analysis.today,
    lifeStage: analysis.settings.lifeStage,
    cycles: cycles.map((cycle) => describeCycle(entries, cycle)).reverse(),
    ...summarizeCycles(cycles),
    symptoms: countSymptoms(entries, cycles),
    notes: noteEntries.map(({ date, data }) => ({ date, text: data.note })),
  };
}
