import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { CatalogueGate } from '@/components/exercises/CatalogueGate';
import { ExerciseLibrary } from '@/components/exercises/ExerciseLibrary';
import { ExerciseRow } from '@/components/exercises/ExerciseRow';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { HistoryView } from '@/components/workouts/history/HistoryView';
import { PlanView } from '@/components/workouts/plan/PlanView';
import { SPACING } from '@/constants/theme';
import { describePlanWeek } from '@/domain/workouts/plan';
import { useActiveWorkout } from '@/hooks/workouts/useActiveWorkout';
import { usePlanSelection } from '@/hooks/workouts/usePlanSelection';
import { useStartWorkout } from '@/hooks/workouts/useStartWorkout';

const VIEWS = [
  { value: 'plan', label: 'My plan' },
  { value: 'exercises', label: 'Exercises' },
  { value: 'history', label: 'History' },
] as const;

export function WorkoutsScreen(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('plan');
  const selection = usePlanSelection();
  const { workout } = useActiveWorkout();
  const { startDay } = useStartWorkout();
  const { activePlan, adaptedDay, selectedDate } = selection;
  const plan = activePlan?.plan;
  const canStart = view === 'plan' && !workout && adaptedDay?.day.data.status === 'pending';

  return (
    <TabScreen
      overline={plan ? describePlanWeek(plan, selectedDate) : 'Your training'}
      title="Workouts"
      actions={
        <IconButton
          icon="refresh"
          label="New plan"
          onPress={() => navigation.navigate('NewPlan')}
        />
      }
      isScrollable={view !== 'exercises'}
      footer={
        canStart && (
          <Button icon="play" label="Start workout" onPress={() => startDay(adaptedDay)} />
        )
      }
    >
      <Column gap="md" style={view === 'exercises' ? styles.library : styles.page}>
        <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
        {view === 'plan' && (
          <CatalogueGate>
            {(catalogue) => <PlanView selection={selection} catalogue={catalogue} />}
          </CatalogueGate>
        )}
        {view === 'exercises' && (
          <CatalogueGate>
            {(catalogue) => (
              <ExerciseLibrary
                catalogue={catalogue}
                renderExercise={(exercise) => (
                  <ExerciseRow
                    exercise={exercise}
                    onPress={() =>
                      navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })
                    }
                  />
                )}
              />
            )}
          </CatalogueGate>
        )}
        {view === 'history' && <HistoryView />}
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  library: { flex: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
});
