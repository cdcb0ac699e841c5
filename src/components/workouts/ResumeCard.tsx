import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { formatCount } from '@/domain/numbers';
import {
  type ActiveWorkout,
  countDoneSets,
  findCurrentSet,
  listMainEntries,
} from '@/domain/workouts/player/activeWorkout';
import { useStartWorkout } from '@/hooks/workouts/useStartWorkout';

import { Button } from '../Button';
import { WorkoutTeaser } from './WorkoutTeaser';

export function ResumeCard({ workout }: { workout: ActiveWorkout }): ReactNode {
  const { resumeActiveWorkout } = useStartWorkout();
  const mainEntries = listMainEntries(workout);
  const setCount = sumBy(mainEntries, ({ sets }) => sets.length);
  const entry = findCurrentSet(workout)?.entry ?? workout.entries.at(-1);
  return (
    <WorkoutTeaser
      overline="In progress"
      title={workout.title}
      caption={`${countDoneSets(mainEntries)} of ${formatCount(setCount, 'set')} done`}
      exercise={entry?.exercise}
      onPress={resumeActiveWorkout}
    >
      <Button
        isCompact
        icon="play"
        label="Resume"
        aria-label="Resume workout"
        onPress={resumeActiveWorkout}
      />
    </WorkoutTeaser>
  );
}
