import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { MealTarget } from '@/domain/food/types';

import { Button } from '../Button';

/** Returns to the food search, or replaces the current screen with it. */
export function SearchInsteadButton({ target }: { target: MealTarget }): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      label="Search instead"
      onPress={() => navigation.dispatch(StackActions.popTo('FoodSearch', target))}
    />
  );
}
