import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

/** The system's current IANA time zone. */
export function getTimeZone(): string {
  return getCalendars()[0]?.timeZone ?? 'UTC';
}

/**
 * Hermes caches the UTC offset for `Date`, and React Native does not reset that cache when the time
 * zone changes. A reload starts a new runtime, whose initial zone is the new one, so it cannot loop.
 */
export function createTimeZoneReloader(): () => void {
  const initialTimeZone = getTimeZone();
  return () => {
    if (getTimeZone() !== initialTimeZone) void reloadAppAsync('The time zone changed');
  };
}
