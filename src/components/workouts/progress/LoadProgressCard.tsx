import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { rankExercises } from '@/domain/workouts/loadProgress';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

import { Button } from '../../Button';
import { Card } from '../../Card';
import { Column } from '../../Layout';
import { Skeleton } from '../../Skeleton';
import { Text } from '../../Text';
import { ProgressRow } from './ProgressRow';

const ROW_COUNT = 3;

/** Her most frequent lifts, each of which opens its chart. */
export function LoadProgressCard(): ReactNode {
  const navigation = useNavigation();
  const history = useExerciseHistory();
  if (!history) return <Skeleton height={120} />;
  if (history.size === 0) return null;
  const rankedExercises = rankExercises(history);
  return (
    <Card gap="xs">
      <Text variant="overline">Progress by exercise</Text>
      <Column>
        {rankedExercises.slice(0, ROW_COUNT).map((performances) => (
          <ProgressRow key={performances[0]!.exerciseId} performances={performances} />
        ))}
      </Column>
      {history.size > ROW_COUNT && (
        <Button
          isCompact
          variant="secondary"
          label={`See all ${history.size} exercises`}
          onPress={() => navigation.navigate('LoggedExercises')}
        />
      )}
    </Card>
  );
}
