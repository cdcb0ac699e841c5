import { type ReactNode, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { ProgressCharts } from '@/components/progress/ProgressCharts';
import { WeeklyReviewCard } from '@/components/progress/WeeklyReviewCard';
import { WeightCard } from '@/components/progress/WeightCard';
import { WeightSheet } from '@/components/progress/WeightSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { LoadProgressCard } from '@/components/workouts/progress/LoadProgressCard';
import { type ChartPeriod, getBucketsRange, listBuckets } from '@/domain/progress/periods';
import { useToday } from '@/hooks/useToday';

const PERIOD_OPTIONS = [
  { value: 'week', label: 'Week' },
  { value: 'twoMonths', label: '2 months' },
  { value: 'year', label: 'Year' },
] as const;

export function ProgressScreen(): ReactNode {
  const [period, setPeriod] = useState<ChartPeriod>('week');
  const [isAddingWeight, setIsAddingWeight] = useState(false);
  const buckets = listBuckets(period, useToday());
  const addWeight = (): void => setIsAddingWeight(true);

  return (
    <StackScreen
      title="Progress"
      action={<IconButton icon="add" label="Add weight" onPress={addWeight} />}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <WeightCard range={getBucketsRange(buckets)} onAddWeight={addWeight} />
      <ProgressCharts buckets={buckets} />
      <LoadProgressCard />
      <WeeklyReviewCard />
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </StackScreen>
  );
}
