import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/core/services/ServicesProvider';
import { advanceWorkout, type Transition } from '@/domain/workouts/player/transitions';

import { useActiveWorkout } from './useActiveWorkout';

interface Player {
  /** Epoch milliseconds, refreshed several times a second. */
  now: number;
  dispatch: (transition: Transition) => void;
}

const TICK_INTERVAL_MS = 250;

/** Drives the workout in progress. The interval only reads the clock; timers are timestamps. */
export function usePlayer(): Player {
  const { clock } = useServices();
  const { updateWorkout } = useActiveWorkout();
  const [now, setNow] = useState(() => clock.now().getTime());

  function dispatch(transition: Transition): void {
    const time = clock.now().getTime();
    setNow(time);
    updateWorkout((workout) => transition(workout, time));
  }

  const handleTick = useEffectEvent(() => dispatch(advanceWorkout));
  useEffect(() => {
    const timer = setInterval(() => handleTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return { now, dispatch };
}
