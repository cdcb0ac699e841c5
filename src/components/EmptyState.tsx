import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconHalo } from './IconHalo';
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
export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <Column gap="xl" justify="center" style={styles.container}>
      <IconHalo icon={icon} tone={tone} />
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
  actions: { paddingHorizontal: SPACING.xl },
});
