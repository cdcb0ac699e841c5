import { useState } from 'react';

import type { LocalDate } from '@/domain/dates';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import type { ActivePlan } from '@/domain/workouts/plan';

import { useToday } from '../useToday';
import { useActivePlan } from './useActivePlan';
import { useDayAdapter } from './useDayAdapter';
import { useFirstPlan } from './useFirstPlan';

export interface PlanSelection {
  isLoading: boolean;
  activePlan: ActivePlan | null;
  selectedDate: LocalDate;
  /** The selected date's day, if it has one. */
  adaptedDay: AdaptedDay | undefined;
  selectDate: (date: LocalDate) => void;
}

/**
 * The date that the Workouts tab shows. It returns to today with a new day or a new plan, and when
 * a plan day is finished, which can move that day to today.
 */
export function usePlanSelection(): PlanSelection {
  const today = useToday();
  const activePlan = useActivePlan();
  const adaptDay = useDayAdapter(activePlan?.plan);
  const isCreatingPlan = useFirstPlan();
  const [selection, setSelection] = useState<{ scope: string; date: LocalDate }>();
  const doneCount = activePlan?.days.filter(({ data }) => data.status === 'done').length;
  const scope = `${today}/${activePlan?.plan.id}/${doneCount}`;
  const selectedDate = selection?.scope === scope ? selection.date : today;
  const day = activePlan?.days.find(({ date }) => date === selectedDate);
  return {
    isLoading: activePlan === undefined || isCreatingPlan || (activePlan !== null && !adaptDay),
    activePlan: activePlan ?? null,
    selectedDate,
    adaptedDay: day && adaptDay?.(day),
    selectDate: (date) => setSelection({ scope, date }),
  };
}
