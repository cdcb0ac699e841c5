import { difference, union } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import type { LocalDate } from '../dates';
import { validateNumber, type Validation } from '../numbers';
import { type Profile, PROFILE_ID, type RecordChange } from '../records';
import { toDisplayValue, type Unit, validateQuantity } from '../units';
import { recomputeTargets } from './targets';

type CustomTarget = Profile['customTargets'][number];

/** The one way to edit the profile: it applies `changes` and recomputes the targets. */
export function createProfileChange(
  profile: Profile,
  changes: Partial<Profile>,
  today: LocalDate,
): RecordChange<'profile'> {
  const data = recomputeTargets({ ...profile, ...changes }, today);
  return { type: 'profile', id: PROFILE_ID, date: null, data };
}

export function validateKcalTarget(profile: Profile, text: string): Validation<Partial<Profile>> {
  const limits = FIELD_LIMITS.Profile.kcalTarget;
  const result = validateNumber(text, limits, { unit: 'kcal', isInteger: true });
  if (result.error !== undefined) return result;
  return { value: { kcalTarget: result.value, ...markTargetCustom(profile, 'kcal') } };
}

export function validateWaterTarget(
  profile: Profile,
  text: string,
  unit: Unit,
): Validation<Partial<Profile>> {
  const result = validateQuantity(text, FIELD_LIMITS.Profile.waterTargetMl, unit);
  if (result.error !== undefined) return result;
  // Converting the rounded display value back would move a target that she did not change.
  const isUnchanged =
    toDisplayValue(result.value, unit) === toDisplayValue(profile.waterTargetMl, unit);
  const waterTargetMl = isUnchanged ? profile.waterTargetMl : result.value;
  return { value: { waterTargetMl, ...markTargetCustom(profile, 'water') } };
}

export function validateMacroTarget(
  profile: Profile,
  field: 'proteinG' | 'carbG' | 'fatG',
  text: string,
): Validation<Partial<Profile>> {
  const result = validateNumber(text, FIELD_LIMITS.Profile[field], { unit: 'g', isInteger: true });
  if (result.error !== undefined) return result;
  return { value: { [field]: result.value, ...markTargetCustom(profile, 'macros') } };
}

function markTargetCustom(profile: Profile, target: CustomTarget): Partial<Profile> {
  return { customTargets: union(profile.customTargets, [target]) };
}

export function resetCustomTarget(profile: Profile, target: CustomTarget): Partial<Profile> {
  return { customTargets: difference(profile.customTargets, [target]) };
}
