import { useEffect } from 'react';

import type { Notifier } from '@/core/services/notifier';
import { useServices } from '@/core/services/ServicesProvider';
import { useSnackbar } from '@/core/SnackbarProvider';
import { TaskQueue } from '@/core/storage/TaskQueue';
import { createSchedule, type ScheduledReminder } from '@/domain/reminders/schedule';

import { useCycle } from '../cycle/useCycle';
import { useProfile } from '../useProfile';
import { useRecords } from '../useRecords';
import { useClockValue } from '../useToday';
import { useNotificationPermission } from './useNotificationPermission';

const reconciliations = new TaskQueue();

/** Schedules each notification again even if it is listed, because Android can drop its alarm. */
async function reconcileSchedule(
  notifier: Notifier,
  schedule: ScheduledReminder[],
  signal: AbortSignal,
): Promise<void> {
  for (const id of await notifier.listScheduledIds()) {
    if (!signal.aborted && !schedule.some((reminder) => reminder.id === id))
      await notifier.cancel(id);
  }
  for (const reminder of schedule) {
    if (!signal.aborted) await notifier.schedule(reminder);
  }
}

/** Keeps the phone's notifications equal to the records: at start, on any change, in any zone. */
export function useReminderSchedule(): void {
  const { notifier, clock } = useServices();
  const showSnackbar = useSnackbar();
  const { permission } = useNotificationPermission();
  const reminders = useRecords('reminder');
  const habits = useRecords('habit');
  const cycle = useCycle();
  const showsDetails = useProfile().showsPeriodOnLockScreen;
  const timeZoneOffset = useClockValue((now) => now.getTimezoneOffset());
  const isReady = permission === 'granted' && cycle !== undefined;
  const nextPeriodStart = cycle?.prediction?.nextStart;

  useEffect(() => {
    if (!isReady || !reminders || !habits) return;
    const controller = new AbortController();
    const schedule = createSchedule({
      reminders,
      habits,
      nextPeriodStart,
      showsDetails,
      now: clock.now(),
    });
    reconciliations
      .enqueue(() => reconcileSchedule(notifier, schedule, controller.signal))
      .catch(() => showSnackbar({ text: 'Your phone couldn’t schedule your reminders.' }));
    return () => controller.abort();
  }, [
    isReady,
    reminders,
    habits,
    nextPeriodStart,
    showsDetails,
    timeZoneOffset,
    notifier,
    clock,
    showSnackbar,
  ]);
}
