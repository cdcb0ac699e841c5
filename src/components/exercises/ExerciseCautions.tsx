import type { ReactNode } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';
import { getGentleStage, isSafeForStage } from '@/domain/exercises/constraints';
import { useProfile } from '@/hooks/useProfile';
import { useToday } from '@/hooks/useToday';

import { Banner } from '../Banner';

const STAGE_CAUTIONS = {
  pregnant: 'Ritu leaves this out of pregnancy plans. Ask your clinician before you try it.',
  postpartum:
    'Ritu leaves this out of early postpartum plans. Ask your clinician before you try it.',
};

/** The cautions that apply to the member's life stage. */
export function ExerciseCautions({ exercise }: { exercise: Exercise }): ReactNode {
  const profile = useProfile();
  const stage = getGentleStage(profile, useToday());
  if (stage && !isSafeForStage(exercise, stage))
    return <Banner icon="medkit-outline" tone="primary" text={STAGE_CAUTIONS[stage]} />;
  if (!exercise.phaseCaution || stage || profile.lifeStage === 'no_periods') return null;
  return <Banner icon="moon-outline" tone="period" text={exercise.phaseCaution} />;
}
