import type { ReactNode } from 'react';

import { SPACING } from '@/constants/theme';
import type { OnboardingStep } from '@/domain/onboarding/draft';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useToday } from '@/hooks/useToday';

import { Card } from '../Card';
import { DatePicker } from '../DatePicker';
import { Disclaimer } from '../Disclaimer';
import { type Option, OptionList } from '../OptionList';
import { EquipmentPicker } from '../profile/EquipmentPicker';
import {
  ACTIVITY_OPTIONS,
  DIET_OPTIONS,
  FITNESS_LEVEL_OPTIONS,
  GOAL_OPTIONS,
  LIFE_STAGE_OPTIONS,
  PLACE_OPTIONS,
} from '../profile/profileOptions';
import { NumericAnswer } from './NumericAnswer';
import { TargetsSummary } from './TargetsSummary';

const CHOICE_OPTIONS = {
  goal: GOAL_OPTIONS,
  activity: ACTIVITY_OPTIONS,
  fitnessLevel: FITNESS_LEVEL_OPTIONS,
  place: PLACE_OPTIONS,
  diet: DIET_OPTIONS,
  lifeStage: LIFE_STAGE_OPTIONS,
};

const REMINDER_OPTIONS: Option<'yes' | 'no'>[] = [
  {
    value: 'yes',
    label: 'Yes, remind me',
    description: 'A few a day, at times you can change',
    icon: 'notifications',
  },
  {
    value: 'no',
    label: 'Not now',
    description: 'You can turn them on in Settings',
    icon: 'notifications-off',
    tone: 'neutral',
  },
];

interface Props {
  step: OnboardingStep;
  error: string | undefined;
  /** Called for the keyboard's return key. */
  onSubmit: () => void;
}

/** The controls with which she answers `step`. */
export function StepAnswer({ step, error, onSubmit }: Props): ReactNode {
  const { draft, updateDraft } = useOnboarding();
  const today = useToday();

  switch (step) {
    case 'goal':
    case 'activity':
    case 'fitnessLevel':
    case 'place':
    case 'diet':
    case 'lifeStage':
      return (
        <OptionList<string>
          options={CHOICE_OPTIONS[step]}
          value={draft[step]}
          onChange={(value) => updateDraft({ [step]: value })}
        />
      );
    case 'equipment':
      return (
        <EquipmentPicker
          value={draft.equipment}
          onChange={(equipment) => updateDraft({ equipment })}
        />
      );
    case 'lastPeriod':
      return (
        <Card style={{ padding: SPACING.xs }}>
          <DatePicker
            value={draft.lastPeriodStart}
            maxDate={today}
            onChange={(date) =>
              updateDraft({ lastPeriodStart: date === draft.lastPeriodStart ? undefined : date })
            }
          />
        </Card>
      );
    case 'reminders':
      return (
        <OptionList
          options={REMINDER_OPTIONS}
          value={draft.reminders}
          onChange={(reminders) => updateDraft({ reminders })}
        />
      );
    case 'targets':
      return <TargetsSummary />;
    case 'disclaimer':
      return <Disclaimer />;
    default:
      return <NumericAnswer step={step} error={error} onSubmit={onSubmit} />;
  }
}
