import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

interface Props {
  /** What a screen reader announces. Omit it where text beside the spinner gives the status. */
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label, color = 'primaryText', size = 'small' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible={Boolean(label)} role="progressbar" aria-hidden={!label} aria-label={label}>
      <ActivityIndicator aria-hidden size={size} color={colors[color]} />
    </View>
  );
}
