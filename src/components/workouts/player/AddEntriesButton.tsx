import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { Exercise } from '@/domain/exercises/catalogue';
import { createItem } from '@/domain/workouts/items';
import {
  type ActiveWorkout,
  createEntry,
  listMainEntries,
} from '@/domain/workouts/player/activeWorkout';
import { insertEntries, replaceEntries } from '@/domain/workouts/player/entryEdits';
import type { Transition } from '@/domain/workouts/player/transitions';
import { usePrefillLoader } from '@/hooks/workouts/usePrefillLoader';

import { AddExercisesButton } from '../../exercises/AddExercisesButton';

interface Props {
  workout: ActiveWorkout;
  variant?: 'primary' | 'secondary';
  dispatch: (transition: Transition) => void;
}

export function AddEntriesButton({ workout, variant, dispatch }: Props): ReactNode {
  const loadPrefill = usePrefillLoader();
  const mainEntryCount = listMainEntries(workout).length;

  async function addEntries(exercises: Exercise[]): Promise<void> {
    const prefill = await loadPrefill();
    const entries = exercises.map((exercise) =>
      createEntry(createItem(exercise), 'items', exercise, prefill),
    );
    dispatch((current, now) =>
      replaceEntries(current, insertEntries(current.entries, entries), now),
    );
  }

  return (
    <AddExercisesButton
      variant={variant}
      maxCount={FIELD_LIMITS.PlanDay.items.max - mainEntryCount}
      onAdd={addEntries}
    />
  );
}
