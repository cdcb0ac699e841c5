import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { RADIUS, SPACING } from '@/constants/theme';
import { useSnackbar, useSnackbarMessage } from '@/core/SnackbarProvider';

import { Text } from './Text';

const DURATION_MS = 5_000;

/** Draws the current message just above the position of this element. */
export function SnackbarHost(): ReactNode {
  const message = useSnackbarMessage();
  const showSnackbar = useSnackbar();
  return (
    <View style={styles.anchor}>
      {message && (
        <Snackbar
          key={message.key}
          visible
          duration={DURATION_MS}
          action={message.action && { ...message.action, style: styles.action }}
          onDismiss={() => showSnackbar(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          <Text variant="label" color="onSurfaceInverse">
            {message.text}
          </Text>
        </Snackbar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1 },
  wrapper: { paddingBottom: 0, paddingHorizontal: SPACING.sm },
  snackbar: { borderRadius: RADIUS.control },
  action: { paddingVertical: 2 },
});
