import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useAuthState } from '@/core/auth/AuthProvider';
import type { StackParamList } from '@/core/routes';
import { useServices } from '@/core/services/ServicesProvider';
import { getStepError } from '@/domain/onboarding/answers';
import { listSteps, type OnboardingStep } from '@/domain/onboarding/draft';

import { useToday } from '../useToday';
import { useOnboarding } from './OnboardingProvider';

interface StepState {
  stepNumber: number;
  stepCount: number;
  /** Undefined until she has tried to continue. */
  error: string | undefined;
  continueToNextStep(): void;
}

export function useOnboardingStep(step: OnboardingStep): StepState {
  const navigation = useNavigation<NativeStackNavigationProp<StackParamList>>();
  const { draft, updateDraft } = useOnboarding();
  const isSignedIn = useAuthState().status === 'signedIn';
  const { notifier } = useServices();
  const today = useToday();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const steps = listSteps(draft);
  const stepIndex = steps.indexOf(step);
  const error = getStepError(step, draft, today);

  function continueToNextStep(): void {
    // The second tap of a double tap reaches this screen during the transition.
    if (!navigation.isFocused()) return;
    setHasSubmitted(true);
    if (error) return;
    Keyboard.dismiss();
    if (step === 'reminders' && draft.reminders === 'yes') void notifier.requestPermission();
    const nextStep = steps[stepIndex + 1];
    updateDraft({ step: nextStep ?? step, isComplete: !nextStep });
    if (nextStep) navigation.push('Onboarding', { step: nextStep });
    else if (!isSignedIn) navigation.navigate('SignIn', { isNewMember: true });
  }

  return {
    stepNumber: stepIndex + 1,
    stepCount: steps.length,
    error: hasSubmitted ? error : undefined,
    continueToNextStep,
  };
}
