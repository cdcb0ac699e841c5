import { FIELD_LIMITS } from '@/constants/generated/limits';

import { type Limits, validateNumber, type Validation } from '../numbers';
import { toDisplayValue, type Unit, validateQuantity } from '../units';
import type { LoggedExercise, LoggedSet } from './sessions';

/** A logged set as typed. `amount` is reps or seconds. */
export interface SetDraft {
  isTimed: boolean;
  amount: string;
  load: string;
}

export interface ExerciseDraft extends Omit<LoggedExercise, 'sets'> {
  sets: SetDraft[];
}

const { reps: REP_LIMITS, seconds: SECOND_LIMITS, kg: KG_LIMITS } = FIELD_LIMITS.LoggedSet;

export function getLoadLimits(unit: Unit): Limits {
  return { min: 0, max: Math.floor(KG_LIMITS.max / unit.metricPerUnit) };
}

export function validateReps(text: string): Validation<number> {
  return validateNumber(text, REP_LIMITS, { unit: 'reps', isInteger: true });
}

/** An empty text and zero both mean no load. */
export function validateLoad(text: string, unit: Unit): Validation<number | null> {
  if (text.trim() === '') return { value: null };
  const result = validateQuantity(text, KG_LIMITS, unit);
  return result.value === 0 ? { value: null } : result;
}

export function createSetDraft({ reps, seconds, kg }: LoggedSet, unit: Unit): SetDraft {
  return {
    isTimed: seconds !== null,
    amount: String(seconds ?? reps),
    load: kg ? String(toDisplayValue(kg, unit)) : '',
  };
}

export function validateSet(
  { isTimed, amount, load }: SetDraft,
  unit: Unit,
): Validation<LoggedSet> {
  const count = isTimed
    ? validateNumber(amount, SECOND_LIMITS, { unit: 'seconds', isInteger: true })
    : validateReps(amount);
  const kg = validateLoad(load, unit);
  if (count.error !== undefined) return count;
  if (kg.error !== undefined) return kg;
  return {
    value: {
      reps: isTimed ? null : count.value,
      seconds: isTimed ? count.value : null,
      kg: kg.value,
    },
  };
}

/** The exercises that `drafts` describe, or undefined if any set is invalid. */
export function parseExerciseDrafts(
  drafts: readonly ExerciseDraft[],
  unit: Unit,
): LoggedExercise[] | undefined {
  const exercises = drafts.map((draft) => ({
    ...draft,
    sets: draft.sets.flatMap((set) => validateSet(set, unit).value ?? []),
  }));
  return exercises.every(({ sets }, index) => sets.length === drafts[index]!.sets.length)
    ? exercises
    : undefined;
}
