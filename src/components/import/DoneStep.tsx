import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ImportPlan } from '@/domain/import/importPlan';
import { summarizeRecords } from '@/domain/import/summary';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { StackScreen } from '../StackScreen';
import { SummaryList } from './SummaryList';

interface Props {
  plan: ImportPlan;
  onRestart: () => void;
}

export function DoneStep({ plan, onRestart }: Props): ReactNode {
  const navigation = useNavigation();
  const { counts } = summarizeRecords(plan.additions);
  const hasPeriods = counts.periods > 0;
  const footer = (
    <>
      {hasPeriods ? (
        <Button
          label="See my cycle"
          onPress={() => navigation.navigate('Tabs', { screen: 'Cycle' }, { pop: true })}
        />
      ) : (
        <Button label="Done" onPress={() => navigation.goBack()} />
      )}
      <Button variant="secondary" label="Import another file" onPress={onRestart} />
    </>
  );
  return (
    <StackScreen title="Import" footer={footer}>
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title="Your history is in"
        message={
          hasPeriods
            ? 'Your calendar now shows these periods.'
            : 'It’s saved on this phone and syncs to your account.'
        }
      />
      {plan.additions.length > 0 && <SummaryList counts={counts} />}
    </StackScreen>
  );
}
