import type { ReactNode } from 'react';

import { formatCount } from '@/domain/numbers';
import {
  type ActiveWorkout,
  isPending,
  type WorkoutEntry,
} from '@/domain/workouts/player/activeWorkout';
import {
  addSet,
  bringForward,
  canAddSet,
  removeLastSet,
  replaceEntries,
} from '@/domain/workouts/player/entryEdits';
import type { Transition } from '@/domain/workouts/player/transitions';

import { ExerciseRow } from '../../exercises/ExerciseRow';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Sheet } from '../../Sheet';
import { AddEntryButton } from './AddEntryButton';

interface Props {
  workout: ActiveWorkout;
  dispatch: (transition: Transition) => void;
  onClose: () => void;
}

/** Lets her reorder the workout in progress, and add or remove sets and exercises. */
export function OverviewSheet({ workout, dispatch, onClose }: Props): ReactNode {
  const editEntries = (edit: (entries: WorkoutEntry[]) => WorkoutEntry[]): void =>
    dispatch((current, now) => replaceEntries(current, edit(current.entries), now));

  function renderEntry(entry: WorkoutEntry, index: number): ReactNode {
    const { exercise, sets } = entry;
    const doneCount = sets.filter(({ status }) => status === 'done').length;
    const startEntry = (): void => {
      editEntries((entries) => bringForward(entries, index));
      onClose();
    };
    const setButtons = (
      <Row>
        <IconButton
          icon="remove"
          label={`Remove a set of ${exercise.name}`}
          disabled={!isPending(sets.at(-1)!)}
          onPress={() => editEntries((entries) => removeLastSet(entries, index))}
        />
        <IconButton
          icon="add"
          label={`Add a set of ${exercise.name}`}
          disabled={!canAddSet(entry)}
          onPress={() => editEntries((entries) => addSet(entries, index))}
        />
      </Row>
    );
    return (
      <ExerciseRow
        key={`${index}/${exercise.id}`}
        exercise={exercise}
        subtitle={`${doneCount} of ${formatCount(sets.length, 'set')} done`}
        trailing={setButtons}
        onPress={doneCount < sets.length ? startEntry : undefined}
      />
    );
  }

  return (
    <Sheet
      title={workout.title}
      subtitle="Tap an exercise to do it now."
      footer={<AddEntryButton workout={workout} dispatch={dispatch} />}
      onClose={onClose}
    >
      <Column>{workout.entries.map(renderEntry)}</Column>
    </Sheet>
  );
}
