import { type ReactNode, useContext, useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/theme';
import { AppLockContext } from '@/core/appLock';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { useCanPresentSheet } from '@/hooks/useCanPresentSheet';

import { DiscardPrompt } from './DiscardPrompt';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SnackbarHost } from './SnackbarHost';
import { Text } from './Text';

const DISMISS_DISTANCE = 60;

/** A transform: `SlideInDown` ends at the initial position even if the keyboard has moved it. */
const ENTERING_ANIMATION = FadeInDown.duration(220).withInitialValues({ translateY: 160 });

interface Props {
  title: string;
  subtitle?: string;
  /** Stays below the scrolling content; it holds the primary action. */
  footer?: ReactNode;
  /** The sheet holds unsaved input, so dismissing it asks first. */
  isDirty?: boolean;
  /** Called for the close button, the backdrop, a downward swipe and Android's back button. */
  onClose: () => void;
  children?: ReactNode;
}

/** A bottom sheet. It is open while it is mounted, so its state starts fresh each time. */
export function Sheet({ title, subtitle, footer, isDirty, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A modal is drawn above the lock screen, so it hides while the app is locked.
  const isLocked = useContext(AppLockContext)?.isLocked;
  const canPresent = useCanPresentSheet();
  const [isDismissalPending, setIsDismissalPending] = useState(false);
  const dismissSheet = isDirty ? () => setIsDismissalPending(true) : onClose;
  const footerContent =
    isDirty && isDismissalPending ? (
      <DiscardPrompt onDiscard={onClose} onCancel={() => setIsDismissalPending(false)} />
    ) : (
      footer
    );
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) dismissSheet();
    });

  // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible={canPresent && !isLocked}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View
            style={[
              styles.backdrop,
              { minHeight: insets.top + SPACING.xl, paddingTop: insets.top },
            ]}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={dismissSheet}
              style={StyleSheet.absoluteFill}
            />
            <SnackbarHost isInline />
          </View>
          <Animated.View
            entering={ENTERING_ANIMATION}
            onAccessibilityEscape={dismissSheet}
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.md },
            ]}
          >
            <GestureDetector gesture={swipeGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.outline }]} />
                <Row align="flex-start" style={styles.titleRow}>
                  <Column fill style={styles.titles}>
                    <Text variant="heading">{title}</Text>
                    {subtitle && (
                      <Text variant="caption" color="textSecondary">
                        {subtitle}
                      </Text>
                    )}
                  </Column>
                  <IconButton
                    icon="close"
                    label="Close"
                    color="textSecondary"
                    onPress={dismissSheet}
                  />
                </Row>
              </View>
            </GestureDetector>
            {children && (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            )}
            {footerContent && <View style={styles.footer}>{footerContent}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { flexGrow: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACING.sm, padding: SPACING.sm },
  titleRow: { paddingLeft: SPACING.sm },
  // Centres the first line of the title on the close button, with or without a subtitle.
  titles: { paddingTop: SPACING.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: RADIUS.full },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
