import type { ReactNode } from 'react';

import type { Exercise } from '@/domain/exercises/catalogue';
import { isSafeForStage } from '@/domain/exercises/constraints';
import { useGentleStage } from '@/hooks/exercises/useGentleStage';

import { Banner } from '../Banner';

const PLAN_NAMES = { pregnant: 'pregnancy', postpartum: 'early postpartum' };

/** Shown in pregnancy and early postpartum for an exercise that her plans leave out. */
export function StageCaution({ exercise }: { exercise: Exercise }): ReactNode {
  const stage = useGentleStage();
  if (!stage || isSafeForStage(exercise, stage)) return null;
  return (
    <Banner
      icon="medkit-outline"
      tone="primary"
      text={`Ritu leaves this out of ${PLAN_NAMES[stage]} plans. Ask your clinician before you try it.`}
    />
  );
}
