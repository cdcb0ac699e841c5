import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';

import { createNavigationTheme } from '@/core/preferences/libraryThemes';
import { useTheme } from '@/core/preferences/ThemeProvider';
import type { StackParamList } from '@/core/routes';

export const Stack = createNativeStackNavigator<StackParamList>();

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false };

export function ThemedNavigationContainer(
  props: ComponentProps<typeof NavigationContainer<StackParamList>>,
): ReactNode {
  const { colors, isDark } = useTheme();
  return <NavigationContainer theme={createNavigationTheme(colors, isDark)} {...props} />;
}
