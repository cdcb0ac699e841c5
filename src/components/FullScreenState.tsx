import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useTheme } from '@/core/preferences/ThemeProvider';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { EmptyState } from './EmptyState';

/** An `EmptyState` that fills the window, for use outside a navigator. */
export function FullScreenState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const { colors } = useTheme();
  useHideSplashScreen();
  return (
    <SafeAreaView style={{ flex: 1, backgroundColor: colors.background }}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
