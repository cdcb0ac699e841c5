import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type ViewStyle } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { useTextStyle } from '../Text';

export const CODE_LENGTH = 6;

interface Props {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Digits typed after a complete code start a new one; a longer paste keeps its last digits. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const isAppendedToCompleteCode =
    previousCode.length === CODE_LENGTH &&
    digits.length > CODE_LENGTH &&
    digits.startsWith(previousCode);
  return digits.slice(isAppendedToCompleteCode ? CODE_LENGTH : 0).slice(-CODE_LENGTH);
}

/**
 * The cells take one character each, which breaks paste and autofill, so they only display the
 * code; one invisible input above them receives it.
 */
export function CodeField({ value, hasError, onChange }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const { lineHeight, ...textStyle } = useTextStyle('numeral', 1.2);
  const borderColors = Array.from({ length: CODE_LENGTH }, (_, index) => {
    if (hasError) return colors.error;
    return index === value.length ? colors.primary : colors.outline;
  });

  return (
    <View>
      <View aria-hidden>
        <OtpTextInput
          key={value}
          disabled
          tabIndex={-1}
          defaultValue={value}
          inputCount={CODE_LENGTH}
          tintColor={borderColors}
          offTintColor={borderColors}
          maxFontSizeMultiplier={1.2}
          containerStyle={styles.cells}
          textInputStyle={
            { ...styles.cell, ...textStyle, backgroundColor: colors.surface } as ViewStyle
          }
        />
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoComplete="one-time-code"
        onChangeText={(text) => onChange(parseCode(text, value))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { gap: 8 },
  cell: {
    flex: 1,
    width: 0,
    height: 60,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: RADIUS.control,
    fontWeight: 'normal',
  },
  // iOS sends no touches to a view whose opacity is under 0.01.
  input: { opacity: 0.011, color: 'transparent' },
});
