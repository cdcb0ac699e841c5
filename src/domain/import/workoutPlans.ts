import { isEqual } from 'es-toolkit';

import { createDeletion, type Profile, type RecordChange, type SyncRecord } from '../records';
import { findActivePlan, type Plan, updatePlan } from '../workouts/plan';
import { getRecordKey } from './HistoryBuilder';

interface PlanResolution {
  /** The imported records, adjusted so that only one plan is active. */
  records: RecordChange[];
  /** Changes to stored records. */
  updates: RecordChange[];
}

function listPlans(records: readonly RecordChange[]): Plan[] {
  return records.filter((record) => record.type === 'workoutPlan' && record.data) as Plan[];
}

/** The plan that onboarding created, with its days, unless the member has changed any of them. */
function listUneditedFirstPlan(
  plan: Plan,
  stored: readonly SyncRecord[],
  profile?: Profile,
): SyncRecord[] {
  if (plan.data.createdAt !== profile?.disclaimerAcceptedAt) return [];
  // The plan comes first, so that an interrupted deletion cannot leave it active without its days.
  const records = [
    ...stored.filter(({ type, id }) => type === 'workoutPlan' && id === plan.id),
    ...stored.filter(({ type, id }) => type === 'planDay' && id.startsWith(`${plan.id}:`)),
  ];
  return records.every(({ updatedAt }) => Date.parse(updatedAt) === 0) ? records : [];
}

/** Archives the active plans other than `keptPlanId`, and drops their pending days. */
function archivePlans(records: readonly RecordChange[], keptPlanId: string): RecordChange[] {
  const plans = listPlans(records).filter(
    ({ id, data }) => data.status === 'active' && id !== keptPlanId,
  );
  const planIds = new Set(plans.map(({ id }) => id));
  return records.flatMap((record): RecordChange[] => {
    if (record.type === 'workoutPlan' && planIds.has(record.id)) {
      return [updatePlan(record as Plan, { status: 'archived' })];
    }
    const isDropped =
      record.type === 'planDay' &&
      record.data?.status === 'pending' &&
      planIds.has(record.data.planId);
    return isDropped ? [] : [record];
  });
}

/**
 * Decides between the active plan of an export and the member's. The export's replaces a first plan
 * that she never used, and is otherwise archived.
 */
export function resolveWorkoutPlans(
  records: RecordChange[],
  stored: readonly SyncRecord[],
  profile?: Profile,
): PlanResolution {
  const currentPlan = findActivePlan(listPlans(stored));
  if (!currentPlan || !findActivePlan(listPlans(records))) return { records, updates: [] };

  const firstPlanRecords = listUneditedFirstPlan(currentPlan, stored, profile);
  if (firstPlanRecords.length === 0)
    return { records: archivePlans(records, currentPlan.id), updates: [] };

  // Two first plans of the same date share their ids, so those records are replaced in place.
  const recordsByKey = new Map(records.map((record) => [getRecordKey(record), record]));
  const updates = firstPlanRecords.flatMap((record) => {
    const replacement = recordsByKey.get(getRecordKey(record));
    return isEqual(replacement?.data, record.data) ? [] : [replacement ?? createDeletion(record)];
  });
  return { records, updates };
}
