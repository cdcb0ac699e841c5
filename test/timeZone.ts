import { runInThisContext } from 'node:vm';

// Jest's `process.env` is a copy; only the real one changes the time zone of `Date` and `Intl`.
const { env } = runInThisContext('process');
const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => setTimeZone(originalTimeZone));

/** Changes the time zone of the process until the end of the test. */
export function setTimeZone(timeZone: string) {
  env.TZ = timeZone;
}
