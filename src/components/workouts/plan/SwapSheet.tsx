import { type ReactNode, useState } from 'react';

import { listAlternatives } from '@/domain/exercises/alternatives';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { isAllowed } from '@/domain/exercises/constraints';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { hasExercise } from '@/domain/workouts/planEdits';

import { Checkbox } from '../../Checkbox';
import { EmptyState } from '../../EmptyState';
import { ExerciseRow } from '../../exercises/ExerciseRow';
import { Column } from '../../Layout';
import { Sheet } from '../../Sheet';

const ALTERNATIVE_COUNT = 12;

interface Props {
  exercise: Exercise;
  adaptedDay: AdaptedDay;
  catalogue: Catalogue;
  onSwap: (replacement: Exercise, includesLaterDays: boolean) => void;
  onClose: () => void;
}

export function SwapSheet({ exercise, adaptedDay, catalogue, onSwap, onClose }: Props): ReactNode {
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

  const footer = (
    <Checkbox
      label="Also swap it in later workouts"
      isChecked={includesLaterDays}
      onChange={setIncludesLaterDays}
    />
  );
  return (
    <Sheet
      title="Swap exercise"
      subtitle={`Similar to ${exercise.name}, for your level and equipment`}
      footer={alternatives.length > 0 && footer}
      onClose={onClose}
    >
      {alternatives.length === 0 && (
        <EmptyState
          icon="swap-horizontal"
          title="No close match"
          message="Choose “Edit exercises and sets” in the workout’s menu to pick from the whole library."
        />
      )}
      <Column>
        {alternatives.map((alternative) => (
          <ExerciseRow
            key={alternative.id}
            exercise={alternative}
            onPress={() => pickReplacement(alternative)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
