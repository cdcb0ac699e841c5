import { FIELD_LIMITS } from '@/constants/generated/limits';

import { EMPTY_CYCLE_DAY } from '../cycle/cycleDay';
import type { LocalDate } from '../dates';
import { validateNumber, type Validation } from '../numbers';
import {
  validateBirthYear,
  validateHeight,
  validateTargetWeight,
  validateWeight,
} from '../profile/measurements';
import { computeTargets } from '../profile/targets';
import { type Profile, PROFILE_ID, type RecordChange } from '../records';
import { createDefaultReminders } from '../reminders/reminders';
import { UNITS } from '../units';
import { DAYS_PER_WEEK_BY_LEVEL, getDefaultWeekdays } from '../workouts/generation/weekdays';
import {
  isNumericStep,
  listSteps,
  type NumericStep,
  type OnboardingDraft,
  type OnboardingStep,
} from './draft';

const DEFAULT_CYCLE_LENGTH_DAYS = 28;
const DEFAULT_PERIOD_LENGTH_DAYS = 5;

type DraftProfile = Omit<Profile, 'disclaimerAcceptedAt'>;

function validateNumbers(
  draft: OnboardingDraft,
  today: LocalDate,
): Record<NumericStep, Validation<number>> {
  const unit = UNITS[draft.units].weight;
  const height = validateHeight(draft.height, draft.units);
  const weight = validateWeight(draft.weight, unit);
  const isCycleLengthAnswered =
    listSteps(draft).includes('cycleLength') && !isStepSkipped('cycleLength', draft);
  return {
    birthYear: validateBirthYear(draft.birthYear, today),
    height,
    weight,
    // Without a target of her own, the target is her current weight.
    targetWeight: isStepSkipped('targetWeight', draft)
      ? weight
      : validateTargetWeight(draft.targetWeight, height.value ?? 0, unit),
    cycleLength: isCycleLengthAnswered
      ? validateNumber(draft.cycleLength, FIELD_LIMITS.Profile.cycleLengthDays, {
          unit: 'days',
          isInteger: true,
        })
      : { value: DEFAULT_CYCLE_LENGTH_DAYS },
  };
}

/** The message that blocks leaving `step`, or undefined if its answer is acceptable. */
export function getStepError(
  step: OnboardingStep,
  draft: OnboardingDraft,
  today: LocalDate,
): string | undefined {
  if (isNumericStep(step)) return validateNumbers(draft, today)[step].error;
  switch (step) {
    case 'goal':
    case 'activity':
    case 'fitnessLevel':
    case 'place':
    case 'diet':
    case 'reminders':
      return draft[step] ? undefined : 'Choose one to continue.';
    case 'disclaimer':
      return draft.disclaimerAcceptedAt ? undefined : 'Tick “I understand” to continue.';
    default:
      return undefined;
  }
}

/** True if `step` is optional and `draft` has no answer to it. */
export function isStepSkipped(step: OnboardingStep, draft: OnboardingDraft): boolean {
  switch (step) {
    case 'targetWeight':
      return draft.goal !== 'lose_weight' && !draft.targetWeight.trim();
    case 'equipment':
      return draft.equipment.length === 0;
    case 'lifeStage':
      return !draft.lifeStage;
    case 'lastPeriod':
      return !draft.lastPeriodStart;
    case 'cycleLength':
      return !draft.cycleLength.trim();
    default:
      return false;
  }
}

/** The steps up to the one that `draft` reached, or up to an earlier one whose answer is invalid. */
export function listResumedSteps(draft: OnboardingDraft, today: LocalDate): OnboardingStep[] {
  const steps = listSteps(draft);
  const lastIndex = steps.findIndex(
    (step) => step === draft.step || getStepError(step, draft, today) !== undefined,
  );
  return steps.slice(0, Math.max(0, lastIndex) + 1);
}

/** The profile that the answers give, or null while a required one is missing or invalid. */
export function createDraftProfile(draft: OnboardingDraft, today: LocalDate): DraftProfile | null {
  const {
    goal,
    activity,
    fitnessLevel,
    place,
    diet,
    units,
    equipment,
    lifeStage = 'natural',
  } = draft;
  const numbers = validateNumbers(draft, today);
  const birthYear = numbers.birthYear.value;
  const heightCm = numbers.height.value;
  const weightKg = numbers.weight.value;
  const targetWeightKg = numbers.targetWeight.value;
  const cycleLengthDays = numbers.cycleLength.value;
  if (!goal || !activity || !fitnessLevel || !place || !diet) return null;
  if (!birthYear || !heightCm || !weightKg || !targetWeightKg || !cycleLengthDays) return null;

  const targetInputs = { goal, birthYear, heightCm, weightKg, targetWeightKg, activity, lifeStage };
  return {
    ...targetInputs,
    ...computeTargets(targetInputs, today),
    fitnessLevel,
    place,
    diet,
    units,
    equipment,
    cycleLengthDays,
    periodLengthDays: DEFAULT_PERIOD_LENGTH_DAYS,
    customTargets: [],
    lifeStageSince: null,
    swapsExercisesDuringPeriod: false,
    showsPeriodOnLockScreen: false,
  };
}

/**
 * The records of a finished onboarding, or null if it is unfinished. The profile comes last and the
 * ids are deterministic, so an interrupted save can be repeated.
 */
export function createOnboardingRecords(
  draft: OnboardingDraft,
  today: LocalDate,
): RecordChange[] | null {
  const profile = createDraftProfile(draft, today);
  const { disclaimerAcceptedAt, lastPeriodStart } = draft;
  if (!draft.isComplete || !profile || !disclaimerAcceptedAt) return null;

  const changes: RecordChange[] = [
    { type: 'weightEntry', id: today, date: today, data: { kg: profile.weightKg } },
  ];
  const hasPeriods = listSteps(draft).includes('lastPeriod');
  if (draft.reminders === 'yes') {
    const workoutDays = getDefaultWeekdays(DAYS_PER_WEEK_BY_LEVEL[profile.fitnessLevel], today);
    changes.push(...createDefaultReminders(workoutDays, hasPeriods));
  }
  if (lastPeriodStart && hasPeriods) {
    changes.push({
      type: 'cycleDay',
      id: lastPeriodStart,
      date: lastPeriodStart,
      data: { ...EMPTY_CYCLE_DAY, flow: 'medium' },
    });
  }
  changes.push({
    type: 'profile',
    id: PROFILE_ID,
    date: null,
    data: { ...profile, disclaimerAcceptedAt },
  });
  return changes;
}
