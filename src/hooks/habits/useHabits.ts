import { useState } from 'react';

import { getTrailingRange } from '@/domain/dates';
import { type HabitStatus, listHabitStatuses } from '@/domain/habits/habits';

import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

const RECENT_DAY_COUNT = 28;

/** Each habit with its streak. Older ticks load only while a streak reaches that far back. */
export function useHabits(): HabitStatus[] | undefined {
  const today = useToday();
  const [dayCount, setDayCount] = useState(RECENT_DAY_COUNT);
  const habits = useRecords('habit');
  const recentChecks = useRecords('habitCheck', getTrailingRange(today, RECENT_DAY_COUNT));
  const checks = useRecords('habitCheck', getTrailingRange(today, dayCount));
  if (!habits || !recentChecks) return undefined;

  const statuses = listHabitStatuses(habits, checks ?? recentChecks, today);
  if (checks && statuses.some(({ streakDays }) => streakDays >= dayCount - 1))
    setDayCount(dayCount * 4);
  return statuses;
}
