import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { formatQuantity, type Unit } from '@/domain/units';
import { formatPrescription, SECTION_LABELS } from '@/domain/workouts/items';
import {
  type ActiveWorkout,
  findNextEntry,
  getRemainingSeconds,
  type SetPosition,
} from '@/domain/workouts/player/activeWorkout';
import { pauseWorkout, skipExercise, type Transition } from '@/domain/workouts/player/transitions';
import { useUnits } from '@/hooks/useProfile';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';
import { useSetInputs } from '@/hooks/workouts/useSetInputs';

import { ExerciseClip } from '../../exercises/ExerciseClip';
import { StageCaution } from '../../exercises/StageCaution';
import { IconButton } from '../../IconButton';
import { Column, Row } from '../../Layout';
import { Screen } from '../../Screen';
import { Text } from '../../Text';
import { Countdown } from './Countdown';
import { PlayerActions } from './PlayerActions';
import { PreviousSetBanner } from './PreviousSetBanner';
import { SetControls } from './SetControls';
import { UpNextRow } from './UpNextRow';

/** The height of everything but the clip. */
const CONTROLS_HEIGHT = 480;
/** The part of `CONTROLS_HEIGHT` that grows with the text size. */
const TEXT_HEIGHT = 180;
const MIN_CLIP_HEIGHT = 110;

interface Props {
  workout: ActiveWorkout;
  current: SetPosition;
  now: number;
  header: ReactNode;
  dispatch: (transition: Transition) => void;
}

/** `Set 2 of 3 · 10 reps · 12 kg`, so that she can fetch her weights during the rest. */
function describeSet({ entry, set, setIndex }: SetPosition, unit: Unit): string {
  const { section, sets, item, exercise } = entry;
  return compact([
    section === 'items' ? `Set ${setIndex + 1} of ${sets.length}` : SECTION_LABELS[section],
    formatPrescription({ ...item, sets: 1 }, exercise.isUnilateral),
    set.kg && formatQuantity(set.kg, unit),
  ]).join(' · ');
}

/** The current set, or the countdown to it. */
export function SetView({ workout, current, now, header, dispatch }: Props): ReactNode {
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const textScale = useTotalTextScale();
  const insets = useSafeAreaInsets();
  const inputs = useSetInputs(current, dispatch);
  const { weight } = useUnits();
  const { exercise } = current.entry;
  const remainingSeconds = getRemainingSeconds(workout, now);
  const nextEntry = findNextEntry(workout, current);
  const controlsHeight = CONTROLS_HEIGHT + TEXT_HEIGHT * (textScale - 1);
  const freeHeight = height - insets.top - insets.bottom - controlsHeight;
  const isWorking = workout.phase === 'work';
  const isBetweenSets = workout.phase === 'ready' || workout.phase === 'rest';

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
              {describeSet(current, weight)}
            </Text>
            <Text variant="title" maxScale={1.15}>
              {exercise.name}
            </Text>
          </Column>
          <IconButton
            icon="information-circle-outline"
            color="textSecondary"
            label="How to do it"
            style={styles.guideButton}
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
      {isBetweenSets && <PreviousSetBanner workout={workout} dispatch={dispatch} />}
      <StageCaution exercise={exercise} />
      {nextEntry && (
        <UpNextRow exercise={nextEntry.exercise} onSkipTo={() => dispatch(skipExercise)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ guideButton: { marginRight: -SPACING.md } });
