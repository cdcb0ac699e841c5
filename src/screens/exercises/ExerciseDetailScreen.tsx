import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { CatalogueGate } from '@/components/exercises/CatalogueGate';
import { ExerciseCautions } from '@/components/exercises/ExerciseCautions';
import { ExerciseClip } from '@/components/exercises/ExerciseClip';
import { ExerciseGuide } from '@/components/exercises/ExerciseGuide';
import { ExerciseRow } from '@/components/exercises/ExerciseRow';
import { Column } from '@/components/Layout';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { SPACING } from '@/constants/theme';
import type { ScreenProps } from '@/core/routes';
import { listAlternatives } from '@/domain/exercises/alternatives';
import type { Catalogue } from '@/domain/exercises/catalogue';
import { getGentleStage, isSafeForStage } from '@/domain/exercises/constraints';
import { formatEquipment, LEVEL_LABELS, TYPE_LABELS } from '@/domain/exercises/labels';
import { formatSet } from '@/domain/workouts/sessions';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

const ALTERNATIVE_COUNT = 4;
const MAX_CLIP_HEIGHT_FRACTION = 0.43;

export function ExerciseDetailScreen({
  navigation,
  route,
}: ScreenProps<'ExerciseDetail'>): ReactNode {
  const { exerciseId } = route.params;
  const { width, height } = useWindowDimensions();
  const clipHeight = Math.min(width - 2 * SPACING.lg, height * MAX_CLIP_HEIGHT_FRACTION);
  const { weight } = useUnits();
  const stage = getGentleStage(useProfile(), useToday());
  const lastPerformance = useExerciseHistory()?.get(exerciseId)?.at(-1);

  function renderExercise(catalogue: Catalogue): ReactNode {
    const exercise = catalogue.byId.get(exerciseId);
    if (!exercise) {
      return (
        <EmptyState
          icon="barbell-outline"
          title="This exercise has been retired"
          message="It’s no longer in the library. Your logged sets are safe."
        >
          <Button variant="secondary" label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      );
    }
    const alternatives = listAlternatives(catalogue, exercise, (candidate) =>
      isSafeForStage(candidate, stage),
    );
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
              Also called {exercise.aliases.slice(0, 3).join(', ')}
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
              onPress={() => navigation.push('ExerciseProgress', { exerciseId })}
            />
          </ListGroup>
        )}
        <ExerciseGuide exercise={exercise} />
        {alternatives.length > 0 && (
          <Section title="Alternatives">
            <ListGroup>
              {alternatives.slice(0, ALTERNATIVE_COUNT).map((alternative) => (
                <ExerciseRow
                  key={alternative.id}
                  exercise={alternative}
                  onPress={() => navigation.push('ExerciseDetail', { exerciseId: alternative.id })}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </>
    );
  }

  return (
    <StackScreen title="Exercise" gap="lg">
      <CatalogueGate>{renderExercise}</CatalogueGate>
    </StackScreen>
  );
}
