import type { ReactNode } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';
import { describeExercise } from '@/domain/exercises/labels';

import { ListRow, type ListRowProps } from '../ListRow';
import { ExercisePoster } from './ExercisePoster';

interface Props extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'isAction' | 'onPress'> {
  exercise: Exercise;
}

export function ExerciseRow({ exercise, subtitle, ...props }: Props): ReactNode {
  return (
    <ListRow
      title={exercise.name}
      subtitle={subtitle ?? describeExercise(exercise)}
      leading={<ExercisePoster exercise={exercise} />}
      {...props}
    />
  );
}
