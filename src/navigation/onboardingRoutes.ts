import type { LocalDate } from '@/domain/dates';
import { listResumedSteps } from '@/domain/onboarding/answers';
import type { OnboardingDraft } from '@/domain/onboarding/draft';

/** The stack of every step up to the one at which `draft` resumes, so that going back works. */
export function listOnboardingRoutes(
  draft: OnboardingDraft,
  today: LocalDate,
): { name: string; params: object }[] {
  return listResumedSteps(draft, today).map((step) => ({ name: 'Onboarding', params: { step } }));
}
