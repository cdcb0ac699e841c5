import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Fills the chip with a status colour. */
  tone?: Tone;
  /** Makes the chip a toggle. */
  isSelected?: boolean;
}

/** A pill. Without `onPress` it is a static badge. */
export function Chip({
  label,
  icon,
  trailingIcon,
  tone,
  isSelected,
  onPress,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const activeTone = isSelected ? 'primary' : tone;
  const contentColor: ColorName = activeTone ? TONES[activeTone].content : 'text';
  const backgroundColor = activeTone ? colors[TONES[activeTone].container] : colors.surface;
  const unselectedBorderColor = tone ? backgroundColor : colors.outline;

  const pill = (
    <View
      style={[
        styles.pill,
        { backgroundColor, borderColor: isSelected ? colors.primary : unselectedBorderColor },
        !onPress && style,
      ]}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <Text variant="label" color={contentColor} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={13} color={contentColor} />}
    </View>
  );
  if (!onPress) return pill;
  return (
    <Touchable
      aria-label={label}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, style]}
      {...props}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: SPACING.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 34,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    borderWidth: 1,
  },
});
