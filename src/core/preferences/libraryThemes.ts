import type { Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Colors, FONTS } from '@/constants/theme';

/**
 * Replaces Paper's default purple and its `Divider` colour. Importing `MD3DarkTheme` would bundle
 * all of Paper, whose Babel plugin has no path for it.
 */
export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, primary: colors.primary, outlineVariant: colors.outline },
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
