import { clamp, sumBy } from 'es-toolkit';

import { countDaysBetween, getTrailingRange, isInRange, type LocalDate } from '@/domain/dates';
import type { RecordData } from '@/domain/records';

export interface SessionEntry {
  date: LocalDate;
  data: Pick<RecordData<'workoutSession'>, 'startedAt' | 'endedAt' | 'effort'>;
}

export interface TrainingLoad {
  /** Effort × minutes over the last 7 days. */
  recent: number;
  /** The weekly mean over the last 28 days; null until the sessions span more than a week. */
  usual: number | null;
}

export const LOAD_HISTORY_DAYS = 28;
const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_MINUTE = 60_000;

/** Bounds the load of a session that was left running. */
const MAX_SESSION_MINUTES = 180;

function sumLoads(sessions: readonly SessionEntry[]): number {
  return sumBy(sessions, ({ data }) => {
    const minutes =
      (Date.parse(data.endedAt) - Date.parse(data.startedAt)) / MILLISECONDS_PER_MINUTE;
    return data.effort * clamp(minutes, 0, MAX_SESSION_MINUTES);
  });
}

export function getTrainingLoad(sessions: readonly SessionEntry[], date: LocalDate): TrainingLoad {
  const historyRange = getTrailingRange(date, LOAD_HISTORY_DAYS);
  const weekRange = getTrailingRange(date, DAYS_PER_WEEK);
  const history = sessions.filter((session) => isInRange(session.date, historyRange));
  // Counting the empty weeks before the first session would make any start look like a spike.
  const dayCount = Math.max(
    0,
    ...history.map((session) => countDaysBetween(session.date, date) + 1),
  );
  const weekCount = Math.ceil(dayCount / DAYS_PER_WEEK);

  return {
    recent: sumLoads(history.filter((session) => isInRange(session.date, weekRange))),
    usual: weekCount > 1 ? sumLoads(history) / weekCount : null,
  };
}
