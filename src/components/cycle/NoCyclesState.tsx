import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';

/** The empty state of the history and of the report. */
export function NoCyclesState(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="calendar"
      tone="period"
      title="No cycles yet"
      message="Add the periods you remember, and your cycles appear here."
    >
      <Button label="Add a period" onPress={() => navigation.navigate('PeriodEditor')} />
    </EmptyState>
  );
}
