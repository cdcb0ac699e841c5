import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useSnackbar } from '@/core/SnackbarProvider';
import { formatCount } from '@/domain/numbers';
import {
  type ActiveWorkout,
  countDoneSets,
  listMainEntries,
} from '@/domain/workouts/player/activeWorkout';
import { useActiveWorkout } from '@/hooks/workouts/useActiveWorkout';

import { Button } from '../../Button';
import { Sheet } from '../../Sheet';

interface Props {
  workout: ActiveWorkout;
  onFinish: () => void;
  onClose: () => void;
}

export function ExitSheet({ workout, onFinish, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { setWorkout } = useActiveWorkout();
  const hasStarted = countDoneSets(workout.entries) > 0;
  const setCount = countDoneSets(listMainEntries(workout));

  function leavePlayer(): void {
    onClose();
    navigation.goBack();
  }

  function discardWorkout(): void {
    leavePlayer();
    setWorkout(null);
    showSnackbar({
      text: 'Workout discarded',
      action: { label: 'Undo', onPress: () => setWorkout(workout) },
    });
  }

  const footer = (
    <>
      {hasStarted && <Button label="Finish and save" onPress={onFinish} />}
      <Button variant="secondary" label="Continue later" onPress={leavePlayer} />
      <Button variant="destructive" label="Discard workout" onPress={discardWorkout} />
    </>
  );
  return (
    <Sheet
      title="Leave this workout?"
      subtitle={`${formatCount(setCount, 'set')} done so far`}
      footer={footer}
      onClose={onClose}
    />
  );
}
