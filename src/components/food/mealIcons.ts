import type { Meal } from '@/domain/food/types';

import type { IconName } from '../Icon';

export const MEAL_ICONS: Record<Meal, IconName> = {
  breakfast: 'sunny-outline',
  lunch: 'partly-sunny-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
};
