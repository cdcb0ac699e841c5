import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Catalogue, Exercise } from '@/domain/exercises/catalogue';
import { formatQuantity } from '@/domain/units';
import { formatPrescription, type PlanItem } from '@/domain/workouts/items';
import { useUnits } from '@/hooks/useProfile';
import { useExerciseHistory } from '@/hooks/workouts/useExerciseHistory';

import { ExerciseRow } from '../../exercises/ExerciseRow';
import { IconButton } from '../../IconButton';

interface Props {
  items: readonly PlanItem[];
  catalogue: Catalogue;
  /** Adds a swap button, and last time's load, to each row. */
  onSwap?: (exercise: Exercise) => void;
}

export function ItemRows({ items, catalogue, onSwap }: Props): ReactNode {
  const navigation = useNavigation();
  const { weight } = useUnits();
  const history = useExerciseHistory();
  return items.map((item, index) => {
    const exercise = catalogue.byId.get(item.exerciseId);
    if (!exercise) return null;
    const lastKg = onSwap && history?.get(exercise.id)?.at(-1)?.bestSet.kg;
    const lastLoad = lastKg ? ` · last time ${formatQuantity(lastKg, weight)}` : '';
    return (
      <ExerciseRow
        key={`${index}/${exercise.id}`}
        exercise={exercise}
        subtitle={formatPrescription(item, exercise.isUnilateral) + lastLoad}
        trailing={
          onSwap && (
            <IconButton
              icon="swap-horizontal"
              color="textSecondary"
              label={`Swap ${exercise.name}`}
              style={styles.swapButton}
              onPress={() => onSwap(exercise)}
            />
          )
        }
        onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
      />
    );
  });
}

const styles = StyleSheet.create({ swapButton: { marginRight: -SPACING.sm } });
