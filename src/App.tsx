import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { FONT_ASSETS } from '@/constants/fontAssets';
import { AuthProvider } from '@/core/auth/AuthProvider';
import { AppearanceProvider } from '@/core/preferences/AppearanceProvider';
import { ThemeProvider } from '@/core/preferences/ThemeProvider';
import type { Services } from '@/core/services/services';
import { ServicesProvider } from '@/core/services/ServicesProvider';
import { SnackbarProvider } from '@/core/SnackbarProvider';
import { RootNavigator } from '@/navigation/RootNavigator';

// Fonts, the session and the profile load first; the first screen calls `useHideSplashScreen`.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesProvider value={services}>
      <AppearanceProvider>
        <ThemeProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AuthProvider>
                <ErrorBoundary>
                  <SnackbarProvider>
                    <RootNavigator />
                  </SnackbarProvider>
                </ErrorBoundary>
              </AuthProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ThemeProvider>
      </AppearanceProvider>
    </ServicesProvider>
  );
}
