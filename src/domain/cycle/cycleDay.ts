import { FIELD_LIMITS } from '@/constants/generated/limits';
import { formatNumber } from '@/domain/numbers';

import { MAX_SYMPTOM_LENGTH } from './symptoms';
import type { CycleDay } from './types';

export interface DayErrors {
  symptoms?: string;
  note?: string;
}

export const EMPTY_CYCLE_DAY: CycleDay = {
  flow: null,
  symptoms: [],
  mood: null,
  energy: null,
  note: '',
};

/** Counts mood but not energy, which the daily check-in writes too. */
export function hasSymptomsOrNotes({ symptoms, mood, note }: CycleDay): boolean {
  return symptoms.length > 0 || mood !== null || note !== '';
}

/** Whether `day` holds anything besides flow that the member logged. */
export function hasObservations(day: CycleDay): boolean {
  return hasSymptomsOrNotes(day) || day.energy !== null;
}

export function findDayErrors({ symptoms, note }: CycleDay): DayErrors {
  const limits = FIELD_LIMITS.CycleDay;
  const errors: DayErrors = {};
  if (symptoms.length > limits.symptoms.max) {
    errors.symptoms = `Choose up to ${limits.symptoms.max} symptoms.`;
  }
  if (symptoms.some(({ length }) => length > MAX_SYMPTOM_LENGTH)) {
    errors.symptoms = `Keep a symptom to ${MAX_SYMPTOM_LENGTH} characters.`;
  }
  if (note.length > limits.note.max) {
    errors.note = `Keep your note to ${formatNumber(limits.note.max)} characters.`;
  }
  return errors;
}
