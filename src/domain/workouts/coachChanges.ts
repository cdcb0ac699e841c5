import type { LocalDate } from '../dates';
import { listAlternatives } from '../exercises/alternatives';
import type { Catalogue, Exercise } from '../exercises/catalogue';
import {
  createConstraints,
  getGentleStage,
  isAllowed,
  isSafeForStage,
} from '../exercises/constraints';
import type { Validation } from '../numbers';
import type { Profile, RecordChange, Schemas } from '../records';
import { generatePlan } from './generation/generatePlan';
import { DAYS_PER_WEEK_BY_LEVEL, getDefaultWeekdays } from './generation/weekdays';
import { addSets } from './items';
import { type ActivePlan, listUpcomingDays, type PlanDay, updateDay, updatePlan } from './plan';
import { getNextPlanStart, hasExercise, moveDay, replacePlan, swapExercise } from './planEdits';
import { getDefaultProgramme, getFixedPlace } from './programmes';

type PlanChange = Schemas['PlanChange'];
type ChangeOf<Kind> = Extract<PlanChange, { kind: Kind }>;
type Result = Validation<RecordChange[]>;

export interface PlanChangeContext {
  /** The source of every new id, so that applying a reply twice creates nothing twice. */
  replyId: string;
  activePlan: ActivePlan | null;
  profile: Profile;
  catalogue: Catalogue;
  today: LocalDate;
  /** An ISO instant. */
  now: string;
}

function createNewPlan(change: ChangeOf<'new_plan'>, context: PlanChangeContext): Result {
  const { activePlan, profile, today } = context;
  const id = `${context.replyId}:plan`;
  if (activePlan?.plan.id === id) return { value: [] };
  const current = activePlan?.plan.data;
  const startDate = getNextPlanStart(activePlan, today);
  const programme = change.programme ?? current?.programme ?? getDefaultProgramme(profile);
  const dayCount =
    change.daysPerWeek ?? current?.weekdays.length ?? DAYS_PER_WEEK_BY_LEVEL[profile.fitnessLevel];
  const request = {
    id,
    startDate,
    createdAt: context.now,
    // A new place must override a programme that fixes the place.
    programme:
      getFixedPlace(programme) && change.place
        ? getDefaultProgramme({ ...profile, place: change.place })
        : programme,
    place: change.place ?? current?.place ?? profile.place,
    weekdays:
      current?.weekdays.length === dayCount
        ? current.weekdays
        : getDefaultWeekdays(dayCount, startDate),
  };
  const { plan, days } = generatePlan(request, profile, context.catalogue);
  return {
    value: replacePlan(
      activePlan,
      { plan: updatePlan(plan, { source: 'coach_adjusted' }), days },
      today,
    ),
  };
}

function swapOnUpcomingDays(
  { exerciseId, replacementId }: ChangeOf<'swap_exercise'>,
  days: PlanDay[],
  { catalogue, profile, today }: PlanChangeContext,
): Result {
  const original = catalogue.byId.get(exerciseId);
  const affectedDays = days.filter(({ data }) => hasExercise(data, exerciseId));
  if (!original || affectedDays.length === 0)
    return { error: 'That exercise isn’t in your upcoming workouts.' };

  function findReplacement(day: PlanDay, exercise: Exercise): Exercise | undefined {
    if (replacementId !== null) return catalogue.byId.get(replacementId);
    const constraints = createConstraints(profile, day.data.place, day.date);
    return listAlternatives(
      catalogue,
      exercise,
      (candidate) => isAllowed(candidate, constraints) && !hasExercise(day.data, candidate.id),
    )[0];
  }

  const changes = affectedDays.flatMap((day) => {
    const replacement = findReplacement(day, original);
    const isSafe = replacement && isSafeForStage(replacement, getGentleStage(profile, today));
    return isSafe ? swapExercise([day], exerciseId, replacement) : [];
  });
  return changes.length > 0
    ? { value: changes }
    : { error: 'I couldn’t find a swap that suits your plan.' };
}

function changeDays(
  change: Exclude<PlanChange, { kind: 'new_plan' }>,
  activePlan: ActivePlan,
  context: PlanChangeContext,
): Result {
  const upcomingDays = listUpcomingDays(activePlan.days, context.today);
  if (change.kind === 'swap_exercise') return swapOnUpcomingDays(change, upcomingDays, context);
  if (change.kind === 'adjust_difficulty') {
    if (upcomingDays.length === 0) return { error: 'Your plan has no workouts left to change.' };
    const setCount = change.direction === 'harder' ? 1 : -1;
    return {
      value: upcomingDays.map((day) =>
        updateDay(day, { items: addSets(day.data.items, setCount) }),
      ),
    };
  }

  const day = activePlan.days.find(
    ({ date, data }) => date === change.date && data.status === 'pending',
  );
  if (!day) return { error: 'You have no workout left to do on that day.' };
  if (change.kind === 'move_day')
    return moveDay(activePlan, day, change.toDate, {
      idPrefix: context.replyId,
      today: context.today,
    });
  return {
    value: [updateDay(day, change.kind === 'skip_day' ? { status: 'skipped' } : { isLight: true })],
  };
}

/** The records that apply a `change_plan` proposal, or the reason to show if it cannot apply. */
export function buildPlanChanges(change: PlanChange, context: PlanChangeContext): Result {
  if (change.kind === 'new_plan') return createNewPlan(change, context);
  const { activePlan } = context;
  if (!activePlan) return { error: 'You don’t have a workout plan yet.' };
  const result = changeDays(change, activePlan, context);
  if (result.error !== undefined) return result;
  return { value: [...result.value, updatePlan(activePlan.plan, { source: 'coach_adjusted' })] };
}
