import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { formatCount, formatNumber } from '@/domain/numbers';
import type { Performance } from '@/domain/workouts/exerciseHistory';
import { createProgressSeries } from '@/domain/workouts/loadProgress';
import { useCatalogue } from '@/hooks/exercises/useCatalogue';
import { useUnits } from '@/hooks/useProfile';

import { ExercisePoster } from '../../exercises/ExercisePoster';
import { ListRow } from '../../ListRow';

/** One exercise with its latest value and the change since its first. */
export function ProgressRow({ performances }: { performances: readonly Performance[] }): ReactNode {
  const navigation = useNavigation();
  const { catalogue } = useCatalogue();
  const { exerciseId, name } = performances.at(-1)!;
  const { symbol, points } = createProgressSeries(performances, useUnits().weight);
  const latestValue = points.at(-1)?.value ?? 0;
  const latestText = `${formatNumber(latestValue, 1)} ${symbol}`;
  const gain = latestValue - (points[0]?.value ?? 0);
  const sessionCount = formatCount(performances.length, 'workout');
  return (
    <ListRow
      title={name}
      subtitle={
        gain > 0 ? `Up ${formatNumber(gain, 1)} ${symbol} in ${sessionCount}` : sessionCount
      }
      numeral={{ text: latestText, label: latestText }}
      leading={<ExercisePoster exercise={catalogue?.byId.get(exerciseId)} size={44} />}
      onPress={() => navigation.navigate('ExerciseProgress', { exerciseId, name })}
    />
  );
}
