import type { ReactNode } from 'react';

import { MEAL_LABELS, MEALS } from '@/domain/food/meals';
import type { Meal } from '@/domain/food/types';

import { SegmentedControl } from '../SegmentedControl';

const OPTIONS = MEALS.map((meal) => ({ value: meal, label: MEAL_LABELS[meal] }));

interface Props {
  value: Meal;
  onChange: (meal: Meal) => void;
}

export function MealControl(props: Props): ReactNode {
  return <SegmentedControl isProportional label="Meal" options={OPTIONS} {...props} />;
}
