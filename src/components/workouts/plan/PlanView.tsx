import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Catalogue } from '@/domain/exercises/catalogue';
import { useActiveWorkout } from '@/hooks/workouts/useActiveWorkout';
import type { PlanSelection } from '@/hooks/workouts/usePlanSelection';

import { Button } from '../../Button';
import { EmptyState } from '../../EmptyState';
import { Skeleton } from '../../Skeleton';
import { ResumeCard } from '../ResumeCard';
import { OwnWorkouts } from './OwnWorkouts';
import { PlanWeek } from './PlanWeek';

interface Props {
  selection: PlanSelection;
  catalogue: Catalogue;
}

export function PlanView({ selection, catalogue }: Props): ReactNode {
  const navigation = useNavigation();
  const { workout } = useActiveWorkout();
  const { activePlan, adaptedDay, isLoading, selectedDate, selectDate } = selection;
  if (isLoading) return <Skeleton height={72} count={5} />;
  return (
    <>
      {workout && <ResumeCard workout={workout} />}
      {activePlan ? (
        <PlanWeek
          activePlan={activePlan}
          adaptedDay={adaptedDay}
          catalogue={catalogue}
          selectedDate={selectedDate}
          onSelectDate={selectDate}
        />
      ) : (
        <EmptyState
          icon="barbell"
          title="No plan yet"
          message="Ritu builds four weeks of workouts around your goal, your level and your equipment."
        >
          <Button label="Create my plan" onPress={() => navigation.navigate('NewPlan')} />
        </EmptyState>
      )}
      <OwnWorkouts catalogue={catalogue} />
    </>
  );
}
