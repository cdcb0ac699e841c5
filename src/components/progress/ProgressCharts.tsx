import type { ReactNode } from 'react';

import { formatNumber } from '@/domain/numbers';
import { sumByDate } from '@/domain/progress/dailyTotals';
import { type Bucket, getBucketsRange } from '@/domain/progress/periods';
import { createAverageSeries, createWorkoutSeries } from '@/domain/progress/series';
import { formatQuantity } from '@/domain/units';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Skeleton } from '../Skeleton';
import { BarChartCard } from './BarChartCard';

export function ProgressCharts({ buckets }: { buckets: Bucket[] }): ReactNode {
  const { kcalTarget, waterTargetMl } = useProfile();
  const { volume } = useUnits();
  const today = useToday();
  const range = getBucketsRange(buckets);
  const foodLogs = useRecords('foodLog', range);
  const waterLogs = useRecords('waterLog', range);
  const sessions = useRecords('workoutSession', range);
  if (!foodLogs || !waterLogs || !sessions) return <Skeleton height={180} count={3} />;

  return (
    <>
      <BarChartCard
        title="Calories · daily average"
        series={createAverageSeries(
          sumByDate(foodLogs, (log) => log.data.kcal),
          buckets,
          today,
        )}
        target={kcalTarget}
        color="primary"
        emptyText="Log a meal and your calories appear here."
        formatValue={(kcal) => `${formatNumber(kcal)} kcal`}
      />
      <BarChartCard
        title="Workouts per week"
        series={createWorkoutSeries(
          sessions.map((session) => session.date),
          buckets,
        )}
        color="success"
        emptyText="Finish a workout and it appears here."
        formatValue={(count) => formatNumber(count, 1)}
      />
      <BarChartCard
        title="Water · daily average"
        series={createAverageSeries(
          sumByDate(waterLogs, (log) => log.data.ml),
          buckets,
          today,
        )}
        target={waterTargetMl}
        color="water"
        emptyText="Log a glass and your water appears here."
        formatValue={(ml) => formatQuantity(ml, volume)}
      />
    </>
  );
}
