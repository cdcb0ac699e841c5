import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: IconName;
  /** What a screen reader announces. */
  label: string;
  color?: ColorName;
  /** Draws a filled circle behind the icon. */
  tone?: Tone;
  /** The circle's diameter. */
  size?: number;
}

export function IconButton({
  icon,
  label,
  color,
  tone,
  size = 38,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const toneColor = tone && tone !== 'neutral' ? TONES[tone].content : undefined;
  return (
    <Touchable aria-label={label} style={[styles.centered, style]} {...props}>
      <View
        style={[
          styles.centered,
          { width: size, height: size, borderRadius: RADIUS.full },
          tone && { backgroundColor: colors[TONES[tone].container] },
        ]}
      >
        <Icon name={icon} size={tone ? 22 : 24} color={color ?? toneColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
