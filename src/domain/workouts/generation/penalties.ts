import { type Exercise, hasLoad, LEVEL_RANKS } from '../../exercises/catalogue';
import { HOUSEHOLD_EQUIPMENT } from '../../exercises/constraints';
import type { Role, Slot } from './slots';

/** The other penalties are sized against this one. */
const TIER_PENALTY = 4;
const FALLBACK_PATTERN_PENALTY = 5;
const OTHER_MUSCLE_PENALTY = 14;

/** A standing pose below this is a transition, not work. */
const MIN_STANDING_POSE_MET = 2.5;

/** For each earlier use. Lifts should recur, and the rest of the main work should vary. */
export const REUSE_PENALTIES: Record<Role, number> = {
  lift: 1.5,
  accessory: 2.5,
  core: 2.5,
  interval: 2.5,
  cardio: 1.5,
  pose: 2.5,
  drill: 2.5,
  pelvicFloor: 2.5,
  warmUp: 1.5,
  stretch: 1.5,
  relaxation: 1.5,
};

/** By level rank. */
const TARGET_METS: Partial<Record<Role, number[]>> = {
  interval: [6, 8, 10],
  cardio: [4, 6, 7],
  warmUp: [3, 4, 4],
};

/** Strength work prefers a load that she can increase, and all else prefers no set-up. */
function getEquipmentPenalty(exercise: Exercise, role: Role): number {
  const { equipment } = exercise;
  const needsEquipment = equipment.some((item) => !HOUSEHOLD_EQUIPMENT.includes(item));
  if (role === 'lift' || role === 'accessory') {
    if (hasLoad(exercise)) return 0;
    return (needsEquipment ? 1 : 2) * (role === 'lift' ? 3.5 : 1.5);
  }
  if (equipment.includes('cardio_machine')) return -6;
  return needsEquipment ? 2 : 0;
}

/** An exercise below her level costs most where no load or pace can make up for it. */
function getDifficultyPenalty(exercise: Exercise, role: Role, level: Exercise['level']): number {
  const rank = LEVEL_RANKS[level];
  const targetMet = TARGET_METS[role]?.[rank];
  if (targetMet !== undefined) return Math.abs(exercise.met - targetMet);
  const levelGap = rank - LEVEL_RANKS[exercise.level];
  const isBasicBodyweightLift =
    role === 'lift' && exercise.level === 'beginner' && !hasLoad(exercise);
  if (isBasicBodyweightLift) return levelGap * 4.5;
  if (role === 'lift') return levelGap * 2;
  return role === 'core' || role === 'pose' ? levelGap * 3 : 0;
}

function getFormPenalty(exercise: Exercise, { role, prefersFloor }: Slot): number {
  const isStanding = exercise.position === 'standing';
  if (prefersFloor) return isStanding ? 5 : 0;
  if (role === 'warmUp') return isStanding ? 0 : 2;
  if (exercise.pattern === 'standing_pose') return exercise.met < MIN_STANDING_POSE_MET ? 6 : 0;
  if (role !== 'lift') return 0;
  // A hold has no reps to progress, and a pull from a plank or from lying limits the load.
  if (exercise.defaultReps === null) return 8;
  const isFloorPull =
    exercise.pattern.endsWith('_pull') && ['prone', 'supine'].includes(exercise.position);
  return isFloorPull && hasLoad(exercise) ? 4 : 0;
}

/** A number from 0 to 1 that depends only on its arguments. */
function getTieBreaker({ id }: Exercise, seed: number): number {
  return Math.abs(
    Math.sin(seed + id.length * 7 + id.charCodeAt(0) * 13 + id.charCodeAt(id.length >> 1)),
  );
}

/** The candidate with the lowest penalty fills the slot. `seed` breaks ties. */
export function getPenalty(
  exercise: Exercise,
  slot: Slot,
  level: Exercise['level'],
  seed: number,
): number {
  const { role, muscles, patterns } = slot;
  const hasOtherMuscle = muscles !== undefined && !muscles.includes(exercise.targetMuscles[0]!);
  return (
    TIER_PENALTY * exercise.tier +
    FALLBACK_PATTERN_PENALTY * patterns.indexOf(exercise.pattern) +
    (hasOtherMuscle ? OTHER_MUSCLE_PENALTY : 0) +
    getEquipmentPenalty(exercise, role) +
    getDifficultyPenalty(exercise, role, level) +
    getFormPenalty(exercise, slot) +
    getTieBreaker(exercise, seed)
  );
}
