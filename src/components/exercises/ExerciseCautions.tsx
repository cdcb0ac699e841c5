import type { ReactNode } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';
import { useProfile } from '@/hooks/useProfile';

import { Banner } from '../Banner';
import { StageCaution } from './StageCaution';

/** The caution that applies to the member's life stage, if the exercise has one. */
export function ExerciseCautions({ exercise }: { exercise: Exercise }): ReactNode {
  const { lifeStage } = useProfile();
  const stage = useGentleStage();
  if (stage) return <StageCaution exercise={exercise} />;
  if (!exercise.phaseCaution || lifeStage === 'no_periods') return null;
  return <Banner icon="moon-outline" tone="period" text={exercise.phaseCaution} />;
}
