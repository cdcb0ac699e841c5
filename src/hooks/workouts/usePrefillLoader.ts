import { useMember } from '@/core/auth/MemberProvider';
import { getTrailingRange } from '@/domain/dates';
import { createExerciseHistory, HISTORY_DAYS } from '@/domain/workouts/exerciseHistory';
import type { PrefillContext } from '@/domain/workouts/player/activeWorkout';

import { useGentleStage } from '../exercises/useGentleStage';
import { useUnits } from '../useProfile';
import { useToday } from '../useToday';

/** The returned function reads a year of sessions, which start-up therefore does not. */
export function usePrefillLoader(): () => Promise<PrefillContext> {
  const { records } = useMember();
  const today = useToday();
  const units = useUnits();
  const suggestsLoad = useGentleStage() === null;
  return async () => {
    // A workout can start without prefill if the history cannot be read.
    const sessions = await records
      .list('workoutSession', getTrailingRange(today, HISTORY_DAYS))
      .catch(() => []);
    return { history: createExerciseHistory(sessions), units, suggestsLoad };
  };
}
