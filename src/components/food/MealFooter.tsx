import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useTheme } from '@/core/preferences/ThemeProvider';
import { listMealLogs } from '@/domain/food/foodLogs';
import { summarizePortions } from '@/domain/food/labels';
import { MEAL_LABELS } from '@/domain/food/meals';
import type { MealTarget } from '@/domain/food/types';
import { useDayRecords } from '@/hooks/useRecords';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface Props {
  target: MealTarget;
  onDone: () => void;
}

/** The running total of the meal that is being logged. */
export function MealFooter({ target: { date, meal }, onDone }: Props): ReactNode {
  const { colors } = useTheme();
  const portions = listMealLogs(useDayRecords('foodLog', date) ?? [], meal).map((log) => log.data);
  const isEmpty = portions.length === 0;
  return (
    <Row gap="md" style={[styles.bar, { borderTopColor: colors.outline }]}>
      <Column fill accessible aria-live="polite">
        <Text variant="overline" maxScale={1.3}>
          {MEAL_LABELS[meal]}
        </Text>
        <Text variant="bodyStrong" maxScale={1.3}>
          {isEmpty ? 'Nothing added yet' : summarizePortions(portions)}
        </Text>
      </Column>
      <Button
        isCompact
        variant={isEmpty ? 'secondary' : 'primary'}
        icon="checkmark"
        label="Done"
        onPress={onDone}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The margins cancel the padding of the screen's footer, so that the border meets the list.
  bar: {
    marginHorizontal: -SPACING.lg,
    marginTop: -SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
