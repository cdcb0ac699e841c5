import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FieldError } from '@/components/FieldError';
import { QUESTIONS } from '@/components/onboarding/questions';
import { StepAnswer } from '@/components/onboarding/StepAnswer';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { PageIntro } from '@/components/PageIntro';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/core/routes';
import { useServices } from '@/core/services/ServicesProvider';
import { isNumericStep } from '@/domain/onboarding/draft';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useOnboardingStep } from '@/hooks/onboarding/useOnboardingStep';

export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>): ReactNode {
  const { step } = route.params;
  const { clock } = useServices();
  const { draft, updateDraft } = useOnboarding();
  const { stepNumber, stepCount, error, continueToNextStep } = useOnboardingStep(step);

  const footer = (
    <>
      {step === 'disclaimer' && (
        <Checkbox
          label="I understand"
          isChecked={draft.disclaimerAcceptedAt !== undefined}
          onChange={(isChecked) =>
            updateDraft({ disclaimerAcceptedAt: isChecked ? clock.now().toISOString() : undefined })
          }
        />
      )}
      {!isNumericStep(step) && <FieldError message={error} />}
      <Button label="Continue" onPress={continueToNextStep} />
    </>
  );

  return (
    <Screen
      gap="xl"
      header={<StepHeader stepNumber={stepNumber} stepCount={stepCount} />}
      footer={footer}
    >
      <PageIntro {...QUESTIONS[step]} />
      <StepAnswer step={step} error={error} />
    </Screen>
  );
}
