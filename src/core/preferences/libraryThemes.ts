import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, FONTS } from '@/constants/theme';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: FONTS.medium, fontWeight: 'normal', letterSpacing: 0 },
});

/** Importing `MD3DarkTheme` would bundle all of Paper, whose Babel plugin has no path for it. */
export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: PAPER_FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryContainer,
      onPrimaryContainer: colors.primaryText,
      secondary: colors.primaryText,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.primaryText,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.surfaceVariant,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.outline,
      outlineVariant: colors.outline,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.surfaceInverse,
      inverseOnSurface: colors.onSurfaceInverse,
      inversePrimary: colors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.surface,
        level5: colors.surface,
      },
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.period,
    },
    fonts: {
      regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
      bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
      heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
    },
  };
}
