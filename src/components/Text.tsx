import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, MAX_TEXT_SCALE, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
  /** Caps the text size where the space is fixed, such as inside a ring or a calendar cell. */
  maxScale?: number;
}

const HEADING_VARIANTS: TextVariant[] = ['display', 'title', 'heading'];

/** The style of `variant` at the member's text size, for text inputs and library components. */
export function useTextStyle(variant: TextVariant, maxScale = MAX_TEXT_SCALE): TextStyle {
  const { colors, textScale } = useTheme();
  const scale = Math.min(textScale, maxScale);
  const { fontSize, lineHeight, ...style } = TYPOGRAPHY[variant];
  return {
    ...style,
    color: colors.text,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  };
}

export function Text({
  variant = 'body',
  color,
  align,
  maxScale,
  style,
  ...props
}: Props): ReactNode {
  const { colors, textScale } = useTheme();
  const isHeading = HEADING_VARIANTS.includes(variant);
  const scaleLimit = maxScale ?? (isHeading ? 1.4 : MAX_TEXT_SCALE);
  const textStyle = useTextStyle(variant, scaleLimit);
  const colorName = color ?? (variant === 'overline' ? 'textSecondary' : 'text');
  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.max(1, scaleLimit / textScale)}
      style={[textStyle, { color: colors[colorName], textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}
