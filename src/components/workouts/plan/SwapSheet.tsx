import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { listAlternatives } from '@/domain/exercises/alternatives';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { isAllowed } from '@/domain/exercises/constraints';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { hasExercise } from '@/domain/workouts/planEdits';

import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { ExerciseRow } from '../../exercises/ExerciseRow';
import { Column } from '../../Layout';
import { ListGroup } from '../../ListGroup';
import { Sheet } from '../../Sheet';
import { SwitchRow } from '../../SwitchRow';

const ALTERNATIVE_COUNT = 12;

interface Props {
  exercise: Exercise;
  adaptedDay: AdaptedDay;
  catalogue: Catalogue;
  onSwap: (replacement: Exercise, includesLaterDays: boolean) => void;
  onClose: () => void;
}

export function SwapSheet({ exercise, adaptedDay, catalogue, onSwap, onClose }: Props): ReactNode {
  const navigation = useNavigation();
  const [includesLaterDays, setIncludesLaterDays] = useState(false);
  const alternatives = listAlternatives(
    catalogue,
    exercise,
    (candidate) =>
      isAllowed(candidate, adaptedDay.constraints) && !hasExercise(adaptedDay, candidate.id),
  ).slice(0, ALTERNATIVE_COUNT);

  function pickReplacement(replacement: Exercise): void {
    onClose();
    onSwap(replacement, includesLaterDays);
  }

  function openEditor(): void {
    onClose();
    navigation.navigate('PlanDayEditor', { dayId: adaptedDay.day.id });
  }

  return (
    <Sheet
      title="Swap exercise"
      subtitle={`Similar to ${exercise.name}, for your level and equipment`}
      onClose={onClose}
    >
      {alternatives.length === 0 ? (
        <EmptyState
          icon="swap-horizontal"
          title="No close match"
          message="Edit this workout to pick from the whole library."
        >
          <Button variant="secondary" label="Edit workout" onPress={openEditor} />
        </EmptyState>
      ) : (
        <ListGroup>
          <SwitchRow
            title="Also swap it in later workouts"
            value={includesLaterDays}
            onChange={setIncludesLaterDays}
          />
        </ListGroup>
      )}
      <Column>
        {alternatives.map((alternative) => (
          <ExerciseRow
            key={alternative.id}
            isAction
            exercise={alternative}
            onPress={() => pickReplacement(alternative)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
