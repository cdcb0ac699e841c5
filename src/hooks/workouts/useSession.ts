import type { LocalDate } from '@/domain/dates';
import type { Session } from '@/domain/workouts/sessions';

import { useDayRecords } from '../useRecords';

/** Undefined while it loads, and null if the session does not exist. */
export function useSession({
  sessionId,
  date,
}: {
  sessionId: string;
  date: LocalDate;
}): Session | null | undefined {
  const sessions = useDayRecords('workoutSession', date);
  return sessions && (sessions.find(({ id }) => id === sessionId) ?? null);
}
