import { minBy } from 'es-toolkit';

import {
  type Catalogue,
  type Exercise,
  hasLoad,
  LEVEL_RANKS,
  type Pattern,
} from '../../exercises/catalogue';
import { type Constraints, HOUSEHOLD_EQUIPMENT, isAllowed } from '../../exercises/constraints';
import type { Role, Slot } from './slots';

export interface SelectionContext {
  listCandidates: (pattern: Pattern) => readonly Exercise[];
  level: Exercise['level'];
  /** How often each exercise id has been selected, which spreads the selections. */
  useCounts: Map<string, number>;
  /** Breaks ties differently for each plan. */
  seed: number;
}

const ROLE_FILTERS: Record<Role, (exercise: Exercise) => boolean> = {
  lift: ({ type, impact }) => type === 'strength' && impact === 'low',
  accessory: ({ type, impact }) => type === 'strength' && impact === 'low',
  core: ({ type }) => type === 'strength',
  interval: ({ type, equipment }) =>
    (type === 'hiit' || type === 'cardio') && !equipment.includes('cardio_machine'),
  cardio: (exercise) =>
    exercise.type === 'cardio' && exercise.impact !== 'high' && !hasLoad(exercise),
  pose: ({ type }) => type === 'yoga',
  drill: (exercise) => !hasLoad(exercise),
  pelvicFloor: () => true,
  warmUp: (exercise) => exercise.impact === 'low' && exercise.type !== 'hiit' && !hasLoad(exercise),
  stretch: ({ level }) => level !== 'advanced',
  relaxation: ({ level }) => level === 'beginner',
};

/** The roles whose difficulty rises with the member's level. */
const GRADED_ROLES: Role[] = ['lift', 'core', 'interval', 'pose'];

/** Filters each pattern once, however many slots ask for it. */
export function createCandidateLister(
  catalogue: Catalogue,
  constraints: Constraints,
): SelectionContext['listCandidates'] {
  const candidates: Catalogue['byPattern'] = {};
  return (pattern) =>
    (candidates[pattern] ??= (catalogue.byPattern[pattern] ?? []).filter((exercise) =>
      isAllowed(exercise, constraints),
    ));
}

function getEquipmentPenalty(exercise: Exercise, role: Role): number {
  const ownedEquipment = exercise.equipment.filter((item) => !HOUSEHOLD_EQUIPMENT.includes(item));
  if (role === 'lift' || role === 'accessory') {
    if (hasLoad(exercise)) return 0;
    return ownedEquipment.length > 0 ? 3 : 6;
  }
  if (ownedEquipment.includes('cardio_machine')) return -4;
  return ownedEquipment.length > 0 ? 2 : 0;
}

/** A number from 0 to 1 that depends only on its arguments. */
function getTieBreaker({ id }: Exercise, seed: number): number {
  return Math.abs(
    Math.sin(seed + id.length * 7 + id.charCodeAt(0) * 13 + id.charCodeAt(id.length >> 1)),
  );
}

function getPenalty(exercise: Exercise, slot: Slot, context: SelectionContext): number {
  const { role, muscles, patterns } = slot;
  const levelGap = LEVEL_RANKS[context.level] - LEVEL_RANKS[exercise.level];
  const isHoldAsLift = role === 'lift' && exercise.defaultReps === null;
  const isOffTarget = muscles !== undefined && !muscles.includes(exercise.targetMuscles[0]!);
  const isFloorWarmUp = role === 'warmUp' && exercise.position !== 'standing';
  return (
    4 * exercise.tier +
    5 * patterns.indexOf(exercise.pattern) +
    (role === 'lift' ? 1.5 : 2.5) * (context.useCounts.get(exercise.id) ?? 0) +
    (GRADED_ROLES.includes(role) ? 2 * levelGap : 0) +
    8 * Number(isHoldAsLift) +
    14 * Number(isOffTarget) +
    2 * Number(isFloorWarmUp) +
    getEquipmentPenalty(exercise, role) +
    getTieBreaker(exercise, context.seed)
  );
}

/** The best exercise for `slot` that is not in `excludedIds`, or undefined if none fits. */
export function selectExercise(
  slot: Slot,
  excludedIds: ReadonlySet<string>,
  context: SelectionContext,
): Exercise | undefined {
  const candidates = slot.patterns
    .flatMap(context.listCandidates)
    .filter((exercise) => !excludedIds.has(exercise.id) && ROLE_FILTERS[slot.role](exercise));
  return minBy(candidates, (exercise) => getPenalty(exercise, slot, context));
}
