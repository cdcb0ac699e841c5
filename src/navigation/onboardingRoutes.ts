import { listSteps, type OnboardingDraft } from '@/domain/onboarding/draft';

/** The stack of every step up to the one that `draft` reached, so that going back works. */
export function listOnboardingRoutes(draft: OnboardingDraft): { name: string; params: object }[] {
  const steps = listSteps(draft);
  return steps
    .slice(0, Math.max(0, steps.indexOf(draft.step)) + 1)
    .map((step) => ({ name: 'Onboarding', params: { step } }));
}
