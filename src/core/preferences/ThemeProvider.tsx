import { createContext, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';

import { useAppearance } from './AppearanceProvider';
import { createPaperTheme } from './libraryThemes';

export interface Theme {
  colors: Colors;
  isDark: boolean;
  textScale: number;
}

const ThemeContext = createContext<Theme>({ colors: LIGHT_COLORS, isDark: false, textScale: 1 });

interface Props {
  /** For the parts that are dark in both colour modes. */
  isAlwaysDark?: boolean;
  children: ReactNode;
}

export function ThemeProvider({ isAlwaysDark = false, children }: Props): ReactNode {
  const { colorMode, textScale } = useAppearance().appearance;
  const systemMode = useColorScheme();
  const isDark = isAlwaysDark || (colorMode === 'system' ? systemMode : colorMode) === 'dark';
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;

  return (
    <ThemeContext value={{ colors, isDark, textScale }}>
      <PaperThemeProvider theme={createPaperTheme(colors, isDark)}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
