import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, offline, error or permission-denied state, centred in the remaining space. */
export function EmptyState({ icon, tone = 'primary', title, message, children }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <View style={[styles.halo, { backgroundColor: colors[TONES[tone].container] }]}>
        <View style={[styles.disc, { backgroundColor: colors.surface }]}>
          <Icon name={icon} size={42} color={TONES[tone].content} />
        </View>
      </View>
      <Column gap="sm">
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  halo: { alignSelf: 'center', padding: 22, borderRadius: RADIUS.full },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  actions: { paddingHorizontal: SPACING.xl },
});
