import type { ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';

export function CoachScreen(): ReactNode {
  return <TabScreen title="Coach">{null}</TabScreen>;
}
