import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { useSnackbar, useSnackbarMessage } from '@/core/SnackbarProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

/** Draws the current message over the bottom edge of the parent view. */
export function SnackbarHost(): ReactNode {
  const message = useSnackbarMessage();
  const showSnackbar = useSnackbar();
  useAnnouncement(message?.text);
  if (!message) return null;
  return (
    <Snackbar
      key={message.key}
      visible
      duration={Infinity}
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => showSnackbar(null)}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" color="onSurfaceInverse">
        {message.text}
      </Text>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0, paddingHorizontal: SPACING.sm },
  snackbar: { borderRadius: RADIUS.control },
  action: { minHeight: MIN_TARGET_SIZE },
});
