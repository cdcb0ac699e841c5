import type { NotificationPermission, Notifier } from '@/core/services/notifier';
import { getWeekday, toLocalDate } from '@/domain/dates';
import type { ReminderKind, ScheduledReminder } from '@/domain/reminders/schedule';

export interface FakeNotifier extends Notifier {
  /** The pending notifications by id. */
  scheduled: Map<string, ScheduledReminder>;
  currentPermission: NotificationPermission;
  /** The notifications that fire in the minute of `time`. */
  listDue(time: Date): ScheduledReminder[];
  /** Without a running app, the tap is delivered when one starts. */
  tapNotification(reminder: ScheduledReminder): void;
}

/** Records what is scheduled and shows nothing. A permission request is granted unless denied. */
export function createFakeNotifier(
  initialPermission: NotificationPermission = 'undetermined',
): FakeNotifier {
  const scheduled = new Map<string, ScheduledReminder>();
  let tapListener: ((kind: ReminderKind) => void) | undefined;
  let launchKind: ReminderKind | undefined;

  const notifier: FakeNotifier = {
    scheduled,
    currentPermission: initialPermission,
    schedule: async (reminder) => void scheduled.set(reminder.id, reminder),
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    listScheduledIds: async () => [...scheduled.keys()],
    permission: async () => notifier.currentPermission,
    async requestPermission() {
      if (notifier.currentPermission === 'undetermined') notifier.currentPermission = 'granted';
      return notifier.currentPermission;
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchKind) listener(launchKind);
      launchKind = undefined;
      return () => (tapListener = undefined);
    },
    listDue(time) {
      const today = toLocalDate(time);
      return [...scheduled.values()].filter(
        ({ hour, minute, date = today, weekday = getWeekday(today) }) =>
          hour === time.getHours() &&
          minute === time.getMinutes() &&
          date === today &&
          weekday === getWeekday(today),
      );
    },
    tapNotification({ kind }) {
      if (tapListener) tapListener(kind);
      else launchKind = kind;
    },
  };
  return notifier;
}
