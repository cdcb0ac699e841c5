import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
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

  return (
    <StackScreen
      title="Progress"
      footer={<Button icon="add" label="Log weight" onPress={() => setIsAddingWeight(true)} />}
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <WeightCard range={getBucketsRange(buckets)} />
      <ProgressCharts period={period} buckets={buckets} />
      <LoadProgressCard />
      <WeeklyReviewCard />
      {isAddingWeight && <WeightSheet onClose={() => setIsAddingWeight(false)} />}
    </StackScreen>
  );
}
