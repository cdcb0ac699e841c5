import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { listPeriodRanges } from '@/domain/cycle/phases';
import { type DateRange, isInRange } from '@/domain/dates';
import { getGoalWeightKg } from '@/domain/profile/targets';
import { computeWeightTrend } from '@/domain/progress/weight';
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

export function WeightCard({
  range,
  onAddWeight,
}: {
  range: DateRange;
  onAddWeight: () => void;
}): ReactNode {
  const navigation = useNavigation();
  const profile = useProfile();
  const goalKg = getGoalWeightKg(profile, useToday());
  const { weight } = useUnits();
  const entries = useRecords('weightEntry');
  const cycle = useCycle();
  if (!entries || !cycle) return <Skeleton height={280} />;

  const points = computeWeightTrend(entries).filter((point) => isInRange(point.date, range));
  const latestKg = points.at(-1)?.trendKg ?? profile.weightKg;
  const changeKg = latestKg - (points[0]?.trendKg ?? latestKg);
  const isSteady = Math.abs(changeKg) < MIN_CHANGE_KG;
  const isTowardsGoal =
    !isSteady && goalKg !== null && changeKg * (goalKg - (latestKg - changeKg)) > 0;
  const periodRanges = listPeriodRanges(cycle, range);
  const changeText = isSteady
    ? 'Steady'
    : `${changeKg < 0 ? 'Down' : 'Up'} ${formatQuantity(Math.abs(changeKg), weight)}`;
  const chipLabel =
    points.length > 1
      ? compact([changeText, goalKg && `goal ${formatAmount(goalKg, weight)}`]).join(' · ')
      : goalKg && `Goal ${formatQuantity(goalKg, weight)}`;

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
        {chipLabel && <Chip tone={isTowardsGoal ? 'success' : 'neutral'} label={chipLabel} />}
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
      <Row gap="sm">
        <Button
          fill
          isCompact
          variant="secondary"
          label="All entries"
          onPress={() => navigation.navigate('WeightHistory')}
        />
        <Button fill isCompact label="Log weight" onPress={onAddWeight} />
      </Row>
    </Card>
  );
}
