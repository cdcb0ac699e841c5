import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatRelativeDate } from '@/domain/dateFormats';
import { MEAL_LABELS, MEALS } from '@/domain/food/meals';
import type { Meal, MealTarget } from '@/domain/food/types';
import { useToday } from '@/hooks/useToday';

import { Icon } from '../Icon';
import { Row } from '../Layout';
import { OptionList } from '../OptionList';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { MEAL_ICONS } from './mealIcons';

const OPTIONS = MEALS.map((meal) => ({
  value: meal,
  label: MEAL_LABELS[meal],
  icon: MEAL_ICONS[meal],
}));

interface Props {
  target: MealTarget;
  onChange: (meal: Meal) => void;
}

/** A screen title that names the target meal and day, and changes the meal. */
export function MealTitle({ target: { date, meal }, onChange }: Props): ReactNode {
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function selectMeal(newMeal: Meal): void {
    setIsOpen(false);
    onChange(newMeal);
  }

  return (
    <>
      <Touchable
        aria-label={`Change meal, ${meal}, ${formatRelativeDate(date, today)}`}
        onPress={() => setIsOpen(true)}
        style={styles.title}
      >
        <Row gap="xs">
          <Text variant="section" numberOfLines={1} maxScale={1.3}>
            {MEAL_LABELS[meal]}
          </Text>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Row>
        <Text variant="caption" color="textSecondary" maxScale={1.3}>
          {formatRelativeDate(date, today)}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title="Which meal?" onClose={() => setIsOpen(false)}>
          <OptionList options={OPTIONS} value={meal} onChange={selectMeal} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
