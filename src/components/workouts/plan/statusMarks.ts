import type { ColorName } from '@/constants/theme';
import type { PlanDay } from '@/domain/workouts/plan';

import type { IconName } from '../../Icon';

export const STATUS_MARKS: Record<PlanDay['data']['status'], { icon: IconName; color: ColorName }> =
  {
    done: { icon: 'checkmark-circle', color: 'success' },
    skipped: { icon: 'remove-circle-outline', color: 'textSecondary' },
    pending: { icon: 'barbell', color: 'textSecondary' },
  };
