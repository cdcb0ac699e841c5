import { useQuery } from '@tanstack/react-query';

import { useMember } from '@/core/auth/MemberProvider';
import { hasItemsEveryDay } from '@/domain/workouts/generation/generatePlan';
import { generateFirstPlan } from '@/domain/workouts/planEdits';

import { useCatalogue } from '../exercises/useCatalogue';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useSyncStatus } from '../useSyncStatus';
import { useToday } from '../useToday';

/**
 * Creates a plan once a sync has shown that the account never had one. The records are imported,
 * so they carry the epoch and lose to every edit from any phone. Returns true while it writes.
 */
export function useFirstPlan(): boolean {
  const { records } = useMember();
  const profile = useProfile();
  const today = useToday();
  const { catalogue } = useCatalogue();
  const plans = useRecords('workoutPlan');
  const hasSynced = useSyncStatus('lastSyncedAt') !== null;

  async function importFirstPlan(): Promise<number> {
    const firstPlan = generateFirstPlan(profile, catalogue!, today);
    return hasItemsEveryDay(firstPlan)
      ? records.importRecords([...firstPlan.days, firstPlan.plan])
      : 0;
  }

  // A query runs once, however many components use this hook.
  const { isFetching } = useQuery({
    queryKey: ['firstPlan'],
    queryFn: importFirstPlan,
    enabled: hasSynced && catalogue !== undefined && plans?.length === 0,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return isFetching;
}
