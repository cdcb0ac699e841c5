import type { ReactNode } from 'react';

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
  const portions = listMealLogs(useDayRecords('foodLog', date) ?? [], meal).map((log) => log.data);
  const isEmpty = portions.length === 0;
  return (
    <Row gap="md">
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
