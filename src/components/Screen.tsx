import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useContext } from 'react';
import {
  KeyboardAvoidingView,
  type RefreshControlProps,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, type SpacingName } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { useHideSplashScreen } from '@/hooks/useHideSplashScreen';

import { SnackbarHost } from './SnackbarHost';
import { TapGuard } from './TapGuard';

export interface ScreenLayoutProps {
  /** Stays above the content. */
  header?: ReactNode;
  /** Stays below the content and above the keyboard; it holds the primary action. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList; it then gets no padding. */
  isScrollable?: boolean;
  gap?: SpacingName;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard, scrolling, status bar and snackbar. */
export function Screen(props: ScreenLayoutProps): ReactNode {
  const { header, footer, isScrollable = true, gap = 'md', refreshControl, children } = props;
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  useHideSplashScreen();

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: isAboveTabBar ? 0 : insets.bottom },
      ]}
    >
      {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
      {/* Android draws edge to edge and does not resize the window, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {header}
        <View style={styles.fill}>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[styles.content, { gap: SPACING[gap] }]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {isFocused && <SnackbarHost />}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
      {isFocused && <TapGuard />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
