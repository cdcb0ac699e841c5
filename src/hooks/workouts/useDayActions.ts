import { useServices } from '@/core/services/ServicesProvider';
import { formatLongDate } from '@/domain/dateFormats';
import type { LocalDate } from '@/domain/dates';
import type { Exercise } from '@/domain/exercises/catalogue';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { type ActivePlan, listUpcomingDays, type PlanDay, updateDay } from '@/domain/workouts/plan';
import { moveDay, swapExercise } from '@/domain/workouts/planEdits';

import { useSaveRecords } from '../useSaveRecords';
import { useToday } from '../useToday';

export interface DayActions {
  skipDay: () => void;
  restoreDay: () => void;
  setLight: (isLight: boolean) => void;
  /** Returns the reason if the day cannot move to `date`. */
  moveToDate: (date: LocalDate) => string | undefined;
  swapItem: (exerciseId: string, replacement: Exercise, includesLaterDays: boolean) => void;
  saveAsRoutine: () => void;
}

/** Each action saves at once and offers Undo. */
export function useDayActions(
  activePlan: ActivePlan,
  { day, items, originalIds }: AdaptedDay,
): DayActions {
  const { cryptography } = useServices();
  const today = useToday();
  const saveRecords = useSaveRecords();
  const saveDay = (changes: Partial<PlanDay['data']>, confirmation: string): void =>
    void saveRecords([updateDay(day, changes)], confirmation);

  return {
    skipDay: () => saveDay({ status: 'skipped' }, 'Workout skipped'),
    restoreDay: () => saveDay({ status: 'pending' }, 'Workout back in your plan'),
    setLight: (isLight) =>
      saveDay({ isLight }, isLight ? 'Made lighter' : 'Back to the full workout'),
    moveToDate(date) {
      const { value, error } = moveDay(activePlan, day, date, {
        idPrefix: cryptography.createUuid(),
        today,
      });
      if (value) void saveRecords(value, `Moved to ${formatLongDate(date)}`);
      return error;
    },
    swapItem(exerciseId, replacement, includesLaterDays) {
      const laterDays = listUpcomingDays(activePlan.days, day.date).filter(
        ({ data }) => data.place === day.data.place,
      );
      const changes = swapExercise(
        includesLaterDays ? laterDays : [day],
        originalIds.get(exerciseId) ?? exerciseId,
        replacement,
      );
      void saveRecords(changes, `Swapped in ${replacement.name}`);
    },
    saveAsRoutine() {
      const data = { name: day.data.title, items };
      void saveRecords(
        [{ type: 'workoutRoutine', id: cryptography.createUuid(), date: null, data }],
        'Saved to your routines',
      );
    },
  };
}
