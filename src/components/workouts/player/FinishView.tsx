import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatNumber } from '@/domain/numbers';
import {
  type ActiveWorkout,
  countDoneSets,
  formatClock,
  getElapsedSeconds,
  listMainEntries,
} from '@/domain/workouts/player/activeWorkout';
import { estimateWorkoutKcal } from '@/domain/workouts/player/finishWorkout';
import type { Transition } from '@/domain/workouts/player/transitions';
import { useProfile } from '@/hooks/useProfile';
import { useFinishWorkout } from '@/hooks/workouts/useFinishWorkout';

import { Button } from '../../Button';
import { Card } from '../../Card';
import { EmptyState } from '../../EmptyState';
import { IconHalo } from '../../IconHalo';
import { Column, Row } from '../../Layout';
import { StackScreen } from '../../StackScreen';
import { Statistic } from '../../Statistic';
import { Text } from '../../Text';
import { EffortPicker } from '../EffortPicker';
import { AddEntriesButton } from './AddEntriesButton';
import { PreviousSetBanner } from './PreviousSetBanner';

const SMALL_SCREEN_HEIGHT = 700;

interface Props {
  workout: ActiveWorkout;
  now: number;
  dispatch: (transition: Transition) => void;
  /** Present if sets remain. */
  onContinue?: () => void;
  onClose: () => void;
}

/** Asks for the effort and saves. With no set done it offers to add an exercise. */
export function FinishView({ workout, now, dispatch, onContinue, onClose }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const { weightKg } = useProfile();
  const { isSaving, saveWorkout } = useFinishWorkout(workout);
  const [effort, setEffort] = useState<number | null>(null);
  const setCount = countDoneSets(listMainEntries(workout));

  if (countDoneSets(workout.entries) === 0) {
    return (
      <StackScreen
        isModal
        title={workout.title}
        onBack={onClose}
        footer={<AddEntriesButton variant="primary" workout={workout} dispatch={dispatch} />}
      >
        <EmptyState
          icon="barbell"
          title="What will you start with?"
          message="Add exercises as you go. The clock starts with the first one."
        />
        <PreviousSetBanner workout={workout} dispatch={dispatch} />
      </StackScreen>
    );
  }

  const footer = (
    <>
      <Button
        label="Save workout"
        disabled={effort === null}
        isLoading={isSaving}
        onPress={() => effort !== null && saveWorkout(effort)}
      />
      {onContinue ? (
        <Button variant="secondary" label="Back to the workout" onPress={onContinue} />
      ) : (
        <AddEntriesButton workout={workout} dispatch={dispatch} />
      )}
    </>
  );
  return (
    <StackScreen isModal gap="lg" title={workout.title} onBack={onClose} footer={footer}>
      <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        {height > SMALL_SCREEN_HEIGHT && <IconHalo icon="trophy" />}
        <Text variant="title">Well done</Text>
      </Column>
      {!onContinue && <PreviousSetBanner workout={workout} dispatch={dispatch} />}
      <Card>
        <Row>
          <Statistic value={formatClock(getElapsedSeconds(workout, now))} label="Time" />
          <Statistic value={formatNumber(setCount)} label={setCount === 1 ? 'Set' : 'Sets'} />
          <Statistic
            value={formatNumber(estimateWorkoutKcal(workout, weightKg, now))}
            label="Est. kcal"
          />
        </Row>
      </Card>
      <EffortPicker value={effort} onChange={setEffort} />
    </StackScreen>
  );
}
