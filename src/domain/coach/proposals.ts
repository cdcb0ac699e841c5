import { FIELD_LIMITS } from '@/constants/generated/limits';

import { toLocalDate } from '../dates';
import { createFoodLogChanges } from '../food/foodLogs';
import { findHabitByName, validateHabit } from '../habits/habits';
import type { Validation } from '../numbers';
import { validateWeight } from '../profile/measurements';
import {
  createProfileChange,
  validateKcalTarget,
  validateWaterTarget,
} from '../profile/profileChanges';
import { createWeightChanges } from '../progress/weight';
import type { Profile, RecordChange, Schemas, StoredRecord } from '../records';
import { createWorkoutReminderChanges, validateReminder } from '../reminders/reminders';
import { UNITS, validateQuantity } from '../units';
import { createWaterLog } from '../water';

export type Proposal = NonNullable<Schemas['CoachReply']['actionProposal']>;

export interface ProposalInput {
  /** New records take their ids from it, so that applying on two phones creates them once. */
  replyId: string;
  now: Date;
  profile: Profile;
  weights: readonly StoredRecord<'weightEntry'>[];
  habits: readonly StoredRecord<'habit'>[];
  reminders: readonly StoredRecord<'reminder'>[];
  buildPlanChanges: (change: Schemas['PlanChange'], replyId: string) => Validation<RecordChange[]>;
}

function mapValue<T>(
  validation: Validation<T>,
  createChanges: (value: T) => RecordChange[],
): Validation<RecordChange[]> {
  return validation.error === undefined ? { value: createChanges(validation.value) } : validation;
}

/** A reminder with a `habitName` belongs to that habit, which is created if she lacks it. */
function buildReminderChanges(
  { kind, time, days, habitName }: Extract<Proposal, { type: 'set_reminder' }>,
  { replyId, now, habits, reminders }: ProposalInput,
): Validation<RecordChange[]> {
  const validateForHabit = (habitId?: string): Validation<RecordChange> =>
    validateReminder(replyId, { kind, time, days, enabled: true, habitId }, reminders);
  const habit = habitName === undefined ? undefined : findHabitByName(habits, habitName);
  if (habitName === undefined || habit)
    return mapValue(validateForHabit(habit?.id), (change) => [change]);

  const newHabit = validateHabit(replyId, habitName, habits, now);
  if (newHabit.error !== undefined) return newHabit;
  return mapValue(validateForHabit(replyId), (change) => [newHabit.value, change]);
}

/** The records that apply `proposal`, through the same validators as the forms. */
export function buildProposalChanges(
  proposal: Proposal,
  input: ProposalInput,
): Validation<RecordChange[]> {
  const { replyId, now, profile } = input;
  const today = toLocalDate(now);
  const { volume, weight } = UNITS.metric;
  const changeProfile = (changes: Partial<Profile>): RecordChange[] => [
    createProfileChange(profile, changes, today),
  ];
  if ('date' in proposal && proposal.date > today) return { error: 'That day hasn’t come yet.' };

  switch (proposal.type) {
    case 'set_water_goal':
      return mapValue(validateWaterTarget(profile, String(proposal.ml), volume), changeProfile);
    case 'set_kcal_target':
      return mapValue(validateKcalTarget(profile, String(proposal.kcal)), changeProfile);
    case 'log_water':
      return mapValue(
        validateQuantity(String(proposal.ml), FIELD_LIMITS.WaterLog.ml, volume),
        (ml) => [createWaterLog(replyId, ml, now, proposal.date)],
      );
    case 'log_weight':
      return mapValue(validateWeight(String(proposal.kg), weight), (kg) =>
        createWeightChanges({ date: proposal.date, kg }, input.weights, profile, today),
      );
    case 'log_food': {
      const { items, date, meal } = proposal;
      let index = 0;
      const createId = (): string => `${replyId}:${index++}`;
      return {
        value: createFoodLogChanges(items, { date, meal, method: 'search' }, { now, createId }),
      };
    }
    case 'add_habit':
      return mapValue(validateHabit(replyId, proposal.name, input.habits, now), (change) => [
        change,
      ]);
    case 'set_reminder':
      return buildReminderChanges(proposal, input);
    case 'change_plan':
      return mapValue(input.buildPlanChanges(proposal.change, replyId), (changes) => [
        ...changes,
        ...createWorkoutReminderChanges(changes, input.reminders),
      ]);
  }
}
