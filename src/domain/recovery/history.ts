import { createDayEdit } from '../cycle/edits';
import type { CycleDays } from '../cycle/types';
import { type DateRange, listDates, type LocalDate } from '../dates';
import type { RecordChange, RecordData, StoredRecord } from '../records';
import { assessRecovery, type Recovery } from './assessment';
import { getTrainingLoad, type SessionEntry, type TrainingLoad } from './trainingLoad';

export type CheckInAnswers = RecordData<'recoveryCheckIn'> & { energy: number };

export interface RecoveryDay {
  date: LocalDate;
  checkIn: RecordData<'recoveryCheckIn'> | null;
  energy: number | null;
  load: TrainingLoad;
  recovery: Recovery | null;
}

interface RecoveryRecords {
  checkIns: readonly StoredRecord<'recoveryCheckIn'>[];
  cycleDays: CycleDays;
  sessions: readonly SessionEntry[];
}

export function listRecoveryDays(range: DateRange, records: RecoveryRecords): RecoveryDay[] {
  const { checkIns, cycleDays, sessions } = records;
  return listDates(range).map((date) => {
    const checkIn = checkIns.find((record) => record.date === date)?.data ?? null;
    const energy = cycleDays.get(date)?.energy ?? null;
    const load = getTrainingLoad(sessions, date);
    return {
      date,
      checkIn,
      energy,
      load,
      recovery: assessRecovery({ date, checkIn, energy, sessions }),
    };
  });
}

/** Energy is stored on the cycle day, so the check-in and the day sheet show one value. */
export function createCheckInChanges(
  cycleDays: CycleDays,
  date: LocalDate,
  { energy, ...data }: CheckInAnswers,
): RecordChange[] {
  const checkIn: RecordChange = { type: 'recoveryCheckIn', id: date, date, data };
  // A rewrite of the cycle day would replace an edit that another phone has not synced yet.
  if (cycleDays.get(date)?.energy === energy) return [checkIn];
  return [checkIn, createDayEdit(cycleDays, date, { energy })];
}
