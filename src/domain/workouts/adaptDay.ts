import type { LocalDate } from '../dates';
import { listAlternatives } from '../exercises/alternatives';
import type { Catalogue, Exercise } from '../exercises/catalogue';
import {
  type Constraints,
  createConstraints,
  isAllowed,
  isSafeForStage,
} from '../exercises/constraints';
import type { Profile } from '../records';
import {
  addSets,
  listItems,
  mapSections,
  type PlanItem,
  replaceExercise,
  type Sections,
} from './items';
import type { Plan, PlanDay } from './plan';
import type { Session } from './sessions';
import { getSetOffset } from './setAdaptation';

export interface AdaptationContext {
  plan: Plan;
  profile: Profile;
  catalogue: Catalogue;
  sessions: readonly Session[];
  isPremium: boolean;
  isMenstrual: (date: LocalDate) => boolean;
}

/** A plan day as the member sees and performs it. */
export interface AdaptedDay extends Sections {
  day: PlanDay;
  /** The sets that the set rule adds; negative if it removes them. */
  setOffset: number;
  /** The offset that Premium would apply for a free member. */
  lockedSetOffset: number;
  /** Maps the id of each substitute to the id of the stored exercise. */
  originalIds: Map<string, string>;
  hasPeriodSwaps: boolean;
  /** What an exercise must satisfy to be swapped into this day. */
  constraints: Constraints;
}

/** Derives the day from its record. A done day is returned as it was stored. */
export function adaptDay(day: PlanDay, context: AdaptationContext): AdaptedDay {
  const { profile, catalogue, isPremium } = context;
  const { place, status, isLight, isEdited, warmUp, items, coolDown } = day.data;
  const isPeriodSwapped = profile.swapsExercisesDuringPeriod && context.isMenstrual(day.date);
  const constraints = {
    ...createConstraints(profile, place, day.date),
    isLowImpact: isPeriodSwapped || isLight,
  };
  const originalIds = new Map<string, string>();
  const storedDay = {
    day,
    warmUp,
    items,
    coolDown,
    constraints,
    originalIds,
    setOffset: 0,
    lockedSetOffset: 0,
    hasPeriodSwaps: false,
  };
  if (status === 'done') return storedDay;

  const usedIds = new Set(listItems(day.data).map((item) => item.exerciseId));
  const hasCaution = (exercise?: Exercise): boolean =>
    isPeriodSwapped && exercise?.phaseCaution != null;
  const needsSubstitute = (exercise: Exercise): boolean =>
    hasCaution(exercise) ||
    (isLight && exercise.impact === 'high') ||
    !isSafeForStage(exercise, constraints.gentleStage);

  function substituteItem(item: PlanItem): PlanItem[] {
    const exercise = catalogue.byId.get(item.exerciseId);
    if (!exercise) return [];
    if (!needsSubstitute(exercise)) return [item];
    const [substitute] = listAlternatives(
      catalogue,
      exercise,
      (candidate) => !usedIds.has(candidate.id) && isAllowed(candidate, constraints),
    );
    if (!substitute) return [];
    usedIds.add(substitute.id);
    originalIds.set(substitute.id, exercise.id);
    return [replaceExercise(item, substitute)];
  }

  const sections = mapSections(day.data, (sectionItems) => sectionItems.flatMap(substituteItem));
  const ruleOffset = isEdited
    ? 0
    : getSetOffset(context.sessions, context.plan.data.startDate, day.date);
  const allowedOffset = constraints.gentleStage ? Math.min(ruleOffset, 0) : ruleOffset;
  const setOffset = isPremium ? allowedOffset : 0;
  return {
    ...storedDay,
    ...sections,
    items: addSets(addSets(sections.items, setOffset), isLight ? -1 : 0),
    setOffset,
    lockedSetOffset: allowedOffset - setOffset,
    hasPeriodSwaps: listItems(day.data).some((item) =>
      hasCaution(catalogue.byId.get(item.exerciseId)),
    ),
  };
}
