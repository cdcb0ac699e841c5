import { analyzeCycles } from '@/domain/cycle/analysis';
import type { CycleAnalysis, CycleEntry } from '@/domain/cycle/types';
import type { LocalDate } from '@/domain/dates';
import type { Profile } from '@/domain/records';

import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** Keyed by the store's snapshot, so that all mounted components share one analysis. */
const analysisCache = new WeakMap<readonly CycleEntry[], CycleAnalysis>();

function getAnalysis(
  entries: readonly CycleEntry[],
  profile: Profile,
  today: LocalDate,
): CycleAnalysis {
  const cached = analysisCache.get(entries);
  if (cached?.settings === profile && cached.today === today) return cached;
  const analysis = analyzeCycles(entries, profile, today);
  analysisCache.set(entries, analysis);
  return analysis;
}

/** Undefined while the cycle days load. */
export function useCycle(): CycleAnalysis | undefined {
  const entries = useRecords('cycleDay');
  const profile = useProfile();
  const today = useToday();
  return entries && getAnalysis(entries, profile, today);
}
