import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CycleAnalysis } from '@/domain/cycle/types';
import { useCycleActions } from '@/hooks/cycle/useCycleActions';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

interface Props {
  analysis: CycleAnalysis;
  onLogToday: () => void;
}

export function NoPeriodState({ analysis, onLogToday }: Props): ReactNode {
  const navigation = useNavigation();
  const { startPeriod } = useCycleActions(analysis);
  return (
    <EmptyState
      icon="moon"
      tone="period"
      title="When did your last period start?"
      message="Add one date and Ritu can estimate your next period and fit your workouts around it."
    >
      <Button label="Add last period" onPress={() => navigation.navigate('PeriodEditor')} />
      <Button
        variant="secondary"
        icon="water"
        iconColor="period"
        label="It started today"
        onPress={startPeriod}
      />
      <Button
        isCompact
        variant="link"
        label="Import from another app"
        onPress={() => navigation.navigate('Import')}
      />
      <Button isCompact variant="link" label="Just log how I feel" onPress={onLogToday} />
    </EmptyState>
  );
}
