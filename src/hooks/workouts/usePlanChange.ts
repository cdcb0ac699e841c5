import { useServices } from '@/core/services/ServicesProvider';
import type { Validation } from '@/domain/numbers';
import type { RecordChange, Schemas } from '@/domain/records';
import { buildPlanChanges } from '@/domain/workouts/coachChanges';

import { useCatalogue } from '../exercises/useCatalogue';
import { useProfile } from '../useProfile';
import { useToday } from '../useToday';
import { useActivePlan } from './useActivePlan';

/** The returned function gives the records that apply a coach proposal. It saves nothing. */
export function usePlanChange(): (
  change: Schemas['PlanChange'],
  replyId: string,
) => Validation<RecordChange[]> {
  const { clock } = useServices();
  const today = useToday();
  const profile = useProfile();
  const activePlan = useActivePlan();
  const { catalogue } = useCatalogue();
  return (change, replyId) => {
    if (!catalogue || activePlan === undefined)
      return { error: 'Your plan is still loading. Try again in a moment.' };
    return buildPlanChanges(change, {
      replyId,
      activePlan,
      profile,
      catalogue,
      today,
      now: clock.now().toISOString(),
    });
  };
}
