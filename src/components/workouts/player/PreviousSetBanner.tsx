import type { ReactNode } from 'react';

import {
  type ActiveWorkout,
  findPreviousSet,
  isSkipped,
} from '@/domain/workouts/player/activeWorkout';
import { undoPreviousSet } from '@/domain/workouts/player/entryEdits';
import type { Transition } from '@/domain/workouts/player/transitions';
import { formatSet } from '@/domain/workouts/sessions';
import { useUnits } from '@/hooks/useProfile';

import { Banner } from '../../Banner';

interface Props {
  workout: ActiveWorkout;
  dispatch: (transition: Transition) => void;
}

/** The set that she has just logged or skipped, with Undo. */
export function PreviousSetBanner({ workout, dispatch }: Props): ReactNode {
  const { weight } = useUnits();
  const previous = findPreviousSet(workout);
  if (!previous) return null;
  const { entry, set, setIndex } = previous;
  const skippedName = entry.sets.every(isSkipped) ? entry.exercise.name : `set ${setIndex + 1}`;
  return (
    <Banner
      icon={isSkipped(set) ? 'play-skip-forward-outline' : 'checkmark-circle-outline'}
      text={isSkipped(set) ? `Skipped ${skippedName}` : `Logged ${formatSet(set, weight)}`}
      action={{ label: 'Undo', onPress: () => dispatch(undoPreviousSet) }}
    />
  );
}
