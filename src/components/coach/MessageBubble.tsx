import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { splitBoldParts } from '@/domain/coach/messages';

import { Text } from '../Text';

export const BUBBLE_MAX_WIDTH = '88%';

interface Props {
  author: 'user' | 'coach';
  text: string;
}

export function MessageBubble({ author, text }: Props): ReactNode {
  const { colors } = useTheme();
  if (author === 'user') {
    return (
      <View style={[styles.bubble, styles.user, { backgroundColor: colors.primary }]}>
        <Text selectable color="onPrimary">
          {text}
        </Text>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.bubble,
        styles.coach,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <Text selectable>
        {splitBoldParts(text).map((part, index) =>
          index % 2 === 0 ? (
            part
          ) : (
            <Text key={index} variant="bodyStrong">
              {part}
            </Text>
          ),
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: BUBBLE_MAX_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  coach: { alignSelf: 'flex-start', borderWidth: 1, borderBottomLeftRadius: SPACING.xs },
});
