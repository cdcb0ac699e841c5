import type { Activity } from '@/domain/workouts/sessions';

import type { IconName } from '../../Icon';

export const ACTIVITY_ICONS: Record<Activity, IconName> = {
  walk: 'walk',
  run: 'footsteps',
  cycle: 'bicycle',
  swim: 'water',
  dance: 'musical-notes',
  yoga: 'body',
  sport: 'tennisball',
  hike: 'trail-sign',
  other: 'fitness',
};
