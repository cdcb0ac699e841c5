import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface VariantColors {
  content: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'outline' },
  text: { content: 'text' },
  link: { content: 'primaryText' },
  destructive: { content: 'error', fill: 'errorContainer' },
} satisfies Record<string, VariantColors>;

/** A faded amber would read as a colour of its own on the dark background. */
const DISABLED_PRIMARY_COLORS: VariantColors = { content: 'text', fill: 'outline' };

interface Props extends TouchableProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  iconColor?: ColorName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconColor,
  isCompact,
  isLoading,
  fill,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const variantColors: VariantColors =
    variant === 'primary' && props.disabled ? DISABLED_PRIMARY_COLORS : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        !isCompact && styles.regular,
        fill && styles.fill,
        variantColors.fill && { backgroundColor: colors[variantColors.fill] },
        variantColors.border && { borderWidth: 1, borderColor: colors[variantColors.border] },
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={variantColors.content} />}
      {icon && !isLoading && (
        <Icon name={icon} size={18} color={iconColor ?? variantColors.content} />
      )}
      <Text variant="button" color={variantColors.content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: 52 },
  fill: { flex: 1, alignSelf: 'stretch' },
});
