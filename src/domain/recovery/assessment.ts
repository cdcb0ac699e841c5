import { sumBy } from 'es-toolkit';

import type { LocalDate } from '../dates';
import type { RecordData } from '../records';
import { getTrainingLoad, type SessionEntry, type TrainingLoad } from './trainingLoad';

export type RecoveryLevel = 'good' | 'moderate' | 'low';

export interface RecoveryReason {
  factor: 'sleep' | 'soreness' | 'energy' | 'load';
  /** 0 is no strain and 3 the most. */
  strain: number;
  text: string;
}

export interface Recovery {
  level: RecoveryLevel;
  /** Highest strain first. */
  reasons: RecoveryReason[];
}

interface RecoveryInput {
  date: LocalDate;
  checkIn: RecordData<'recoveryCheckIn'> | null;
  energy: number | null;
  sessions: readonly SessionEntry[];
}

export const RECOVERY_LABELS: Record<RecoveryLevel, string> = {
  good: 'Well recovered',
  moderate: 'Partly recovered',
  low: 'Time to rest',
};

export const RECOVERY_ADVICE: Record<RecoveryLevel, string> = {
  good: 'A good day to train as planned.',
  moderate: 'Train if you like, a little lighter than usual.',
  low: 'A walk, a stretch or a day off will do you the most good.',
};

const MODERATE_LEVEL_STRAIN = 2;
const LOW_LEVEL_STRAIN = 4;

function assessSleep(hours: number): RecoveryReason {
  const strain = [7, 6, 5].filter((threshold) => hours < threshold).length;
  return {
    factor: 'sleep',
    strain,
    text: `${strain > 0 ? 'Short sleep' : 'Enough sleep'}, ${hours} h`,
  };
}

function assessSoreness(soreness: number): RecoveryReason {
  const factor = 'soreness';
  if (soreness >= 5) return { factor, strain: 3, text: 'Very sore' };
  if (soreness === 4) return { factor, strain: 2, text: 'Quite sore' };
  if (soreness === 3) return { factor, strain: 1, text: 'Somewhat sore' };
  return { factor, strain: 0, text: soreness === 2 ? 'Barely sore' : 'Not sore' };
}

function assessEnergy(energy: number): RecoveryReason {
  const factor = 'energy';
  if (energy <= 1) return { factor, strain: 3, text: 'Feeling drained' };
  if (energy === 2) return { factor, strain: 2, text: 'Low energy' };
  return { factor, strain: 0, text: energy === 3 ? 'Steady energy' : 'Good energy' };
}

function assessLoad({ recent, usual }: TrainingLoad): RecoveryReason | null {
  if (!usual) return null;
  const ratio = recent / usual;
  const strain = [1.3, 1.5].filter((threshold) => ratio >= threshold).length;
  const factor = 'load';
  if (strain > 0) {
    return { factor, strain, text: `Training ${Math.round((ratio - 1) * 100)}% above your usual` };
  }
  return {
    factor,
    strain,
    text: ratio < 0.8 ? 'A lighter training week' : 'A usual training week',
  };
}

function getLevel(strain: number): RecoveryLevel {
  if (strain >= LOW_LEVEL_STRAIN) return 'low';
  return strain >= MODERATE_LEVEL_STRAIN ? 'moderate' : 'good';
}

/** Null without data. An ordinary training load alone is no evidence of being recovered. */
export function assessRecovery({
  date,
  checkIn,
  energy,
  sessions,
}: RecoveryInput): Recovery | null {
  const reasons = [
    checkIn && assessSleep(checkIn.sleepHours),
    checkIn && assessSoreness(checkIn.soreness),
    energy === null ? null : assessEnergy(energy),
    assessLoad(getTrainingLoad(sessions, date)),
  ].filter((reason) => reason !== null);

  const level = getLevel(sumBy(reasons, ({ strain }) => strain));
  if (!checkIn && energy === null && level === 'good') return null;
  return { level, reasons: reasons.sort((first, second) => second.strain - first.strain) };
}
