import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACING, type SpacingName, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Fills the card with the tone's container colour. */
  tone?: Tone;
  gap?: SpacingName;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
}

export function Card({ tone, gap = 'md', onPress, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[TONES[tone].container] : colors.surface;
  const cardStyle: ViewStyle = {
    gap: SPACING[gap],
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: tone ? backgroundColor : colors.outline,
    backgroundColor,
  };
  if (onPress) return <Touchable onPress={onPress} style={[cardStyle, style]} {...props} />;
  return <View style={[cardStyle, style]} {...props} />;
}
