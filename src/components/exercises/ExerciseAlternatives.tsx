import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listAlternatives } from '@/domain/exercises/alternatives';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { isSafeForStage } from '@/domain/exercises/constraints';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';

import { ListGroup } from '../ListGroup';
import { Section } from '../Section';
import { ExerciseRow } from './ExerciseRow';

const ALTERNATIVE_COUNT = 4;

interface Props {
  exercise: Exercise;
  catalogue: Catalogue;
}

export function ExerciseAlternatives({ exercise, catalogue }: Props): ReactNode {
  const navigation = useNavigation();
  const stage = useGentleStage();
  const alternatives = listAlternatives(catalogue, exercise, (candidate) =>
    isSafeForStage(candidate, stage),
  );
  const openExercise = ({ id }: Exercise): void =>
    navigation.dispatch(StackActions.push('ExerciseDetail', { exerciseId: id }));
  if (alternatives.length === 0) return null;
  return (
    <Section title="Alternatives">
      <ListGroup>
        {alternatives.slice(0, ALTERNATIVE_COUNT).map((alternative) => (
          <ExerciseRow
            key={alternative.id}
            exercise={alternative}
            onPress={() => openExercise(alternative)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
