import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { FieldError } from '@/components/FieldError';
import { QUESTIONS } from '@/components/onboarding/questions';
import { StepAnswer } from '@/components/onboarding/StepAnswer';
import { StepHeader } from '@/components/onboarding/StepHeader';
import { PageIntro } from '@/components/PageIntro';
import { Screen } from '@/components/Screen';
import { useAuthState } from '@/core/auth/AuthProvider';
import type { ScreenProps } from '@/core/routes';
import { useServices } from '@/core/services/ServicesProvider';
import { isStepSkipped } from '@/domain/onboarding/answers';
import { isNumericStep } from '@/domain/onboarding/draft';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useOnboardingStep } from '@/hooks/onboarding/useOnboardingStep';

export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>): ReactNode {
  const { step } = route.params;
  const { clock } = useServices();
  const { draft, updateDraft } = useOnboarding();
  const { stepNumber, stepCount, error, continueToNextStep } = useOnboardingStep(step);
  const isSignedIn = useAuthState().status === 'signedIn';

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
      <Button
        label={isStepSkipped(step, draft) ? 'Skip' : 'Continue'}
        onPress={continueToNextStep}
      />
    </>
  );

  return (
    <Screen
      gap="xl"
      header={<StepHeader stepNumber={stepNumber} stepCount={stepCount} />}
      footer={footer}
    >
      {isSignedIn && stepNumber === 1 && (
        <Banner
          icon="person-add-outline"
          text="This account is new, so let’s set it up. Looking for your history? Go back and try another e-mail address."
        />
      )}
      <PageIntro {...QUESTIONS[step]} />
      <StepAnswer step={step} error={error} onSubmit={continueToNextStep} />
    </Screen>
  );
}
