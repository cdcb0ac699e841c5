import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIELD_LIMITS } from '@/constants/generated/limits';
import { hasLoad } from '@/domain/exercises/catalogue';
import { formatQuantity } from '@/domain/units';
import { getLoadStep } from '@/domain/workouts/exerciseHistory';
import type { SetPosition } from '@/domain/workouts/player/activeWorkout';
import { getLoadLimits } from '@/domain/workouts/setInputs';
import { useUnits } from '@/hooks/useProfile';
import type { SetInputs } from '@/hooks/workouts/useSetInputs';

import { Banner } from '../../Banner';
import { FieldError } from '../../FieldError';
import { Row } from '../../Layout';
import { Stepper } from '../../Stepper';

interface Props {
  current: SetPosition;
  inputs: SetInputs;
}

/** The reps and load of the current set, with the suggested increase. */
export function SetControls({ current, inputs }: Props): ReactNode {
  const units = useUnits();
  const { entry, set, setIndex } = current;
  const { exercise, suggestedKg } = entry;
  const isSuggestionOpen = suggestedKg !== null && setIndex === 0 && (set.kg ?? 0) < suggestedKg;
  if (set.reps === null && !hasLoad(exercise)) return null;
  return (
    <>
      <Row wrap gap="md" align="stretch">
        {set.reps !== null && (
          <View style={styles.stepper}>
            <Stepper
              label="Reps"
              caption={exercise.isUnilateral ? 'Each side' : 'Reps'}
              value={inputs.repsText}
              step={1}
              limits={FIELD_LIMITS.LoggedSet.reps}
              onChange={inputs.changeReps}
            />
          </View>
        )}
        {hasLoad(exercise) && (
          <View style={styles.stepper}>
            <Stepper
              label="Load"
              caption={units.weight.symbol}
              value={inputs.loadText}
              step={getLoadStep(exercise, set.kg ?? 0, units)}
              limits={getLoadLimits(units.weight)}
              onChange={inputs.changeLoad}
            />
          </View>
        )}
      </Row>
      <FieldError message={inputs.error} />
      {isSuggestionOpen && (
        <Banner
          icon="trending-up"
          tone="success"
          text="You did every rep last time"
          action={{
            label: `Try ${formatQuantity(suggestedKg, units.weight)}`,
            onPress: inputs.acceptSuggestion,
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Two steppers stack on the narrowest phones, where 12.5 would not fit between the buttons.
  stepper: { flexGrow: 1, flexBasis: 150 },
});
