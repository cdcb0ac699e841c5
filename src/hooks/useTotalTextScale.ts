import { useWindowDimensions } from 'react-native';

import { useTheme } from '@/core/preferences/ThemeProvider';

/** The system's font scale multiplied by the text size that is set in the app. */
export function useTotalTextScale(): number {
  const { fontScale } = useWindowDimensions();
  const { textScale } = useTheme();
  return fontScale * textScale;
}
