import type { ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import {
  type ActiveWorkout,
  findNextEntry,
  isPending,
  type SetPosition,
} from '@/domain/workouts/player/activeWorkout';
import { getCueKey } from '@/domain/workouts/player/cues';
import {
  completeSet,
  extendRest,
  hasSecondSide,
  REST_EXTENSION_SECONDS,
  resumeWorkout,
  skipSet,
  startSet,
  type Transition,
} from '@/domain/workouts/player/transitions';

import { Button } from '../../Button';
import type { IconName } from '../../Icon';
import { Row } from '../../Layout';

const DOUBLE_TAP_MS = 400;

interface Action {
  label: string;
  icon?: IconName;
  transition: Transition;
}

interface Props {
  workout: ActiveWorkout;
  current: SetPosition;
  hasInputError: boolean;
  dispatch: (transition: Transition) => void;
}

function getDoneLabel(workout: ActiveWorkout, current: SetPosition): string {
  const { sets, item } = current.entry;
  if (hasSecondSide(workout, current)) return 'Switch sides';
  if (sets.filter(isPending).length === 1 && !findNextEntry(workout, current)) return 'Finish';
  if (current.set.seconds !== null) return 'Next';
  return item.restSec > 0 ? `Done, rest ${item.restSec} s` : 'Done';
}

function getMainAction(workout: ActiveWorkout, current: SetPosition): Action {
  if (workout.pausedAt !== null)
    return { label: 'Resume', icon: 'play', transition: resumeWorkout };
  if (workout.phase === 'work')
    return { label: getDoneLabel(workout, current), icon: 'checkmark', transition: completeSet };
  if (workout.phase === 'rest')
    return { label: 'Skip rest', icon: 'play-skip-forward', transition: startSet };
  return { label: 'Start now', icon: 'play', transition: startSet };
}

export function PlayerActions({ workout, current, hasInputError, dispatch }: Props): ReactNode {
  // The buttons change meaning with each phase, so a double tap or a tap just after a timer has
  // ended would otherwise skip a rest or log a set.
  const phaseKey = `${getCueKey(workout)}/${workout.pausedAt}`;
  const [debouncedPhaseKey] = useDebounce(phaseKey, DOUBLE_TAP_MS);
  const pointerEvents = phaseKey === debouncedPhaseKey ? 'auto' : 'none';
  const mainAction = getMainAction(workout, current);
  const sideAction: Action =
    workout.phase === 'rest'
      ? { label: `+${REST_EXTENSION_SECONDS} s`, transition: extendRest }
      : { label: 'Skip', transition: skipSet };
  return (
    <Row gap="md" align="stretch" style={{ pointerEvents }}>
      <Button
        variant="secondary"
        label={sideAction.label}
        onPress={() => dispatch(sideAction.transition)}
      />
      <Button
        fill
        icon={mainAction.icon}
        label={mainAction.label}
        disabled={hasInputError && mainAction.transition === completeSet}
        onPress={() => dispatch(mainAction.transition)}
      />
    </Row>
  );
}
