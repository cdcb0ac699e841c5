import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Touchable } from './Touchable';

interface Props {
  /** What a screen reader announces. */
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, disabled, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View
        style={[
          styles.track,
          value
            ? { alignItems: 'flex-end', backgroundColor: colors.primary }
            : { alignItems: 'flex-start', backgroundColor: colors.outline },
        ]}
      >
        <View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onPrimary : colors.textSecondary },
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  track: { width: 50, padding: 5, borderRadius: RADIUS.full },
  thumb: { width: 20, height: 20, borderRadius: RADIUS.full },
});
