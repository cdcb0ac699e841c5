import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { ExerciseProgress } from '@/components/workouts/progress/ExerciseProgress';
import type { ScreenProps } from '@/core/routes';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

export function ExerciseProgressScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseProgress'>): ReactNode {
  const { exerciseId, name } = route.params;
  const history = useExerciseHistory();
  const performances = history?.get(exerciseId);
  const guideButton = (
    <IconButton
      icon="information-circle-outline"
      label="How to do it"
      onPress={() => navigation.push('ExerciseDetail', { exerciseId })}
    />
  );
  return (
    <StackScreen title={name} gap="lg" action={guideButton}>
      {!history && <Skeleton height={120} count={3} />}
      {history && !performances && (
        <EmptyState
          icon="trending-up"
          title="No sets in the last 12 months"
          message="Do this exercise in a workout, and your progress appears here."
        />
      )}
      {performances && <ExerciseProgress performances={performances} />}
    </StackScreen>
  );
}
