import type { DateRange } from '@/domain/dates';
import type { WeekLogs } from '@/domain/progress/weeklyReview';

import { useRecords } from '../useRecords';

export function useWeekLogs(range: DateRange): WeekLogs | undefined {
  const foodLogs = useRecords('foodLog', range);
  const waterLogs = useRecords('waterLog', range);
  const sessions = useRecords('workoutSession', range);
  const checkIns = useRecords('recoveryCheckIn', range);
  return (
    foodLogs && waterLogs && sessions && checkIns && { foodLogs, waterLogs, sessions, checkIns }
  );
}
