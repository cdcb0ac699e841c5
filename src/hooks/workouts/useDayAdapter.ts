import { getPhase } from '@/domain/cycle/phases';
import { addDays } from '@/domain/dates';
import { adaptDay, type AdaptedDay } from '@/domain/workouts/adaptDay';
import { getPlanRange, type Plan, type PlanDay } from '@/domain/workouts/plan';
import { ADAPTATION_HISTORY_DAYS } from '@/domain/workouts/setAdaptation';

import { useCycle } from '../cycle/useCycle';
import { useCatalogue } from '../exercises/useCatalogue';
import { useIsPremium } from '../useAccount';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** The function that adapts a day of `plan`, or undefined while its inputs load. */
export function useDayAdapter(plan: Plan | undefined): ((day: PlanDay) => AdaptedDay) | undefined {
  const today = useToday();
  const profile = useProfile();
  const isPremium = useIsPremium();
  const cycle = useCycle();
  const { catalogue } = useCatalogue();
  const { start, end } = plan ? getPlanRange(plan) : { start: today, end: today };
  const sessions = useRecords('workoutSession', {
    start: addDays(start, -ADAPTATION_HISTORY_DAYS),
    end,
  });
  if (!plan || !cycle || !catalogue || !sessions) return undefined;

  const isMenstrual = (date: string): boolean => getPhase(cycle, date) === 'menstrual';
  return (day) => adaptDay(day, { plan, profile, catalogue, sessions, isPremium, isMenstrual });
}
