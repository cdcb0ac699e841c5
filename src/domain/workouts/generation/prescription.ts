import { type Exercise, hasLoad, LEVEL_RANKS } from '../../exercises/catalogue';
import { createItem, type PlanItem } from '../items';
import type { Role } from './slots';

export type Style = 'heavy' | 'moderate' | 'circuit' | 'gentle';

type Level = Exercise['level'];

interface LiftScheme {
  /** By level rank. */
  sets: [number, number, number];
  reps: [number, number, number];
  restSec: number;
}

const LIFT_SCHEMES: Record<Style, LiftScheme> = {
  heavy: { sets: [3, 3, 4], reps: [8, 6, 6], restSec: 120 },
  moderate: { sets: [2, 3, 4], reps: [10, 10, 10], restSec: 75 },
  circuit: { sets: [2, 3, 3], reps: [12, 12, 15], restSec: 45 },
  gentle: { sets: [2, 2, 2], reps: [10, 10, 12], restSec: 60 },
};

const MAX_BODYWEIGHT_REST_SECONDS = 60;
const MAX_HOLD_SECONDS = 60;
const MIN_UNILATERAL_REPS = 8;
const MAX_UNILATERAL_REPS = 10;

function prescribeLift(exercise: Exercise, rank: number, style: Style): Partial<PlanItem> {
  const scheme = LIFT_SCHEMES[style];
  const sets = scheme.sets[rank]!;
  // Without an adjustable load, the catalogue's reps suit the exercise better than the scheme's.
  if (!hasLoad(exercise) || exercise.defaultReps === null) {
    return { sets, restSec: Math.min(scheme.restSec, MAX_BODYWEIGHT_REST_SECONDS) };
  }
  const reps = scheme.reps[rank]!;
  const isHeavyLift = exercise.equipment.includes('barbell');
  if (isHeavyLift)
    return {
      sets,
      reps: Math.min(reps, exercise.defaultReps + 2),
      restSec: Math.max(scheme.restSec, 90),
    };
  const maxReps = exercise.isUnilateral ? MAX_UNILATERAL_REPS : reps;
  return {
    sets,
    reps: Math.max(MIN_UNILATERAL_REPS, Math.min(reps, maxReps)),
    restSec: Math.min(scheme.restSec, 90),
  };
}

function prescribeTime(sets: number, seconds: number, restSec: number): Partial<PlanItem> {
  return { sets, reps: null, seconds, restSec };
}

function prescribeRole(
  exercise: Exercise,
  role: Role,
  rank: number,
  style: Style,
): Partial<PlanItem> {
  const { defaultSeconds, isUnilateral, equipment, pattern } = exercise;
  const accessorySets = rank === 0 || style === 'gentle' ? 2 : 3;
  switch (role) {
    case 'lift':
      return prescribeLift(exercise, rank, style);
    case 'accessory':
      return { sets: accessorySets, restSec: 45 };
    case 'core':
      return { sets: accessorySets, restSec: 30 };
    case 'interval':
      return prescribeTime(
        [3, 3, 4][rank]!,
        isUnilateral ? 20 : [25, 35, 40][rank]!,
        [35, 25, 20][rank]!,
      );
    case 'cardio':
      return equipment.includes('cardio_machine')
        ? prescribeTime(2, [150, 180, 240][rank]!, 30)
        : prescribeTime(3, isUnilateral ? 30 : [45, 60, 75][rank]!, 20);
    case 'pose':
      if (pattern === 'restorative') return prescribeTime(1, isUnilateral ? 60 : 120, 10);
      return prescribeTime(
        2,
        pattern === 'flow'
          ? Math.max(defaultSeconds ?? 0, 60)
          : Math.min(defaultSeconds ?? 30, [30, 40, MAX_HOLD_SECONDS][rank]!),
        10,
      );
    case 'drill':
      return prescribeTime(2, isUnilateral ? 30 : 45, 10);
    case 'pelvicFloor':
      return { sets: 2, restSec: 30 };
    case 'warmUp':
      if (equipment.includes('cardio_machine')) return prescribeTime(1, 240, 0);
      return prescribeTime(1, isUnilateral ? 25 : pattern === 'dynamic_mobility' ? 40 : 90, 0);
    case 'stretch':
      return prescribeTime(1, isUnilateral ? 30 : 40, 0);
    case 'relaxation':
      return prescribeTime(1, pattern === 'restorative' && !isUnilateral ? 180 : 60, 0);
  }
}

export function prescribeItem(
  exercise: Exercise,
  role: Role,
  level: Level,
  style: Style,
): PlanItem {
  return { ...createItem(exercise), ...prescribeRole(exercise, role, LEVEL_RANKS[level], style) };
}
