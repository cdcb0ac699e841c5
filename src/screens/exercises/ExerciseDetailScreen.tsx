import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CatalogueGate } from '@/components/exercises/CatalogueGate';
import { ExerciseAlternatives } from '@/components/exercises/ExerciseAlternatives';
import { ExerciseCautions } from '@/components/exercises/ExerciseCautions';
import { ExerciseClip } from '@/components/exercises/ExerciseClip';
import { ExerciseGuide } from '@/components/exercises/ExerciseGuide';
import { Column } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/core/routes';
import type { Catalogue } from '@/domain/exercises/catalogue';
import { formatEquipment, LEVEL_LABELS, TYPE_LABELS } from '@/domain/exercises/labels';
import { formatSet } from '@/domain/workouts/sessions';
import { useUnits } from '@/hooks/useProfile';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

const MAX_CLIP_HEIGHT_FRACTION = 0.43;

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): ReactNode {
  const { exerciseId } = route.params;
  const { width, height } = useWindowDimensions();
  const clipHeight = Math.min(width - 2 * SPACING.lg, height * MAX_CLIP_HEIGHT_FRACTION);
  const { weight } = useUnits();
  const lastPerformance = useExerciseHistory()?.get(exerciseId)?.at(-1);

  function renderExercise(catalogue: Catalogue): ReactNode {
    const exercise = catalogue.byId.get(exerciseId);
    if (!exercise) {
      return (
        <EmptyState
          icon="barbell-outline"
          title="This exercise has been retired"
          message="It’s no longer in the library, but the sets you logged are still in your history."
        >
          <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    return (
      <>
        <ExerciseClip exercise={exercise} height={clipHeight} />
        <Column gap="xs">
          <Text variant="overline" color="primaryText">
            {[
              TYPE_LABELS[exercise.type],
              formatEquipment(exercise.equipment),
              LEVEL_LABELS[exercise.level],
            ].join(' · ')}
          </Text>
          <Text variant="title">{exercise.name}</Text>
          {exercise.aliases.length > 0 && (
            <Text variant="bodySmall" color="textSecondary">
              Also called: {exercise.aliases.slice(0, 3).join(', ')}
            </Text>
          )}
        </Column>
        <ExerciseCautions exercise={exercise} />
        {lastPerformance && (
          <ListGroup>
            <ListRow
              icon="trending-up"
              title="Your progress"
              subtitle={`Last time ${formatSet(lastPerformance.bestSet, weight)}`}
              onPress={() =>
                navigation.push('ExerciseProgress', { exerciseId, name: exercise.name })
              }
            />
          </ListGroup>
        )}
        <ExerciseGuide exercise={exercise} />
        <ExerciseAlternatives exercise={exercise} catalogue={catalogue} />
      </>
    );
  }

  return (
    <StackScreen title="Exercise" gap="lg">
      <CatalogueGate>{renderExercise}</CatalogueGate>
    </StackScreen>
  );
}
