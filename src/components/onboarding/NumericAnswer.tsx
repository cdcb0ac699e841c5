import type { ReactNode } from 'react';

import type { NumericStep } from '@/domain/onboarding/draft';
import { convertDraftUnits } from '@/domain/onboarding/unitConversion';
import { UNITS } from '@/domain/units';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';

import { Column } from '../Layout';
import { NumberField } from '../NumberField';
import { HeightFields } from '../profile/HeightFields';
import { UNIT_SYSTEM_OPTIONS } from '../profile/profileOptions';
import { SegmentedControl } from '../SegmentedControl';

interface Props {
  step: NumericStep;
  error: string | undefined;
  onSubmit: () => void;
}

export function NumericAnswer({ step, error, onSubmit }: Props): ReactNode {
  const { draft, updateDraft } = useOnboarding();
  const suffix = UNITS[draft.units].weight.symbol;
  const fields = {
    birthYear: { label: 'Birth year', isInteger: true, placeholder: 'YYYY', maxLength: 4 },
    weight: { label: 'Weight', suffix },
    targetWeight: {
      label: 'Target weight',
      suffix,
      hint: draft.goal === 'lose_weight' ? undefined : 'Skip this to stay where you are.',
    },
    cycleLength: {
      label: 'Cycle length',
      isInteger: true,
      suffix: 'days',
      hint: 'Not sure, or outside 21–45 days? Skip this, and Ritu learns from what you log.',
    },
  };

  return (
    <Column gap="lg">
      {(step === 'height' || step === 'weight') && (
        <SegmentedControl
          label="Units"
          options={UNIT_SYSTEM_OPTIONS}
          value={draft.units}
          onChange={(units) => updateDraft(convertDraftUnits(draft, units))}
        />
      )}
      {step === 'height' ? (
        <HeightFields
          value={draft.height}
          units={draft.units}
          error={error}
          onChange={(height) => updateDraft({ height })}
          onSubmit={onSubmit}
        />
      ) : (
        <NumberField
          autoFocus
          {...fields[step]}
          value={draft[step]}
          error={error}
          onChangeText={(text) => updateDraft({ [step]: text })}
          onSubmitEditing={onSubmit}
        />
      )}
    </Column>
  );
}
