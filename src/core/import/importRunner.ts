import { groupBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/dates';
import { createImportPlan, type ImportPlan } from '@/domain/import/importPlan';
import type { ParsedImport } from '@/domain/import/types';
import type { SyncRecord } from '@/domain/records';

import { getPartitionName } from '../records/partitionNames';
import type { RecordStore } from '../records/RecordStore';
import type { ProgressReporter } from './progressReporter';

interface ApplyOptions {
  restoresSettings: boolean;
  reportProgress: ProgressReporter;
}

/** Compares `parsed` with the member's records, and writes nothing. */
export async function loadImportPlan(
  store: RecordStore,
  parsed: ParsedImport,
  today: LocalDate,
): Promise<ImportPlan> {
  const partitions: SyncRecord[][] = [];
  for await (const partition of store.iterateAll()) partitions.push(partition);
  return createImportPlan(parsed, partitions.flat(), today);
}

/** Each partition is written atomically and the updates come last, so a rerun completes the rest. */
export async function applyImportPlan(
  store: RecordStore,
  plan: ImportPlan,
  { restoresSettings, reportProgress }: ApplyOptions,
): Promise<void> {
  let writtenCount = 0;
  for (const records of Object.values(groupBy(plan.additions, getPartitionName))) {
    await reportProgress(writtenCount / plan.additions.length);
    await store.importRecords(records);
    writtenCount += records.length;
  }
  const settingsUpdates = restoresSettings ? plan.settingsUpdates : [];
  await store.save([...plan.planUpdates, ...plan.weightUpdates, ...settingsUpdates]);
}
