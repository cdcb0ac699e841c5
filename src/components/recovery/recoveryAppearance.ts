import type { Tone } from '@/constants/theme';
import type { RecoveryLevel } from '@/domain/recovery/assessment';

import type { IconName } from '../Icon';

export const LEVEL_APPEARANCES: Record<RecoveryLevel, { icon: IconName; tone: Tone }> = {
  good: { icon: 'battery-full', tone: 'success' },
  moderate: { icon: 'battery-half', tone: 'primary' },
  low: { icon: 'bed', tone: 'luteal' },
};
