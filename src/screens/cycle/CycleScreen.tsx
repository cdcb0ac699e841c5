import type { ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';

export function CycleScreen(): ReactNode {
  return <TabScreen title="Cycle">{null}</TabScreen>;
}
