import { compareProposal, type Comparison } from '@/domain/coach/proposalComparison';
import type { Proposal } from '@/domain/coach/proposals';
import { estimateMinutes, listItems } from '@/domain/workouts/items';
import { updateDay } from '@/domain/workouts/plan';

import { useCatalogue } from '../exercises/useCatalogue';
import { useProfile } from '../useProfile';
import { useActivePlan } from '../workouts/useActivePlan';
import { useDayAdapter } from '../workouts/useDayAdapter';

export function useProposalComparison(proposal: Proposal): Comparison | undefined {
  const profile = useProfile();
  const activePlan = useActivePlan();
  const adaptDay = useDayAdapter(activePlan?.plan);
  const { catalogue } = useCatalogue();

  return compareProposal(proposal, {
    profile,
    findWorkout(date) {
      const day = activePlan?.days.find((candidate) => candidate.date === date);
      if (day?.data.status !== 'pending' || !adaptDay || !catalogue) return undefined;
      const lightDay = updateDay(day, { isLight: true });
      return {
        title: day.data.title,
        minutes: estimateMinutes(listItems(adaptDay(day)), catalogue),
        lightMinutes: estimateMinutes(listItems(adaptDay(lightDay)), catalogue),
      };
    },
  });
}
