import { getTrailingRange } from '@/domain/dates';
import type { Recovery } from '@/domain/recovery/assessment';
import { listRecoveryDays, type RecoveryDay } from '@/domain/recovery/history';
import { LOAD_HISTORY_DAYS } from '@/domain/recovery/trainingLoad';

import { useCycle } from '../cycle/useCycle';
import { useRecords } from '../useRecords';
import { useToday } from '../useToday';

/** The last `dayCount` days, ending with today, or undefined while they load. */
export function useRecoveryDays(dayCount: number): RecoveryDay[] | undefined {
  const today = useToday();
  const range = getTrailingRange(today, dayCount);
  const cycleDays = useCycle()?.days;
  const checkIns = useRecords('recoveryCheckIn', range);
  const sessions = useRecords(
    'workoutSession',
    getTrailingRange(today, dayCount + LOAD_HISTORY_DAYS - 1),
  );
  return (
    cycleDays && checkIns && sessions && listRecoveryDays(range, { checkIns, cycleDays, sessions })
  );
}

/** Today's recovery: undefined while it loads, and null when there is no data. */
export function useRecovery(): Recovery | null | undefined {
  return useRecoveryDays(1)?.[0]?.recovery;
}
