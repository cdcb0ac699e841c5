import { clamp, round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { type Limits, parseDecimal } from '@/domain/numbers';

import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column } from './Layout';
import { Text, useTextStyle } from './Text';

interface Props {
  /** Names the number for screen readers: "Quantity" gives "Increase quantity". */
  label: string;
  /** Shown under the number. */
  caption: string;
  /** The text as typed; the caller validates it. */
  value: string;
  step: number;
  limits: Limits;
  fill?: boolean;
  onChange: (value: string) => void;
}

/** A large number that can be typed, or stepped within `limits`. */
export function Stepper({ label, caption, value, step, limits, fill, onChange }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle('numeralLarge', 1.2);
  const number = parseDecimal(value) ?? 0;
  const addStep = (delta: number): void =>
    onChange(String(round(clamp(number + delta, limits.min, limits.max), 2)));

  return (
    <Card style={[styles.card, fill && styles.fill]}>
      <IconButton
        icon="remove"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={number <= limits.min}
        onPress={() => addStep(-step)}
      />
      <Column fill>
        <TextInput
          aria-label={label}
          value={value}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={7}
          maxFontSizeMultiplier={1.2}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onChangeText={onChange}
          style={[textStyle, styles.input]}
        />
        <Text variant="overline" align="center">
          {caption}
        </Text>
      </Column>
      <IconButton
        icon="add"
        label={`Increase ${label.toLowerCase()}`}
        disabled={number >= limits.max}
        onPress={() => addStep(step)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  fill: { flex: 1 },
  input: {
    width: '100%',
    minHeight: MIN_TARGET_SIZE,
    padding: 0,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
