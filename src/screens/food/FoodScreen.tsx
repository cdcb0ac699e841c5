import type { ReactNode } from 'react';

import { TabScreen } from '@/components/TabScreen';

export function FoodScreen(): ReactNode {
  return <TabScreen title="Food">{null}</TabScreen>;
}
