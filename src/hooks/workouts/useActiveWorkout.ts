import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { ActiveWorkout } from '@/domain/workouts/player/activeWorkout';

interface ActiveWorkoutState {
  /** Undefined while it loads, and null if no workout is in progress. */
  workout: ActiveWorkout | null | undefined;
  setWorkout: (workout: ActiveWorkout | null) => void;
  /** Applies `update` to the latest state, if a workout is in progress. */
  updateWorkout: (update: (workout: ActiveWorkout) => ActiveWorkout) => void;
}

const STORAGE_NAME = 'drafts/activeWorkout';
const QUERY_KEY = ['activeWorkout'];

/** The workout in progress. Every change is persisted, so it survives the app being killed. */
export function useActiveWorkout(): ActiveWorkoutState {
  const { storage } = useMember();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { data: workout } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => (await storage.read<ActiveWorkout>(STORAGE_NAME)) ?? null,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
    throwOnError: true,
  });

  function setWorkout(newWorkout: ActiveWorkout | null): void {
    queryClient.setQueryData(QUERY_KEY, newWorkout);
    const write = newWorkout
      ? storage.write(STORAGE_NAME, newWorkout)
      : storage.remove(STORAGE_NAME);
    write.catch(() =>
      showSnackbar({ text: 'Your phone is full, so keep Ritu open until you finish.' }),
    );
  }

  function updateWorkout(update: (workout: ActiveWorkout) => ActiveWorkout): void {
    const current = queryClient.getQueryData<ActiveWorkout | null>(QUERY_KEY);
    const updated = current && update(current);
    if (updated && updated !== current) setWorkout(updated);
  }

  return { workout, setWorkout, updateWorkout };
}
