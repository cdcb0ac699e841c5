import type { ReactNode } from 'react';

import { formatPrescription } from '@/domain/workouts/items';
import {
  type ActiveWorkout,
  countDoneSets,
  findCurrentSet,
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
import { AddEntriesButton } from './AddEntriesButton';

interface Props {
  workout: ActiveWorkout;
  dispatch: (transition: Transition) => void;
  onClose: () => void;
}

function describeEntry(entry: WorkoutEntry, isCurrent: boolean): string {
  const { exercise, item, sets } = entry;
  const doneCount = countDoneSets([entry]);
  if (doneCount === sets.length) return 'Done';
  if (doneCount === 0 && !sets.some(isPending)) return 'Skipped';
  const progress =
    doneCount === 0
      ? formatPrescription({ ...item, sets: sets.length }, exercise.isUnilateral)
      : `${doneCount} of ${sets.length} sets done`;
  return isCurrent ? `Now · ${progress}` : progress;
}

/** Lets her reorder the workout in progress, and add or remove sets and exercises. */
export function OverviewSheet({ workout, dispatch, onClose }: Props): ReactNode {
  const currentEntry = findCurrentSet(workout)?.entry;
  const editEntries = (edit: (entries: WorkoutEntry[]) => WorkoutEntry[]): void =>
    dispatch((current, now) => replaceEntries(current, edit(current.entries), now));

  function renderEntry(entry: WorkoutEntry, index: number): ReactNode {
    const { exercise, sets } = entry;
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
        subtitle={describeEntry(entry, entry === currentEntry)}
        trailing={setButtons}
        onPress={countDoneSets([entry]) < sets.length ? startEntry : undefined}
      />
    );
  }

  return (
    <Sheet
      title={workout.title}
      subtitle="Tap an exercise to do it now, or change its sets."
      footer={<AddEntriesButton workout={workout} dispatch={dispatch} />}
      onClose={onClose}
    >
      <Column>{workout.entries.map(renderEntry)}</Column>
    </Sheet>
  );
}
