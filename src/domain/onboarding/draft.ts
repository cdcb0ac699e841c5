import type { LocalDate } from '../dates';
import type { HeightText } from '../profile/measurements';
import type { Profile } from '../records';

const STEPS = [
  'goal',
  'birthYear',
  'height',
  'weight',
  'targetWeight',
  'activity',
  'fitnessLevel',
  'place',
  'equipment',
  'diet',
  'lifeStage',
  'lastPeriod',
  'cycleLength',
  'reminders',
  'targets',
  'disclaimer',
] as const;

export type OnboardingStep = (typeof STEPS)[number];

const NUMERIC_STEPS = ['birthYear', 'height', 'weight', 'targetWeight', 'cycleLength'] as const;

export type NumericStep = (typeof NUMERIC_STEPS)[number];

type Choices = Pick<Profile, 'goal' | 'activity' | 'fitnessLevel' | 'place' | 'diet' | 'lifeStage'>;

/** The answers so far. Numbers are kept as typed, in the units of `units`. */
export interface OnboardingDraft extends Partial<Choices> {
  /** The step that was reached last. */
  step: OnboardingStep;
  /** True once she has continued from the last step. */
  isComplete?: boolean;
  units: Profile['units'];
  birthYear: string;
  height: HeightText;
  weight: string;
  targetWeight: string;
  equipment: Profile['equipment'];
  lastPeriodStart?: LocalDate;
  cycleLength: string;
  reminders?: 'yes' | 'no';
  disclaimerAcceptedAt?: string;
}

export const EMPTY_DRAFT: OnboardingDraft = {
  step: 'goal',
  units: 'metric',
  birthYear: '',
  height: { centimetres: '', feet: '', inches: '' },
  weight: '',
  targetWeight: '',
  equipment: [],
  cycleLength: '',
};

/** The steps that apply, given the answers so far. */
export function listSteps({ place, lifeStage }: OnboardingDraft): OnboardingStep[] {
  const hasPeriods = lifeStage !== 'pregnant' && lifeStage !== 'no_periods';
  return STEPS.filter((step) => {
    if (step === 'equipment') return place !== 'gym';
    if (step === 'lastPeriod' || step === 'cycleLength') return hasPeriods;
    return true;
  });
}

export function isNumericStep(step: OnboardingStep): step is NumericStep {
  return NUMERIC_STEPS.includes(step as NumericStep);
}
