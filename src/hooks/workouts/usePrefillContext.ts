import { getGentleStage } from '@/domain/exercises/constraints';
import type { PrefillContext } from '@/domain/workouts/player/activeWorkout';

import { useCatalogue } from '../exercises/useCatalogue';
import { useProfile, useUnits } from '../useProfile';
import { useToday } from '../useToday';
import { useExerciseHistory } from './useExerciseHistory';

/** What prefills the sets of a workout, or undefined while it loads. */
export function usePrefillContext(): PrefillContext | undefined {
  const { catalogue } = useCatalogue();
  const history = useExerciseHistory();
  const units = useUnits();
  const suggestsLoad = getGentleStage(useProfile(), useToday()) === null;
  return catalogue && history && { catalogue, history, units, suggestsLoad };
}
