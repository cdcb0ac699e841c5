import type { ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';

export function WorkoutsScreen(): ReactNode {
  return <TabScreen title="Workouts">{null}</TabScreen>;
}
