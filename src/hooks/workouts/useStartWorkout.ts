import { useNavigation } from '@react-navigation/native';

import { useServices } from '@/core/services/ServicesProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import type { AdaptedDay } from '@/domain/workouts/adaptDay';
import { createSections, type PlanItem, type Sections } from '@/domain/workouts/items';
import type { PlanDay } from '@/domain/workouts/plan';
import { createWorkout } from '@/domain/workouts/player/activeWorkout';
import { returnToWorkout } from '@/domain/workouts/player/transitions';

import { useCatalogue } from '../exercises/useCatalogue';
import { useToday } from '../useToday';
import { useActiveWorkout } from './useActiveWorkout';
import { usePrefillLoader } from './usePrefillLoader';

interface WorkoutStarter {
  startDay: (adaptedDay: AdaptedDay) => void;
  startItems: (title: string, items: PlanItem[]) => void;
  resumeActiveWorkout: () => void;
}

export function useStartWorkout(): WorkoutStarter {
  const navigation = useNavigation();
  const { clock, cryptography } = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const { catalogue } = useCatalogue();
  const loadPrefill = usePrefillLoader();
  const { workout, setWorkout, updateWorkout } = useActiveWorkout();

  function resumeActiveWorkout(): void {
    updateWorkout((current) => returnToWorkout(current, clock.now().getTime()));
    navigation.navigate('WorkoutPlayer');
  }

  async function startWorkout(title: string, sections: Sections, day?: PlanDay): Promise<void> {
    if (workout) {
      showSnackbar({
        text: `Finish “${workout.title}” first.`,
        action: { label: 'Resume', onPress: resumeActiveWorkout },
      });
      return;
    }
    if (workout === undefined || !catalogue) return;
    const context = await loadPrefill();
    const details = {
      id: cryptography.createUuid(),
      title,
      date: today,
      planDay: day ? { id: day.id, date: day.date } : null,
    };
    const suggestsLoad = context.suggestsLoad && !day?.data.isLight;
    showSnackbar(null);
    setWorkout(
      createWorkout(
        details,
        sections,
        { ...context, catalogue, suggestsLoad },
        clock.now().getTime(),
      ),
    );
    navigation.navigate('WorkoutPlayer');
  }

  return {
    startDay: (adaptedDay) => startWorkout(adaptedDay.day.data.title, adaptedDay, adaptedDay.day),
    startItems: (title, items) => startWorkout(title, createSections(items)),
    resumeActiveWorkout,
  };
}
