import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMember } from '@/core/auth/MemberProvider';
import { createOnboardingRecords } from '@/domain/onboarding/answers';
import type { RecordChange } from '@/domain/records';

import { useRecords } from '../useRecords';
import { useSyncStatus } from '../useSyncStatus';
import { useToday } from '../useToday';
import { useOnboarding } from './OnboardingProvider';

interface ProfileSetup {
  status: 'loading' | 'syncing' | 'needsOnboarding' | 'saveFailed' | 'ready';
  retrySave(): void;
}

/** Saves the onboarding answers, but only once the server has shown that no profile exists. */
export function useProfileSetup(): ProfileSetup {
  const { records } = useMember();
  const { draft, hasStarted, clearDraft } = useOnboarding();
  const profiles = useRecords('profile');
  const hasRecentRecords = useSyncStatus('hasRecentRecords');
  const changes = createOnboardingRecords(draft, useToday());
  const { mutate, reset, isIdle, isError } = useMutation({
    mutationFn: (onboardingRecords: RecordChange[]) => records.save(onboardingRecords),
  });
  const hasProfile = profiles !== undefined && profiles.length > 0;
  const isProfileMissing = profiles?.length === 0 && hasRecentRecords;

  useEffect(() => {
    if (isProfileMissing && changes && isIdle) mutate(changes);
  }, [isProfileMissing, changes, isIdle, mutate]);

  useEffect(() => {
    if (hasProfile && hasStarted) clearDraft();
  }, [hasProfile, hasStarted, clearDraft]);

  function getStatus(): ProfileSetup['status'] {
    if (profiles === undefined) return 'loading';
    if (hasProfile) return 'ready';
    if (isError) return 'saveFailed';
    return isProfileMissing && !changes ? 'needsOnboarding' : 'syncing';
  }

  return { status: getStatus(), retrySave: reset };
}
