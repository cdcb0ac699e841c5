import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { Screen } from '@/components/Screen';
import { Player } from '@/components/workouts/player/Player';
import { ThemeProvider } from '@/core/preferences/ThemeProvider';
import type { ScreenProps } from '@/core/routes';
import { useServices } from '@/core/services/ServicesProvider';
import { pauseWorkout } from '@/domain/workouts/player/transitions';
import { useActiveWorkout } from '@/hooks/workouts/useActiveWorkout';

export function WorkoutPlayerScreen({ navigation }: ScreenProps<'WorkoutPlayer'>): ReactNode {
  const { clock } = useServices();
  const { workout, setWorkout, updateWorkout } = useActiveWorkout();

  // Leaving by any route, Android's back button included, keeps the workout unless it is empty.
  const handleRemoval = useEffectEvent(() => {
    if (workout?.entries.length === 0) setWorkout(null);
    else updateWorkout((current) => pauseWorkout(current, clock.now().getTime()));
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleRemoval()), [navigation]);

  return (
    <ThemeProvider isAlwaysDark>
      {workout ? <Player workout={workout} /> : <Screen>{null}</Screen>}
    </ThemeProvider>
  );
}
