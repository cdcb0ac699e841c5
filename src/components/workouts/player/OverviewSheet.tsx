import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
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
  const { colors } = useTheme();
  const currentEntry = findCurrentSet(workout)?.entry;
  const editEntries = (edit: (entries: WorkoutEntry[]) => WorkoutEntry[]): void =>
    dispatch((current, now) => replaceEntries(current, edit(current.entries), now));

  function renderEntry(entry: WorkoutEntry, index: number): ReactNode {
    const { exercise, sets } = entry;
    const isCurrent = entry === currentEntry;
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
      <View
        key={`${index}/${exercise.id}`}
        style={[styles.row, isCurrent && { backgroundColor: colors.primaryContainer }]}
      >
        <ExerciseRow
          exercise={exercise}
          subtitle={describeEntry(entry, isCurrent)}
          trailing={setButtons}
          onPress={countDoneSets([entry]) < sets.length ? startEntry : undefined}
        />
      </View>
    );
  }

  return (
    <Sheet
      title={workout.title}
      subtitle="Tap an exercise to do it now. Use − and + for its sets."
      footer={<AddEntriesButton workout={workout} dispatch={dispatch} />}
      onClose={onClose}
    >
      <Column>{workout.entries.map(renderEntry)}</Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, paddingLeft: SPACING.sm, borderRadius: RADIUS.card },
});
