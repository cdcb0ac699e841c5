import { clamp } from 'es-toolkit';

import { type Exercise, hasLoad, isContinuous, LEVEL_RANKS } from '../../exercises/catalogue';
import { createItem, type PlanItem } from '../items';
import type { Role } from './slots';

export type Style = 'heavy' | 'moderate' | 'circuit' | 'gentle';

type Level = Exercise['level'];
type ByLevel = Record<Level, number>;
type Prescription = Partial<PlanItem>;

function createLevelTable(beginner: number, intermediate: number, advanced: number): ByLevel {
  return { beginner, intermediate, advanced };
}

const LIFT_SCHEMES: Record<Style, { sets: ByLevel; reps: ByLevel; restSec: number }> = {
  heavy: { sets: createLevelTable(3, 3, 4), reps: createLevelTable(8, 6, 6), restSec: 120 },
  moderate: { sets: createLevelTable(2, 3, 4), reps: createLevelTable(10, 10, 10), restSec: 75 },
  circuit: { sets: createLevelTable(2, 3, 3), reps: createLevelTable(12, 12, 15), restSec: 45 },
  gentle: { sets: createLevelTable(2, 2, 2), reps: createLevelTable(10, 10, 10), restSec: 60 },
};

const ACCESSORY_SETS = createLevelTable(2, 3, 3);
const INTERVAL_SETS = createLevelTable(3, 3, 4);
const INTERVAL_SECONDS = createLevelTable(25, 35, 40);
const INTERVAL_REST_SECONDS = createLevelTable(35, 25, 20);
const CONTINUOUS_CARDIO_SECONDS = createLevelTable(300, 420, 540);
const CARDIO_SECONDS = createLevelTable(45, 60, 75);
const POSE_SECONDS = createLevelTable(30, 40, 45);

/** A default above this counts both sides of an alternating move, or belongs to a swing. */
const MAX_SCHEME_REPS = 15;
const MIN_REPS_WITHOUT_BARBELL = 8;
const MAX_UNILATERAL_REPS = 10;
const AMOUNT_GAIN_PER_LEVEL = 0.25;

/** Without a load, an exercise below her level gets more reps or a longer hold. */
function scaleAmount(exercise: Exercise, level: Level): Prescription {
  const { defaultReps, defaultSeconds } = exercise;
  const levelGap = LEVEL_RANKS[level] - LEVEL_RANKS[exercise.level];
  if (levelGap === 0 || hasLoad(exercise)) return {};
  const scaleToStep = (amount: number, step: number): number =>
    step * Math.round((amount * (1 + AMOUNT_GAIN_PER_LEVEL * levelGap)) / step);
  return defaultSeconds === null
    ? { reps: defaultReps && scaleToStep(defaultReps, 2) }
    : { seconds: scaleToStep(defaultSeconds, 5) };
}

function prescribeLift(exercise: Exercise, level: Level, style: Style): Prescription {
  const { defaultReps, equipment, isUnilateral } = exercise;
  const { restSec } = LIFT_SCHEMES[style];
  const sets = LIFT_SCHEMES[style].sets[level];
  const reps = LIFT_SCHEMES[style].reps[level];
  if (!hasLoad(exercise) || defaultReps === null || defaultReps > MAX_SCHEME_REPS) {
    return { sets, restSec: Math.min(restSec, 60), ...scaleAmount(exercise, level) };
  }
  if (equipment.includes('barbell'))
    return { sets, reps: Math.min(reps, defaultReps + 2), restSec: Math.max(restSec, 90) };
  const maxReps = isUnilateral ? MAX_UNILATERAL_REPS : MAX_SCHEME_REPS;
  return {
    sets,
    reps: clamp(reps, MIN_REPS_WITHOUT_BARBELL, maxReps),
    restSec: Math.min(restSec, 90),
  };
}

function prescribeTime(sets: number, seconds: number, restSec = 0): Prescription {
  return { sets, reps: null, seconds, restSec };
}

function prescribePose(exercise: Exercise, level: Level): Prescription {
  const { pattern, isUnilateral, defaultSeconds } = exercise;
  if (pattern === 'restorative') return prescribeTime(1, isUnilateral ? 60 : 120, 10);
  if (pattern === 'flow') return prescribeTime(2, Math.max(defaultSeconds ?? 0, 60), 10);
  // A pose at her own level keeps the catalogue's hold, which is short for a demanding pose.
  const seconds = exercise.level === level && level !== 'beginner' ? defaultSeconds : null;
  return prescribeTime(2, Math.min(seconds ?? Infinity, POSE_SECONDS[level]), 10);
}

function prescribeWarmUp({ equipment, isUnilateral, pattern }: Exercise): Prescription {
  if (equipment.includes('cardio_machine')) return prescribeTime(1, 240);
  if (isUnilateral) return prescribeTime(1, 25);
  return prescribeTime(1, pattern === 'dynamic_mobility' ? 40 : 120);
}

function prescribeRole(exercise: Exercise, role: Role, level: Level, style: Style): Prescription {
  const { isUnilateral, pattern } = exercise;
  switch (role) {
    case 'lift':
      return prescribeLift(exercise, level, style);
    case 'accessory':
      return { sets: ACCESSORY_SETS[level], restSec: 45 };
    case 'core':
      return { sets: ACCESSORY_SETS[level], restSec: 30, ...scaleAmount(exercise, level) };
    case 'interval':
      return prescribeTime(
        INTERVAL_SETS[level],
        isUnilateral ? 20 : INTERVAL_SECONDS[level],
        INTERVAL_REST_SECONDS[level],
      );
    case 'cardio':
      if (isContinuous(exercise)) return prescribeTime(2, CONTINUOUS_CARDIO_SECONDS[level], 30);
      return prescribeTime(3, isUnilateral ? 30 : CARDIO_SECONDS[level], 20);
    case 'pose':
      return prescribePose(exercise, level);
    case 'drill':
      return prescribeTime(2, isUnilateral ? 30 : 45, 10);
    case 'pelvicFloor':
      return { sets: 2, restSec: 30 };
    case 'warmUp':
      return prescribeWarmUp(exercise);
    case 'stretch':
      return prescribeTime(1, isUnilateral ? 30 : 40);
    case 'relaxation':
      return prescribeTime(1, pattern === 'restorative' && !isUnilateral ? 180 : 60);
  }
}

export function prescribeItem(
  exercise: Exercise,
  role: Role,
  level: Level,
  style: Style,
): PlanItem {
  return { ...createItem(exercise), ...prescribeRole(exercise, role, level, style) };
}
