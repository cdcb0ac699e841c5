import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { ExerciseProgress } from '@/components/workouts/progress/ExerciseProgress';
import { ProgressRow } from '@/components/workouts/progress/ProgressRow';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/core/routes';
import { rankExercises } from '@/domain/workouts/loadProgress';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

const TITLE = 'Progress by exercise';

/** One exercise's progress, or without `exerciseId` the list of all that she has logged. */
export function ExerciseProgressScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseProgress'>): ReactNode {
  const exerciseId = route.params?.exerciseId;
  const history = useExerciseHistory();

  if (history && exerciseId === undefined) {
    return (
      <StackScreen title={TITLE} isScrollable={false}>
        <FlashList
          data={rankExercises(history)}
          renderItem={({ item }) => <ProgressRow performances={item} />}
          contentContainerStyle={{ paddingHorizontal: SPACING.lg }}
        />
      </StackScreen>
    );
  }

  const performances = exerciseId === undefined ? undefined : history?.get(exerciseId);
  const guideButton = exerciseId && (
    <IconButton
      icon="information-circle-outline"
      label="How to do it"
      onPress={() => navigation.push('ExerciseDetail', { exerciseId })}
    />
  );
  return (
    <StackScreen title={performances?.at(-1)?.name ?? TITLE} gap="lg" action={guideButton}>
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
