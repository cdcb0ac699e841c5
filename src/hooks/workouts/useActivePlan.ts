import { type ActivePlan, findActivePlan, getPlanRange } from '@/domain/workouts/plan';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** Undefined while it loads, and null if the member has no active plan. */
export function useActivePlan(): ActivePlan | null | undefined {
  const today = useToday();
  const plans = useRecords('workoutPlan');
  const plan = plans && findActivePlan(plans);
  const days = useRecords('planDay', plan ? getPlanRange(plan) : { start: today, end: today });
  if (!plans || !days) return undefined;
  return plan ? { plan, days: days.filter(({ data }) => data.planId === plan.id) } : null;
}
