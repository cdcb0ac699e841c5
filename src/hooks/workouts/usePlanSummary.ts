import { addDays, getWeekStart, isInRange } from '@/domain/dates';
import type { Schemas } from '@/domain/records';
import { estimateMinutes, listItems } from '@/domain/workouts/items';
import { findMissedDay } from '@/domain/workouts/plan';

import { useCatalogue } from '../exercises/useCatalogue';
import { useToday } from '../useToday';
import { useActivePlan } from './useActivePlan';
import { useDayAdapter } from './useDayAdapter';

const LOOKAHEAD_DAYS = 7;
const MAX_DAY_COUNT = 14;

/** The plan from Monday to a week ahead, and a missed day before that, for the coach's context. */
export function usePlanSummary(): Schemas['CoachContext']['plan'] {
  const today = useToday();
  const activePlan = useActivePlan();
  const adaptDay = useDayAdapter(activePlan?.plan);
  const { catalogue } = useCatalogue();
  if (!activePlan || !adaptDay || !catalogue) return undefined;

  const range = { start: getWeekStart(today), end: addDays(today, LOOKAHEAD_DAYS) };
  const missedDay = findMissedDay(activePlan.days, today);
  const days = activePlan.days
    .filter((day) => day === missedDay || isInRange(day.date, range))
    .slice(0, MAX_DAY_COUNT);
  return {
    days: days.map((day) => {
      const adaptedDay = adaptDay(day);
      return {
        date: day.date,
        title: day.data.title,
        status: day.data.status,
        minutes: estimateMinutes(listItems(adaptedDay), catalogue),
        exercises: adaptedDay.items.map(({ exerciseId }) => ({
          // A swap addresses the stored exercise, also while a substitute stands in for it.
          exerciseId: adaptedDay.originalIds.get(exerciseId) ?? exerciseId,
          name: catalogue.byId.get(exerciseId)?.name ?? exerciseId,
        })),
      };
    }),
  };
}
