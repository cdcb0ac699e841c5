import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { EmptyState } from './EmptyState';

/** An `EmptyState` that fills the window, for use outside a navigator. */
export function FullScreenState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colors, isDark } = useTheme();
  useHideSplashScreen();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
