import { type ReactNode, useState } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';

import { Button } from '../Button';
import { ExercisePicker } from './ExercisePicker';

interface Props {
  variant?: 'primary' | 'secondary' | 'link';
  /** How many more exercises fit. */
  maxCount: number;
  onAdd: (exercises: Exercise[]) => void;
}

export function AddExercisesButton({ variant = 'secondary', maxCount, onAdd }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function addExercises(exercises: Exercise[]): void {
    setIsOpen(false);
    onAdd(exercises);
  }

  return (
    <>
      <Button
        icon="add"
        label="Add exercises"
        variant={variant}
        isCompact={variant === 'link'}
        disabled={maxCount <= 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ExercisePicker maxCount={maxCount} onAdd={addExercises} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
