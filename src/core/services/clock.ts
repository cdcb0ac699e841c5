import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

export interface Clock {
  now(): Date;
}

/** The system's current IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/**
 * Hermes caches the time zone for the life of its runtime, and React Native never resets that cache.
 * So the JavaScript reloads when the app returns to the foreground in another zone.
 */
export function createDeviceClock(): Clock {
  const initialTimeZone = getTimeZone();
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && getTimeZone() !== initialTimeZone) {
      void reloadAppAsync('The time zone changed');
    }
  });
  return { now: () => new Date() };
}
