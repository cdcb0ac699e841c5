import type { ReactNode } from 'react';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import type { Exercise } from '@/domain/exercises/catalogue';
import { createItem } from '@/domain/workouts/items';
import { type ActiveWorkout, createEntry } from '@/domain/workouts/player/activeWorkout';
import { insertEntry, replaceEntries } from '@/domain/workouts/player/entryEdits';
import type { Transition } from '@/domain/workouts/player/transitions';
import { usePrefillLoader } from '@/hooks/workouts/usePrefillLoader';

import { AddExerciseButton } from '../../exercises/AddExerciseButton';

interface Props {
  workout: ActiveWorkout;
  variant?: 'primary' | 'secondary';
  dispatch: (transition: Transition) => void;
}

export function AddEntryButton({ workout, variant, dispatch }: Props): ReactNode {
  const loadPrefill = usePrefillLoader();
  const mainEntryCount = workout.entries.filter(({ section }) => section === 'items').length;

  async function addEntry(exercise: Exercise): Promise<void> {
    const entry = createEntry(createItem(exercise), 'items', exercise, await loadPrefill());
    dispatch((current, now) => replaceEntries(current, insertEntry(current.entries, entry), now));
  }

  return (
    <AddExerciseButton
      variant={variant}
      disabled={mainEntryCount >= FIELD_LIMITS.PlanDay.items.max}
      onAdd={addEntry}
    />
  );
}
