import { sumBy } from 'es-toolkit';

import { countDaysBetween, getTrailingRange, isInRange, type LocalDate } from '../dates';
import type { RecordData } from '../records';
import { getSessionMinutes } from '../workouts/sessions';

export interface SessionEntry {
  date: LocalDate;
  data: Pick<RecordData<'workoutSession'>, 'startedAt' | 'endedAt' | 'effort'>;
}

export interface TrainingLoad {
  /** Effort × minutes over the last 7 days. */
  recent: number;
  /** The weekly mean over the last 28 days; null if the first of those weeks has no session. */
  usual: number | null;
}

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 4;

export const LOAD_HISTORY_DAYS = WEEK_COUNT * DAYS_PER_WEEK;

/** Bounds the load of a session that was left running. */
const MAX_SESSION_MINUTES = 180;

function sumLoads(sessions: readonly SessionEntry[]): number {
  return sumBy(
    sessions,
    ({ data }) => data.effort * Math.min(getSessionMinutes(data), MAX_SESSION_MINUTES),
  );
}

export function getTrainingLoad(sessions: readonly SessionEntry[], date: LocalDate): TrainingLoad {
  const historyRange = getTrailingRange(date, LOAD_HISTORY_DAYS);
  const weekRange = getTrailingRange(date, DAYS_PER_WEEK);
  const history = sessions.filter((session) => isInRange(session.date, historyRange));
  // With a shorter history, steady training would look like a spike.
  const coversAllWeeks = history.some(
    (session) => countDaysBetween(session.date, date) >= LOAD_HISTORY_DAYS - DAYS_PER_WEEK,
  );
  return {
    recent: sumLoads(history.filter((session) => isInRange(session.date, weekRange))),
    usual: coversAllWeeks ? sumLoads(history) / WEEK_COUNT : null,
  };
}
