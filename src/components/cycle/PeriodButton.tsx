import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { canStartPeriod } from '@/domain/cycle/edits';
import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';

import { Button } from '../Button';

/** Starts a period today, or edits the latest one while it is too recent for a new one. */
export function PeriodButton({ analysis }: { analysis: CycleAnalysis }): ReactNode {
  const navigation = useNavigation();
  const { startPeriod } = useCycleActions(analysis);
  const { cycles, days, today } = analysis;
  const start = cycles.at(-1)?.start;
  const canStart = start !== today && canStartPeriod(days, today);
  return (
    <Button
      fill
      variant="secondary"
      icon="water"
      iconColor="period"
      label={canStart ? 'Period started' : 'Edit period'}
      onPress={canStart ? startPeriod : () => navigation.navigate('PeriodEditor', { start })}
    />
  );
}
