import type { ReactNode } from 'react';

import type { SignOutReason } from '@/core/auth/AuthController';
import { useOnboarding } from '@/hooks/onboarding/OnboardingProvider';
import { useToday } from '@/hooks/useToday';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { VerifyCodeScreen } from '@/screens/auth/VerifyCodeScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { LegalScreen } from '@/screens/settings/LegalScreen';

import { listOnboardingRoutes } from './onboardingRoutes';
import { Stack, STACK_OPTIONS, ThemedNavigationContainer } from './Stack';

export function GuestNavigator({ reason }: { reason: SignOutReason | undefined }): ReactNode {
  const { draft, hasStarted } = useOnboarding();
  const today = useToday();
  const routes = [
    { name: 'Welcome' },
    ...(hasStarted ? listOnboardingRoutes(draft, today) : []),
    ...(reason === 'session_expired' ? [{ name: 'SignIn', params: { isNewMember: false } }] : []),
  ];
  return (
    <ThemedNavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
