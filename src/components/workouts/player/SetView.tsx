import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { formatPrescription, SECTION_LABELS } from '@/domain/workouts/items';
import {
  type ActiveWorkout,
  findNextEntry,
  getRemainingSeconds,
  type SetPosition,
} from '@/domain/workouts/player/activeWorkout';
import { pauseWorkout, skipExercise, type Transition } from '@/domain/workouts/player/transitions';
import { useSetInputs } from '@/hooks/workouts/useSetInputs';

import { ExerciseClip } from '../../exercises/ExerciseClip';
import { ExercisePoster } from '../../exercises/ExercisePoster';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Screen } from '../../Screen';
import { Text } from '../../Text';
import { Countdown } from './Countdown';
import { PlayerActions } from './PlayerActions';
import { SetControls } from './SetControls';

/** The height of everything but the clip. */
const CONTROLS_HEIGHT = 470;
const MIN_CLIP_HEIGHT = 150;

interface Props {
  workout: ActiveWorkout;
  current: SetPosition;
  now: number;
  header: ReactNode;
  dispatch: (transition: Transition) => void;
}

function describePosition({ entry, setIndex }: SetPosition): string {
  if (entry.section !== 'items') return SECTION_LABELS[entry.section];
  return `Set ${setIndex + 1} of ${entry.sets.length}`;
}

/** The current set, or the countdown to it. */
export function SetView({ workout, current, now, header, dispatch }: Props): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const inputs = useSetInputs(current, dispatch);
  const { exercise, item } = current.entry;
  const remainingSeconds = getRemainingSeconds(workout, now);
  const nextEntry = findNextEntry(workout, current);
  const freeHeight = height - insets.top - insets.bottom - CONTROLS_HEIGHT;
  const isWorking = workout.phase === 'work';

  function openGuide(): void {
    if (remainingSeconds !== null) dispatch(pauseWorkout);
    navigation.navigate('ExerciseDetail', { exerciseId: exercise.id });
  }

  return (
    <Screen
      header={header}
      footer={
        <PlayerActions
          workout={workout}
          current={current}
          hasInputError={inputs.error !== undefined}
          dispatch={dispatch}
        />
      }
    >
      <ExerciseClip
        exercise={exercise}
        height={Math.max(MIN_CLIP_HEIGHT, Math.min(width - 2 * SPACING.lg, freeHeight))}
      />
      <Column>
        <Row>
          <Column fill>
            <Text variant="overline" color="primaryText">
              {describePosition(current)} ·{' '}
              {formatPrescription({ ...item, sets: 1 }, exercise.isUnilateral)}
            </Text>
            <Text variant="title" maxScale={1.15}>
              {exercise.name}
            </Text>
          </Column>
          <IconButton
            icon="information-circle-outline"
            color="textSecondary"
            label="How to do it"
            onPress={openGuide}
          />
        </Row>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2}>
          {exercise.steps[isWorking ? 1 : 0]}
        </Text>
      </Column>
      {remainingSeconds !== null && (
        <Countdown
          workout={workout}
          remainingSeconds={remainingSeconds}
          isUnilateral={exercise.isUnilateral}
        />
      )}
      {isWorking && <SetControls current={current} inputs={inputs} />}
      {nextEntry && (
        <Row gap="md">
          <ExercisePoster exercise={nextEntry.exercise} size={44} />
          <Column fill>
            <Text variant="caption" color="textSecondary">
              Up next
            </Text>
            <Text variant="label">{nextEntry.exercise.name}</Text>
          </Column>
          <IconButton
            icon="play-skip-forward-outline"
            color="textSecondary"
            label="Next exercise"
            onPress={() => dispatch(skipExercise)}
          />
        </Row>
      )}
    </Screen>
  );
}
