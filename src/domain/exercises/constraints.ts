import { difference } from 'es-toolkit';

import { countDaysBetween, type LocalDate } from '../dates';
import { type Equipment, EQUIPMENT_LABELS } from '../equipment';
import type { Profile, RecordData } from '../records';
import { type Exercise, LEVEL_RANKS, type Pattern } from './catalogue';

export type GentleStage = 'pregnant' | 'postpartum';

/** What an exercise must satisfy to be prescribed. */
export interface Constraints {
  level: Exercise['level'];
  equipment: readonly Equipment[];
  gentleStage: GentleStage | null;
  /** Excludes every exercise that has a `phaseCaution` or more than low impact. */
  isLowImpact?: boolean;
}

export const HOUSEHOLD_EQUIPMENT: Equipment[] = ['chair', 'wall'];

const ACTIVITY_EQUIPMENT: Equipment[] = ['pool', 'bicycle', 'hula_hoop', 'stairs'];
const GYM_EQUIPMENT = difference(Object.keys(EQUIPMENT_LABELS) as Equipment[], ACTIVITY_EQUIPMENT);

const EARLY_POSTPARTUM_DAYS = 182;
const MAX_GENTLE_MET = 5;
const STRENUOUS_PATTERNS: Pattern[] = ['core_flexion', 'inversion', 'jump'];

/** The stage that restricts training on `date`. Postpartum does so for its first 26 weeks. */
export function getGentleStage(profile: Profile, date: LocalDate): GentleStage | null {
  if (profile.lifeStage === 'pregnant') return 'pregnant';
  if (profile.lifeStage !== 'postpartum') return null;
  const startDate = profile.lifeStageSince ?? profile.disclaimerAcceptedAt.slice(0, 10);
  return countDaysBetween(startDate, date) < EARLY_POSTPARTUM_DAYS ? 'postpartum' : null;
}

export function createConstraints(
  profile: Profile,
  place: RecordData<'planDay'>['place'],
  date: LocalDate,
): Constraints {
  return {
    level: profile.fitnessLevel,
    equipment: place === 'gym' ? GYM_EQUIPMENT : [...HOUSEHOLD_EQUIPMENT, ...profile.equipment],
    gentleStage: getGentleStage(profile, date),
  };
}

export function isSafeForStage(exercise: Exercise, stage: GentleStage | null): boolean {
  if (stage === null) return true;
  const { pregnancy, position } = exercise;
  const isLowIntensity =
    exercise.impact === 'low' &&
    exercise.met <= MAX_GENTLE_MET &&
    exercise.type !== 'hiit' &&
    exercise.level !== 'advanced' &&
    !STRENUOUS_PATTERNS.includes(exercise.pattern);
  if (!isLowIntensity) return false;
  // Lying on the back is a caution of pregnancy only.
  if (position === 'supine') return stage === 'postpartum' && pregnancy !== 'avoid';
  return pregnancy === 'suitable' && (stage === 'postpartum' || position !== 'prone');
}

export function isAllowed(exercise: Exercise, constraints: Constraints): boolean {
  const { level, equipment, gentleStage, isLowImpact } = constraints;
  return (
    LEVEL_RANKS[exercise.level] <= LEVEL_RANKS[level] &&
    exercise.equipment.every((item) => equipment.includes(item)) &&
    (!isLowImpact || (exercise.impact === 'low' && exercise.phaseCaution === null)) &&
    isSafeForStage(exercise, gentleStage)
  );
}
