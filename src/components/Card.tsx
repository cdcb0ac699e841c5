import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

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
  const cardStyle = [
    styles.card,
    gapStyles[gap],
    { borderColor: tone ? backgroundColor : colors.outline, backgroundColor },
  ];
  if (onPress) return <Touchable onPress={onPress} style={[cardStyle, style]} {...props} />;
  return <View style={[cardStyle, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});

const gapStyles = StyleSheet.create(mapValues(SPACING, (gap) => ({ gap })));
