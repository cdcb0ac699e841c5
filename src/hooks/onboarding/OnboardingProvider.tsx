import { createContext, type ReactNode } from 'react';

import type { EncryptedStore } from '@/core/storage/EncryptedStore';
import { useRequiredContext } from '@/core/useRequiredContext';
import { EMPTY_DRAFT, type OnboardingDraft } from '@/domain/onboarding/draft';

import { useStoredValue } from '../useStoredValue';

interface Onboarding {
  draft: OnboardingDraft;
  hasStarted: boolean;
  updateDraft(changes: Partial<OnboardingDraft>): void;
  clearDraft(): void;
}

const OnboardingContext = createContext<Onboarding | null>(null);
OnboardingContext.displayName = 'Onboarding';

interface Props {
  guestStorage: EncryptedStore;
  children: ReactNode;
}

/** Keeps the onboarding answers on the phone until an account has a profile. */
export function OnboardingProvider({ guestStorage, children }: Props): ReactNode {
  const [storedDraft, setDraft] = useStoredValue<OnboardingDraft>(guestStorage, 'onboarding');
  if (storedDraft === undefined) return null;

  const draft = storedDraft ?? EMPTY_DRAFT;
  const onboarding: Onboarding = {
    draft,
    hasStarted: storedDraft !== null,
    updateDraft: (changes) => void setDraft({ ...draft, ...changes }),
    clearDraft: () => void setDraft(null),
  };
  return <OnboardingContext value={onboarding}>{children}</OnboardingContext>;
}

export function useOnboarding(): Onboarding {
  return useRequiredContext(OnboardingContext);
}
