import { meanBy, sumBy } from 'es-toolkit';

import { type DateRange, isInRange, type LocalDate } from '../dates';
import type { StoredRecord } from '../records';
import { getSessionMinutes } from '../workouts/sessions';
import { averageLoggedDays, sumByDate } from './dailyTotals';

export interface WeekLogs {
  foodLogs: readonly StoredRecord<'foodLog'>[];
  waterLogs: readonly StoredRecord<'waterLog'>[];
  sessions: readonly StoredRecord<'workoutSession'>[];
  checkIns: readonly StoredRecord<'recoveryCheckIn'>[];
}

/** Each average is over the days on which it was logged, and null without any. */
export interface WeekSummary {
  averageKcal: number | null;
  averageProteinG: number | null;
  averageWaterMl: number | null;
  averageSleepHours: number | null;
  workoutCount: number;
  workoutMinutes: number;
  loggedDayCount: number;
}

export function summarizeWeek(logs: WeekLogs, range: DateRange, today: LocalDate): WeekSummary {
  const { foodLogs, waterLogs, sessions, checkIns } = logs;
  const computeAverage = <T extends { date: LocalDate }>(
    records: readonly T[],
    getValue: (record: T) => number,
  ): number | null => averageLoggedDays(sumByDate(records, getValue), range, today);
  const weekSessions = sessions.filter((session) => isInRange(session.date, range));
  // Last night's sleep is complete, unlike today's food and water, so today counts.
  const weekCheckIns = checkIns.filter((checkIn) => isInRange(checkIn.date, range));
  const loggedDates = [...foodLogs, ...waterLogs, ...sessions, ...checkIns].map((log) => log.date);

  return {
    averageKcal: computeAverage(foodLogs, (log) => log.data.kcal),
    averageProteinG: computeAverage(foodLogs, (log) => log.data.protein),
    averageWaterMl: computeAverage(waterLogs, (log) => log.data.ml),
    averageSleepHours:
      weekCheckIns.length > 0 ? meanBy(weekCheckIns, ({ data }) => data.sleepHours) : null,
    workoutCount: weekSessions.length,
    workoutMinutes: sumBy(weekSessions, (session) => getSessionMinutes(session.data)),
    loggedDayCount: new Set(loggedDates.filter((date) => isInRange(date, range))).size,
  };
}
