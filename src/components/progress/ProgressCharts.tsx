import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';
import { sumByDate } from '@/domain/progress/dailyTotals';
import { type Bucket, type ChartPeriod, getBucketsRange } from '@/domain/progress/periods';
import { createAverageSeries, createWorkoutSeries } from '@/domain/progress/series';
import { formatAmount } from '@/domain/units';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Skeleton } from '../Skeleton';
import { StatusCard } from '../workouts/StatusCard';
import { BarChartCard } from './BarChartCard';

interface Props {
  period: ChartPeriod;
  buckets: Bucket[];
}

export function ProgressCharts({ period, buckets }: Props): ReactNode {
  const navigation = useNavigation();
  const { kcalTarget, waterTargetMl } = useProfile();
  const { volume } = useUnits();
  const today = useToday();
  const range = getBucketsRange(buckets);
  const foodLogs = useRecords('foodLog', range);
  const waterLogs = useRecords('waterLog', range);
  const sessions = useRecords('workoutSession', range);
  if (!foodLogs || !waterLogs || !sessions) return <Skeleton height={180} count={3} />;

  const kcalTotals = sumByDate(foodLogs, (log) => log.data.kcal);
  const waterTotals = sumByDate(waterLogs, (log) => log.data.ml);
  const sessionDates = sessions.map((session) => session.date);
  const openTab = (screen: 'Food' | 'Workouts'): void =>
    navigation.navigate('Tabs', { screen }, { pop: true });

  return (
    <>
      <BarChartCard
        title="Calories · daily average"
        series={createAverageSeries(kcalTotals, buckets, today)}
        target={kcalTarget}
        color="primary"
        symbol="kcal"
        formatValue={formatNumber}
        emptyState={
          <StatusCard
            icon="flame"
            title="Calories"
            caption="Log a meal to start this chart."
            onPress={() => openTab('Food')}
          />
        }
      />
      <BarChartCard
        title={period === 'week' ? 'Workouts' : 'Workouts per week'}
        series={createWorkoutSeries(sessionDates, buckets)}
        color="success"
        formatValue={(count) => formatNumber(count, 1)}
        emptyState={
          <StatusCard
            icon="barbell"
            tone="success"
            title="Workouts"
            caption="Finish a workout to start this chart."
            onPress={() => openTab('Workouts')}
          />
        }
      />
      <BarChartCard
        title="Water · daily average"
        series={createAverageSeries(waterTotals, buckets, today)}
        target={waterTargetMl}
        color="water"
        symbol={volume.symbol}
        formatValue={(ml) => formatAmount(ml, volume)}
        emptyState={
          <StatusCard
            icon="water"
            tone="water"
            title="Water"
            caption="Log a glass to start this chart."
            onPress={() => navigation.navigate('Water')}
          />
        }
      />
    </>
  );
}
