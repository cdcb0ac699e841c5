import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { CycleAnalysis } from '@/domain/cycle/types';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Row } from '../Layout';
import { PeriodButton } from './PeriodButton';

interface Props {
  analysis: CycleAnalysis;
  onLogToday: () => void;
}

export function NoPeriodState({ analysis, onLogToday }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="moon"
      tone="period"
      title="When did your last period start?"
      message="Add one date and Ritu can estimate your next period and fit your workouts around it."
    >
      <Button label="Add last period" onPress={() => navigation.navigate('PeriodEditor')} />
      <Row>
        <PeriodButton analysis={analysis} />
      </Row>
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
