import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  tone?: Tone;
  text: string;
  action?: { label: string; onPress: () => void };
}

/** A one- or two-line notice within a screen or a card. */
export function Banner({ icon, tone = 'neutral', text, action }: Props): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONES[tone];
  const textColor = tone === 'neutral' ? 'text' : content;
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={18} color={content} />
      <Text variant="label" color={textColor} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={textColor} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { justifyContent: 'center', maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
});
