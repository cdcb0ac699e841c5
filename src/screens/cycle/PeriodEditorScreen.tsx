import type { ReactNode } from 'react';

import { PeriodForm } from '@/components/cycle/PeriodForm';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import type { ScreenProps } from '@/core/routes';
import { getInitialSelection } from '@/domain/cycle/edits';
import { useCycle } from '@/hooks/cycle/useCycle';

export function PeriodEditorScreen({ route }: ScreenProps<'PeriodEditor'>): ReactNode {
  const analysis = useCycle();
  if (!analysis) {
    return (
      <StackScreen isModal>
        <Skeleton height={360} />
      </StackScreen>
    );
  }
  const cycle = analysis.cycles.find(({ start }) => start === route.params?.start) ?? null;
  const initialSelection = getInitialSelection(cycle, route.params?.suggestedStart);
  return <PeriodForm analysis={analysis} cycle={cycle} initialSelection={initialSelection} />;
}
