import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { listPeriodRanges } from '@/domain/cycle/phases';
import { type DateRange, isInRange } from '@/domain/dates';
import { getGoalWeightKg } from '@/domain/profile/targets';
import {
  computeWeightTrend,
  describeWeightChange,
  type WeightPoint,
} from '@/domain/progress/weight';
import { formatAmount, formatQuantity } from '@/domain/units';
import { useCycle } from '@/hooks/cycle/useCycle';
import { useProfile, useUnits } from '@/hooks/useProfile';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';

import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';
import { WeightChart } from './WeightChart';

/** A smaller change of the trend is shown as steady. */
const MIN_CHANGE_KG = 0.1;

interface ChangeChipProps {
  points: WeightPoint[];
  goalKg: number | null;
}

/** The trend's change over `points`, in green when it is towards her goal. */
function ChangeChip({ points, goalKg }: ChangeChipProps): ReactNode {
  const { weight } = useUnits();
  if (points.length < 2)
    return goalKg && <Chip tone="neutral" label={`Goal ${formatQuantity(goalKg, weight)}`} />;

  const startKg = points[0]!.trendKg;
  const trendChangeKg = points.at(-1)!.trendKg - startKg;
  const changeKg = Math.abs(trendChangeKg) < MIN_CHANGE_KG ? 0 : trendChangeKg;
  const isTowardsGoal = goalKg !== null && changeKg * (goalKg - startKg) > 0;
  const goalText = goalKg ? ` · goal ${formatAmount(goalKg, weight)}` : '';
  return (
    <Chip
      tone={isTowardsGoal ? 'success' : 'neutral'}
      label={describeWeightChange(changeKg, weight) + goalText}
    />
  );
}

export function WeightCard({ range }: { range: DateRange }): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const goalKg = getGoalWeightKg(profile, useToday());
  const { weight } = useUnits();
  const entries = useRecords('weightEntry');
  const cycle = useCycle();
  if (!entries || !cycle) return <Skeleton height={280} />;

  const points = computeWeightTrend(entries).filter((point) => isInRange(point.date, range));
  const latestKg = points.at(-1)?.trendKg ?? profile.weightKg;
  const periodRanges = listPeriodRanges(cycle, range);

  return (
    <Card>
      <Row wrap gap="sm" justify="space-between">
        <Column>
          <Text variant="overline">Weight trend</Text>
          <Text variant="numeralLarge">
            {formatAmount(latestKg, weight)}
            <Text color="textSecondary"> {weight.symbol}</Text>
          </Text>
        </Column>
        <ChangeChip points={points} goalKg={goalKg} />
      </Row>
      {points.length > 0 && (
        <WeightChart points={points} range={range} periodRanges={periodRanges} />
      )}
      <Text variant="caption" color="textSecondary">
        {points.length > 1
          ? 'The line smooths out daily ups and downs.'
          : 'Log your weight on a few days to see your trend.'}
        {points.length > 0 &&
          periodRanges.length > 0 &&
          ' Shaded days are your period, when a little water weight is normal.'}
      </Text>
      {entries.length > 0 && (
        <Button
          isCompact
          variant="secondary"
          label="All entries"
          onPress={() => navigation.navigate('WeightHistory')}
        />
      )}
    </Card>
  );
}
