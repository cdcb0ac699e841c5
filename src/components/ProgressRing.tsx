import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

interface Props {
  /** From 0 to 1; larger values show as full. */
  progress: number;
  size: number;
  color?: ColorName;
  /** The text in the centre, which also gives the value to screen readers. */
  children: ReactNode;
}

export function ProgressRing({ progress, size, color = 'primary', children }: Props): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const circleProps = { size, thickness: 12, borderWidth: 0, style: StyleSheet.absoluteFill };
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Circle {...circleProps} progress={1} animated={false} color={colors.surfaceVariant} />
      {progress > 0 && (
        <Circle
          {...circleProps}
          progress={clamp(progress, 0, 1)}
          animated={!isMotionReduced}
          color={colors[color]}
          strokeCap="round"
        />
      )}
      {children}
    </View>
  );
}
