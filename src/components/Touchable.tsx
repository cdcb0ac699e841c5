import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TARGET_SIZE } from '@/constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything tappable: a button role, a 44 pt target and pressed feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
        style,
        pressed && { opacity: 0.65 },
        disabled && { opacity: 0.4 },
      ]}
      {...props}
    />
  );
}
