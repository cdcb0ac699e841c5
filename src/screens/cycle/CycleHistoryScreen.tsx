import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { CycleList } from '@/components/cycle/CycleList';
import { CycleStatistics } from '@/components/cycle/CycleStatistics';
import { NoCyclesState } from '@/components/cycle/NoCyclesState';
import { PatternList } from '@/components/cycle/PatternList';
import { SegmentChart } from '@/components/cycle/SegmentChart';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { summarizeCycles } from '@/domain/cycle/insights';
import { RECENT_CYCLE_COUNT } from '@/domain/cycle/prediction';
import { useCycle } from '@/hooks/cycle/useCycle';
import { useCycleInsights } from '@/hooks/cycle/useCycleInsights';

const TITLE = 'History and insights';

export function CycleHistoryScreen(): ReactNode {
  const navigation = useNavigation();
  const analysis = useCycle();
  const insights = useCycleInsights();
  if (!analysis?.cycles.length) {
    return (
      <StackScreen title={TITLE}>
        {analysis ? <NoCyclesState /> : <Skeleton height={120} count={4} />}
      </StackScreen>
    );
  }

  const recentCycles = analysis.cycles
    .filter(({ isExcluded }) => !isExcluded)
    .slice(-(RECENT_CYCLE_COUNT + 1));
  const hasMeans = insights?.summaries.some(({ means }) =>
    Object.values(means).some((mean) => mean !== null),
  );
  return (
    <StackScreen
      title={TITLE}
      gap="lg"
      action={
        <IconButton
          icon="add"
          label="Add a period"
          onPress={() => navigation.navigate('PeriodEditor')}
        />
      }
      footer={
        <Button
          icon="document-text-outline"
          label="Make a doctor’s report"
          onPress={() => navigation.navigate('CycleReport')}
        />
      }
    >
      <CycleStatistics {...summarizeCycles(recentCycles)} />
      <Section title="Your patterns">
        {insights ? <PatternList patterns={insights.patterns} /> : <Skeleton height={120} />}
      </Section>
      {insights && hasMeans && (
        <Section
          title={analysis.hasOvulation ? 'Averages by phase' : 'Averages around your period'}
        >
          <SegmentChart summaries={insights.summaries} />
        </Section>
      )}
      <Section title="Your cycles">
        <CycleList analysis={analysis} />
      </Section>
    </StackScreen>
  );
}
