import { clamp } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { getYear, type LocalDate } from '../dates';
import { formatNumber } from '../numbers';
import type { Profile } from '../records';
import { GLASS_ML } from '../water';

const ACTIVITY_FACTORS: Record<Profile['activity'], number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
};

const DEFICIT_KCAL = 400;
const ADULT_AGE = 18;
const MIN_HEALTHY_BMI = 18.5;
const PROTEIN_GRAMS_PER_KG = 1.6;
const FAT_ENERGY_SHARE = 0.25;
const WATER_ML_PER_KG = 35;
const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 };

export type TargetInputs = Pick<
  Profile,
  'goal' | 'birthYear' | 'heightCm' | 'weightKg' | 'targetWeightKg' | 'activity' | 'lifeStage'
>;

type MacroTargets = Pick<Profile, 'proteinG' | 'carbG' | 'fatG'>;

export type Targets = MacroTargets & Pick<Profile, 'kcalTarget' | 'waterTargetMl'>;

/** The age that she has certainly reached, since her birthday may still lie ahead this year. */
export function getMinimumAge(birthYear: number, today: LocalDate): number {
  return getYear(today) - birthYear - 1;
}

export function getMinHealthyWeightKg(heightCm: number): number {
  return MIN_HEALTHY_BMI * (heightCm / 100) ** 2;
}

/** Why any deficit is unsafe for the member, in her words; null otherwise. */
function getUnsafeDeficitReason(inputs: TargetInputs, today: LocalDate): string | null {
  if (inputs.lifeStage === 'pregnant' || inputs.lifeStage === 'postpartum') {
    return 'Ritu doesn’t cut calories while you’re pregnant or breastfeeding. Your body needs the energy.';
  }
  if (getMinimumAge(inputs.birthYear, today) < ADULT_AGE) {
    return 'Ritu doesn’t cut calories until the year you turn 19, because your body may still be growing.';
  }
  if (inputs.weightKg < getMinHealthyWeightKg(inputs.heightCm)) {
    return 'Your weight is already below the healthy range for your height, so Ritu doesn’t cut calories.';
  }
  return null;
}

/** Why a member whose goal is weight loss gets no deficit, in her words; null otherwise. */
export function getNoDeficitReason(inputs: TargetInputs, today: LocalDate): string | null {
  if (inputs.goal !== 'lose_weight') return null;
  const unsafeReason = getUnsafeDeficitReason(inputs, today);
  if (unsafeReason || inputs.weightKg > inputs.targetWeightKg) return unsafeReason;
  return 'You’re at or below your target weight, so your calories are set to keep you steady.';
}

export function hasKcalDeficit(inputs: TargetInputs, today: LocalDate): boolean {
  return inputs.goal === 'lose_weight' && getNoDeficitReason(inputs, today) === null;
}

/** The weight to show as her goal, or null if reaching it would need an unsafe deficit. */
export function getGoalWeightKg(inputs: TargetInputs, today: LocalDate): number | null {
  const isUnsafe =
    inputs.targetWeightKg < inputs.weightKg && getUnsafeDeficitReason(inputs, today) !== null;
  return isUnsafe ? null : inputs.targetWeightKg;
}

/** Explains `profile.kcalTarget`: why it has no deficit, or that her own is an unsafe deficit. */
export function getKcalTargetNotice(profile: Profile, today: LocalDate): string | null {
  if (!profile.customTargets.includes('kcal')) return getNoDeficitReason(profile, today);
  const unsafeReason = getUnsafeDeficitReason(profile, today);
  const computedKcal = computeKcalTarget(profile, today);
  if (!unsafeReason || profile.kcalTarget >= computedKcal) return null;
  return `${unsafeReason} Your own target of ${formatNumber(profile.kcalTarget)} kcal is under the ${formatNumber(computedKcal)} kcal you need, so reset it unless your doctor advised it.`;
}

/** Mifflin-St Jeor for women, times the activity factor, less the deficit where one applies. */
function computeKcalTarget(inputs: TargetInputs, today: LocalDate): number {
  const age = getYear(today) - inputs.birthYear;
  const basalKcal = 10 * inputs.weightKg + 6.25 * inputs.heightCm - 5 * age - 161;
  const deficitKcal = hasKcalDeficit(inputs, today) ? DEFICIT_KCAL : 0;
  const kcal = basalKcal * ACTIVITY_FACTORS[inputs.activity] - deficitKcal;
  const { min, max } = FIELD_LIMITS.Profile.kcalTarget;
  return clamp(Math.round(kcal), min, max);
}

function computeMacroTargets(weightKg: number, kcalTarget: number): MacroTargets {
  const proteinG = Math.round(PROTEIN_GRAMS_PER_KG * weightKg);
  const fatG = Math.round((FAT_ENERGY_SHARE * kcalTarget) / KCAL_PER_GRAM.fat);
  const remainingKcal = kcalTarget - proteinG * KCAL_PER_GRAM.protein - fatG * KCAL_PER_GRAM.fat;
  return { proteinG, fatG, carbG: Math.max(0, Math.round(remainingKcal / KCAL_PER_GRAM.carb)) };
}

function computeWaterTargetMl(weightKg: number): number {
  const { min, max } = FIELD_LIMITS.Profile.waterTargetMl;
  return clamp(Math.round((WATER_ML_PER_KG * weightKg) / GLASS_ML) * GLASS_ML, min, max);
}

export function computeTargets(inputs: TargetInputs, today: LocalDate): Targets {
  const kcalTarget = computeKcalTarget(inputs, today);
  return {
    kcalTarget,
    ...computeMacroTargets(inputs.weightKg, kcalTarget),
    waterTargetMl: computeWaterTargetMl(inputs.weightKg),
  };
}

/** Recomputes each target that is not listed in `profile.customTargets`. */
export function recomputeTargets(profile: Profile, today: LocalDate): Profile {
  const { customTargets, weightKg } = profile;
  const kcalTarget = customTargets.includes('kcal')
    ? profile.kcalTarget
    : computeKcalTarget(profile, today);
  return {
    ...profile,
    kcalTarget,
    ...(!customTargets.includes('macros') && computeMacroTargets(weightKg, kcalTarget)),
    ...(!customTargets.includes('water') && { waterTargetMl: computeWaterTargetMl(weightKg) }),
  };
}
