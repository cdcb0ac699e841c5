import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { type ColorName, RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

interface Props {
  /** From 0 to 1; larger values show as full. */
  progress: number;
  /** What a screen reader announces. Omit it where text beside the bar gives the value. */
  label?: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({ progress, label, color = 'primary', height = 6 }: Props): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress || 0, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        borderRadius: RADIUS.full,
        backgroundColor: colors.surfaceVariant,
        overflow: 'hidden',
      }}
    >
      <Animated.View
        style={[{ height, borderRadius: RADIUS.full, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}
