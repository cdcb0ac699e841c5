import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { useSnackbar, useSnackbarMessage } from '@/core/SnackbarProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';
import { Touchable } from './Touchable';

const ENTERING_ANIMATION = FadeInDown.duration(160);

interface Props {
  /** Takes up space in the parent instead of covering it. */
  isInline?: boolean;
}

/**
 * Draws the current message over the bottom edge of the parent view. Paper's `Snackbar` would
 * bundle the 1.3 MB MaterialCommunityIcons font, as does any Paper component that takes an icon.
 */
export function SnackbarHost({ isInline }: Props): ReactNode {
  const { colors } = useTheme();
  const message = useSnackbarMessage();
  const showSnackbar = useSnackbar();
  useAnnouncement(message?.text);
  if (!message) return null;

  const { key, text, action } = message;
  return (
    <Animated.View
      key={key}
      aria-live="polite"
      entering={ENTERING_ANIMATION}
      style={[
        styles.snackbar,
        !isInline && styles.overlay,
        { backgroundColor: colors.surfaceInverse },
      ]}
    >
      <Text variant="label" color="onSurfaceInverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            showSnackbar(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="button" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
  overlay: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  text: { flex: 1, padding: SPACING.lg },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
