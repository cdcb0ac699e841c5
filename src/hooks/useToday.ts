import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { Emitter } from '@/core/Emitter';
import { useServices } from '@/core/services/ServicesProvider';
import { type LocalDate, toLocalDate } from '@/domain/dates';

/** Polling also notices a changed clock or time zone, which a timer set for midnight would miss. */
const POLL_INTERVAL_MS = 15_000;

const ticks = new Emitter();
let subscriberCount = 0;
let stopTicks: () => void;

function startTicks(): () => void {
  const timer = setInterval(() => ticks.emit(), POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', () => ticks.emit());
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToTicks(listener: () => void): () => void {
  if (subscriberCount++ === 0) stopTicks = startTicks();
  const unsubscribe = ticks.subscribe(listener);
  return () => {
    unsubscribe();
    if (--subscriberCount === 0) stopTicks();
  };
}

/** A primitive derived from the current time; the component renders again when it changes. */
export function useClockValue<T extends string | number | boolean>(select: (now: Date) => T): T {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => select(clock.now()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
