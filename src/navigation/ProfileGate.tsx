import type { ReactNode } from 'react';

import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useProfileSetup } from '@/hooks/onboarding/useProfileSetup';
import { useToday } from '@/hooks/useToday';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { StorageErrorScreen } from '@/screens/auth/StorageErrorScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { listOnboardingRoutes } from './onboardingRoutes';
import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './Stack';

/** Renders `children` once the signed-in member has a profile. */
export function ProfileGate({ children }: { children: ReactNode }): ReactNode {
  const { status, retrySave } = useProfileSetup();
  const { draft } = useOnboarding();
  const today = useToday();

  switch (status) {
    case 'loading':
      return null;
    case 'syncing':
      return <FirstSyncScreen />;
    case 'saveFailed':
      return <StorageErrorScreen onRetry={retrySave} />;
    case 'needsOnboarding':
      return (
        <ThemedNavigationContainer initialState={{ routes: listOnboardingRoutes(draft, today) }}>
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          </Stack.Navigator>
        </ThemedNavigationContainer>
      );
    case 'ready':
      return children;
  }
}
