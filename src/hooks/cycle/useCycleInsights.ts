import { computeInsights, type CycleInsights, listInsightCycles } from '@/domain/cycle/insights';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';
import { useCycle } from './useCycle';

/** Undefined while the cycle days and workout sessions load. */
export function useCycleInsights(): CycleInsights | undefined {
  const analysis = useCycle();
  const today = useToday();
  const firstCycle = analysis && listInsightCycles(analysis)[0];
  const sessions = useRecords('workoutSession', { start: firstCycle?.start ?? today, end: today });
  return analysis && sessions && computeInsights(analysis, sessions);
}
