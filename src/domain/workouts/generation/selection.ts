import { memoize, minBy } from 'es-toolkit';

import {
  type Catalogue,
  type Exercise,
  hasLoad,
  isContinuous,
  type Pattern,
} from '../../exercises/catalogue';
import { type Constraints, isAllowed } from '../../exercises/constraints';
import { getPenalty, REUSE_PENALTIES } from './penalties';
import type { Role, Slot } from './slots';

/** Returns the best exercise that is not excluded. `useCounts` holds earlier selections by id. */
export type Selector = (
  slot: Slot,
  excludedIds: ReadonlySet<string>,
  useCounts: ReadonlyMap<string, number>,
) => Exercise | undefined;

const SHORTLIST_LENGTH = 16;

function isStrengthWork({ type, impact }: Exercise): boolean {
  return type === 'strength' && impact === 'low';
}

/** An outdoor walk cannot open a session indoors, but a machine can. */
function isWarmUp(exercise: Exercise): boolean {
  const isAtHand = exercise.equipment.includes('cardio_machine') || !isContinuous(exercise);
  return isAtHand && exercise.impact === 'low' && exercise.type !== 'hiit' && !hasLoad(exercise);
}

const ROLE_FILTERS: Record<Role, (exercise: Exercise) => boolean> = {
  lift: isStrengthWork,
  accessory: isStrengthWork,
  core: ({ type }) => type === 'strength',
  interval: (exercise) => ['hiit', 'cardio'].includes(exercise.type) && !isContinuous(exercise),
  cardio: (exercise) => exercise.type === 'cardio' && !hasLoad(exercise),
  pose: ({ type }) => type === 'yoga',
  drill: (exercise) => !hasLoad(exercise),
  pelvicFloor: () => true,
  warmUp: isWarmUp,
  stretch: ({ level }) => level !== 'advanced',
  relaxation: ({ level }) => level === 'beginner',
};

/** Each pattern is filtered once and each slot scored once, however often they are asked for. */
export function createSelector(
  catalogue: Catalogue,
  constraints: Constraints,
  seed: number,
): Selector {
  const listAllowedExercises = memoize((pattern: Pattern) =>
    (catalogue.byPattern[pattern] ?? []).filter((exercise) => isAllowed(exercise, constraints)),
  );
  const scoreCandidates = memoize((slot: Slot) =>
    slot.patterns
      .flatMap((pattern) => listAllowedExercises(pattern))
      .filter(ROLE_FILTERS[slot.role])
      .map((exercise) => ({
        exercise,
        penalty: getPenalty(exercise, slot, constraints.level, seed),
      }))
      .sort((first, second) => first.penalty - second.penalty)
      .slice(0, SHORTLIST_LENGTH),
  );

  return (slot, excludedIds, useCounts) => {
    const candidates = scoreCandidates(slot).filter(
      ({ exercise }) => !excludedIds.has(exercise.id),
    );
    const reusePenalty = REUSE_PENALTIES[slot.role];
    return minBy(
      candidates,
      ({ exercise, penalty }) => penalty + reusePenalty * (useCounts.get(exercise.id) ?? 0),
    )?.exercise;
  };
}
