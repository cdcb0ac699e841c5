import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/core/services/ServicesProvider';
import type { ActiveWorkout } from '@/domain/workouts/player/activeWorkout';
import { createSession, finishPlanDay } from '@/domain/workouts/player/finishWorkout';

import { useProfile } from '../useProfile';
import { useDayRecords } from '../useRecords';
import { useSaveRecords } from '../useSaveRecords';
import { useActivePlan } from './useActivePlan';
import { useActiveWorkout } from './useActiveWorkout';

interface WorkoutFinisher {
  isSaving: boolean;
  /** Saves the session and opens its summary. If saving fails, the workout stays in progress. */
  saveWorkout: (effort: number) => void;
}

export function useFinishWorkout(workout: ActiveWorkout): WorkoutFinisher {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { weightKg } = useProfile();
  const saveRecords = useSaveRecords();
  const { setWorkout } = useActiveWorkout();
  const activePlan = useActivePlan() ?? null;
  const days = useDayRecords('planDay', workout.planDay?.date ?? workout.date);

  async function persistWorkout(effort: number): Promise<void> {
    const session = createSession(workout, effort, weightKg, clock.now().getTime());
    const day = days?.find(({ id, data }) => id === workout.planDay?.id && data.status !== 'done');
    const changes = day ? finishPlanDay(activePlan, day, workout, session) : [session];
    if (!(await saveRecords(changes))) return;
    navigation.dispatch(
      StackActions.replace('WorkoutSession', {
        sessionId: session.id,
        date: session.date,
        isNew: true,
      }),
    );
    setWorkout(null);
  }

  const { mutate, isPending } = useMutation({ mutationFn: persistWorkout });
  return { isSaving: isPending, saveWorkout: mutate };
}
