import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<T> {
  /** What a screen reader announces for the group. */
  label: string;
  options: readonly { value: T; label: string; accessibilityLabel?: string }[];
  value: T | null;
  /** Fills the selected segment with amber, for an answer rather than a view. */
  isAccented?: boolean;
  /** Sizes each segment by its label, so that a long word fits a narrow screen. */
  isProportional?: boolean;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  isAccented,
  isProportional,
  onChange,
}: Props<T>): ReactNode {
  const { colors } = useTheme();
  const selectedFill = isAccented ? colors.primary : colors.surfaceSelected;
  const selectedColor = isAccented ? 'onPrimary' : 'text';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={isProportional ? styles.proportionalTarget : styles.target}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: selectedFill }]}>
              <Text
                variant="label"
                align="center"
                maxScale={1.3}
                color={isSelected ? selectedColor : 'textSecondary'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADIUS.control },
  // Six targets of 44 pt do not fit in a card at 320 pt.
  target: { flex: 1, minWidth: 0, padding: 3 },
  proportionalTarget: { flexGrow: 1, flexShrink: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.control - 2,
  },
});
