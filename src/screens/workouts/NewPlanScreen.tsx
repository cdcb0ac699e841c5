import { type ReactNode, useState } from 'react';

import { MissingRecordScreen } from '@/components/workouts/editor/MissingRecordScreen';
import { NewPlanForm } from '@/components/workouts/plan/NewPlanForm';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useActivePlan } from '@/hooks/workouts/useActivePlan';

export function NewPlanScreen(): ReactNode {
  const currentPlan = useActivePlan();
  const { catalogue } = useCatalogue();
  // Saving loads the new plan's days; the form must stay mounted until it has closed the screen.
  const [activePlan, setActivePlan] = useState(currentPlan);
  if (activePlan === undefined && currentPlan !== undefined) setActivePlan(currentPlan);
  if (!catalogue || activePlan === undefined)
    return <MissingRecordScreen isLoading title="New plan" />;
  return <NewPlanForm activePlan={currentPlan ?? activePlan} catalogue={catalogue} />;
}
