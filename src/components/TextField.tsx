import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { RADIUS, SPACING, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text, useTextStyle } from './Text';

/** Android opens no keyboard for `autoFocus` in a sheet, whose window gets the focus later. */
const IS_AUTO_FOCUS_DELAYED = Platform.OS === 'android';
const AUTO_FOCUS_DELAY_MS = 250;

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  error?: string;
  /** Marks the field without a message, where several fields share one. */
  isInvalid?: boolean;
  hint?: string;
  icon?: IconName;
  /** A unit, shown after the value. */
  suffix?: string;
  trailing?: ReactNode;
  variant?: TextVariant;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactNode {
  const {
    label,
    isLabelHidden,
    error,
    isInvalid = Boolean(error),
    hint,
    icon,
    suffix,
    trailing,
    variant,
    fill,
    autoFocus,
    ref,
    ...inputProps
  } = props;
  const { colors, isDark } = useTheme();
  // A line height misaligns single-line input on iOS.
  const { lineHeight, ...textStyle } = useTextStyle(variant ?? 'body');
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? colors.primary : colors.outline;
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!);

  useEffect(() => {
    if (!autoFocus || !IS_AUTO_FOCUS_DELAYED) return;
    const timer = setTimeout(() => inputRef.current?.focus(), AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <Column gap="xs" fill={fill} style={fill && styles.fill}>
      {!isLabelHidden && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: isInvalid ? colors.error : idleBorderColor,
          },
          trailing ? styles.frameWithTrailing : undefined,
        ]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !IS_AUTO_FOCUS_DELAYED}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            !icon && styles.inputWithoutIcon,
            inputProps.multiline && styles.multilineInput,
            textStyle,
          ]}
        />
        {suffix && (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { alignSelf: 'flex-start' },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  frameWithTrailing: { paddingRight: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    maxHeight: 140,
    paddingVertical: SPACING.md,
    paddingHorizontal: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Takes over the frame's padding, so that a tap there focuses the input.
  inputWithoutIcon: { marginLeft: -SPACING.lg, paddingLeft: SPACING.lg },
  // Multiline text starts at the top, so the padding centres a single line.
  multilineInput: { paddingVertical: 15 },
  suffix: { flexShrink: 0 },
});
