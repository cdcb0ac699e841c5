import { getTrailingRange } from '@/domain/dates';
import {
  createExerciseHistory,
  type ExerciseHistory,
  HISTORY_DAYS,
} from '@/domain/workouts/exerciseHistory';
import type { Session } from '@/domain/workouts/sessions';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** Keyed by the store's snapshot, so that all mounted components share one history. */
const historyCache = new WeakMap<readonly Session[], ExerciseHistory>();

function getHistory(sessions: readonly Session[]): ExerciseHistory {
  if (!historyCache.has(sessions)) historyCache.set(sessions, createExerciseHistory(sessions));
  return historyCache.get(sessions)!;
}

/** The last year's sets by exercise, or undefined while they load. */
export function useExerciseHistory(): ExerciseHistory | undefined {
  const sessions = useRecords('workoutSession', getTrailingRange(useToday(), HISTORY_DAYS));
  return sessions && getHistory(sessions);
}
