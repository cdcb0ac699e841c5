import { groupBy, isEqual, maxBy } from 'es-toolkit';

import { type LocalDate, toDayNumber } from '../dates';
import { createProfileChange } from '../profile/profileChanges';
import type { Profile, RecordChange, RecordType, StoredRecord, SyncRecord } from '../records';
import { getRecordKey, TOTAL_ID_PREFIX } from './HistoryBuilder';
import type { ParsedImport, SkipReason } from './types';
import { resolveWorkoutPlans } from './workoutPlans';

/** The types that add up within a date, and so could be counted twice. */
const SUMMED_TYPES: RecordType[] = ['foodLog', 'waterLog'];

/** What an import would change, given the member's records. */
export interface ImportPlan extends Omit<ParsedImport, 'records'> {
  additions: RecordChange[];
  /** Replaces an unused first plan with the plan of the export. */
  planUpdates: RecordChange[];
  /** Moves the profile to the latest weight. */
  weightUpdates: RecordChange[];
  /** The export's differing profile and reminders, which apply only if the member asks. */
  settingsUpdates: RecordChange[];
}

function listOfType<T extends RecordType>(
  records: readonly RecordChange[],
  type: T,
): StoredRecord<T>[] {
  return records.filter(
    (record) => record.type === type && record.data,
  ) as unknown as StoredRecord<T>[];
}

function isTotal({ id }: RecordChange): boolean {
  return id.startsWith(TOTAL_ID_PREFIX);
}

function getDayKey({ type, date }: RecordChange): string {
  return `${type}/${date}`;
}

/** Returns a function that tells why a record of `records` must not be added, if it must not. */
function createConflictFinder(
  records: readonly RecordChange[],
  stored: readonly SyncRecord[],
): (record: RecordChange) => SkipReason | undefined {
  const importedKeys = new Set(records.map(getRecordKey));
  const storedByKey = new Map(stored.map((record) => [getRecordKey(record), record]));
  const otherLogsByDay = groupBy(
    stored.filter(
      (record) =>
        SUMMED_TYPES.includes(record.type) &&
        record.data &&
        !importedKeys.has(getRecordKey(record)),
    ),
    getDayKey,
  );
  return (record) => {
    const storedRecord = storedByKey.get(getRecordKey(record));
    if (storedRecord) return storedRecord.data ? 'existing' : 'deleted';
    // Two of her own logs are distinct, but another app's total may include any log of that date.
    const otherLogs = otherLogsByDay[getDayKey(record)];
    return otherLogs?.some((log) => isTotal(log) || isTotal(record)) ? 'dayLogged' : undefined;
  };
}

function listSettingsUpdates(
  records: readonly RecordChange[],
  stored: readonly SyncRecord[],
  profile: Profile,
  today: LocalDate,
): RecordChange[] {
  const storedReminders = listOfType(stored, 'reminder');
  const reminders = listOfType(records, 'reminder').filter(({ id, data }) =>
    storedReminders.some((reminder) => reminder.id === id && !isEqual(reminder.data, data)),
  );
  const exportedProfile = listOfType(records, 'profile')[0]?.data;
  const { weightKg, disclaimerAcceptedAt } = profile;
  const currentChange = createProfileChange(profile, {}, today);
  const restoredChange = createProfileChange(
    profile,
    { ...exportedProfile, weightKg, disclaimerAcceptedAt },
    today,
  );
  const isProfileChanged = exportedProfile && !isEqual(restoredChange, currentChange);
  return isProfileChanged ? [...reminders, restoredChange] : reminders;
}

/** `stored` holds every record and tombstone of the member. */
export function createImportPlan(
  parsed: ParsedImport,
  stored: readonly SyncRecord[],
  today: LocalDate,
): ImportPlan {
  const profile = listOfType(stored, 'profile')[0]?.data;
  const { records, updates: planUpdates } = resolveWorkoutPlans(parsed.records, stored, profile);
  const skipCounts = { ...parsed.skipCounts };
  if (records.length < parsed.records.length)
    skipCounts.archivedPlan = parsed.records.length - records.length;

  const findConflict = createConflictFinder(records, stored);
  const additions = records.filter((record) => {
    const reason = findConflict(record);
    if (reason) skipCounts[reason] = (skipCounts[reason] ?? 0) + 1;
    return !reason;
  });
  const { sources, invalidLocations } = parsed;
  const plan = { sources, invalidLocations, skipCounts, additions, planUpdates };
  if (!profile) return { ...plan, weightUpdates: [], settingsUpdates: [] };

  const latestWeight = maxBy(listOfType([...stored, ...additions], 'weightEntry'), ({ date }) =>
    toDayNumber(date),
  );
  // The weight may be stored already, by an import that was interrupted before it updated the profile.
  const isImported = listOfType(records, 'weightEntry').some(
    ({ date, data }) => date === latestWeight?.date && data.kg === latestWeight.data.kg,
  );
  const weightKg = latestWeight && isImported ? latestWeight.data.kg : profile.weightKg;
  return {
    ...plan,
    weightUpdates:
      weightKg === profile.weightKg ? [] : [createProfileChange(profile, { weightKg }, today)],
    settingsUpdates: listSettingsUpdates(records, stored, { ...profile, weightKg }, today),
  };
}

export function hasChanges(plan: ImportPlan): boolean {
  return [plan.additions, plan.planUpdates, plan.weightUpdates, plan.settingsUpdates].some(
    (changes) => changes.length > 0,
  );
}
