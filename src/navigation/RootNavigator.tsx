import type { ReactNode } from 'react';

import { AppLockGate } from '@/components/settings/AppLockGate';
import { useAuth, useAuthState } from '@/core/auth/AuthProvider';
import { MemberProvider } from '@/core/auth/MemberProvider';
import { OnboardingProvider } from '@/hooks/onboarding/OnboardingProvider';
import { StorageErrorScreen } from '@/screens/auth/StorageErrorScreen';

import { GuestNavigator } from './GuestNavigator';
import { MemberNavigator } from './MemberNavigator';
import { ProfileGate } from './ProfileGate';

export function RootNavigator(): ReactNode {
  const auth = useAuth();
  const state = useAuthState();

  if (state.status === 'loading') return null;
  if (state.status === 'unreadable')
    return <StorageErrorScreen onRetry={() => auth.restoreSession()} />;
  return (
    <OnboardingProvider guestStorage={state.guestStorage}>
      {state.status === 'signedOut' ? (
        <GuestNavigator reason={state.reason} />
      ) : (
        <MemberProvider member={state.member}>
          <AppLockGate>
            <ProfileGate>
              <MemberNavigator />
            </ProfileGate>
          </AppLockGate>
        </MemberProvider>
      )}
    </OnboardingProvider>
  );
}
