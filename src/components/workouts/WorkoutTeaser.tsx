import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { LIGHT_COLORS, DARK_COLORS, SPACING } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/core/preferences/ThemeProvider';
import type { Exercise } from '@/domain/exercises/catalogue';

import { Card } from '../Card';
import { ExercisePoster } from '../exercises/ExercisePoster';
import { Column } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  overline: string;
  title: string;
  caption: string;
  exercise: Exercise | undefined;
  /** The button. */
  children: ReactNode;
  onPress: () => void;
}

const MAX_POSTER_SIZE = 112;

/** The dark card that leads into a workout. */
export function WorkoutTeaser({
  overline,
  title,
  caption,
  exercise,
  children,
  onPress,
}: Props): ReactNode {
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const backgroundColor = isDark ? DARK_COLORS.surfaceVariant : LIGHT_COLORS.surfaceInverse;
  return (
    <ThemeProvider isAlwaysDark>
      <Card style={[styles.card, { backgroundColor, borderColor: backgroundColor }]}>
        <Column fill gap="sm" align="flex-start">
          <Touchable onPress={onPress} style={styles.summary}>
            <Text variant="overline" color="primaryText">
              {overline}
            </Text>
            <Text variant="heading">{title}</Text>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Touchable>
          {children}
        </Column>
        <ExercisePoster exercise={exercise} size={Math.min(MAX_POSTER_SIZE, width * 0.29)} />
      </Card>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
    paddingRight: SPACING.md,
  },
  summary: { alignSelf: 'stretch' },
});
