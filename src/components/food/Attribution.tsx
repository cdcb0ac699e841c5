import type { ReactNode } from 'react';

import type { Food } from '@/domain/food/types';

import { Text } from '../Text';

/** The credit that the licence requires wherever one of `foods` comes from Open Food Facts. */
export function Attribution({ foods }: { foods: readonly Pick<Food, 'source'>[] }): ReactNode {
  if (!foods.some((food) => food.source === 'open_food_facts')) return null;
  return (
    <Text variant="caption" color="textSecondary" align="center">
      Data from Open Food Facts (ODbL)
    </Text>
  );
}
