import type { NotificationPermission, Notifier } from '@/core/services/notifier';
import { getWeekday } from '@/domain/dates';
import type { ReminderKind, ScheduledReminder } from '@/domain/reminders/schedule';

export interface FakeNotifier extends Notifier {
  /** The pending notifications by id. */
  scheduled: Map<string, ScheduledReminder>;
  currentPermission: NotificationPermission;
  /** The notifications that fire in the minute of `time`, each in the zone it was scheduled in. */
  listDue(time: Date): ScheduledReminder[];
  /** Without a running app, the tap is delivered when one starts. */
  tapNotification(reminder: ScheduledReminder): void;
}

function isDue(reminder: ScheduledReminder, time: Date, timeZone: string | undefined): boolean {
  // Swedish formats as `2027-05-04 08:00:00`.
  const [today = '', hours, minutes] = time.toLocaleString('sv', { timeZone }).split(/[ :]/);
  const { hour, minute, date = today, weekday = getWeekday(today) } = reminder;
  return (
    hour === Number(hours) &&
    minute === Number(minutes) &&
    date === today &&
    weekday === getWeekday(today)
  );
}

/** Records what is scheduled and shows nothing. A permission request is granted unless denied. */
export function createFakeNotifier(
  initialPermission: NotificationPermission = 'undetermined',
): FakeNotifier {
  const scheduled = new Map<string, ScheduledReminder>();
  // Android turns a local time into an instant when it is scheduled.
  const timeZones = new Map<string, string>();
  let tapListener: ((kind: ReminderKind) => void) | undefined;
  let launchKind: ReminderKind | undefined;

  const notifier: FakeNotifier = {
    scheduled,
    currentPermission: initialPermission,
    async schedule(reminder) {
      scheduled.set(reminder.id, reminder);
      timeZones.set(reminder.id, Intl.DateTimeFormat().resolvedOptions().timeZone);
    },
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
    listDue: (time) =>
      [...scheduled.values()].filter((reminder) =>
        isDue(reminder, time, timeZones.get(reminder.id)),
      ),
    tapNotification({ kind }) {
      if (tapListener) tapListener(kind);
      else launchKind = kind;
    },
  };
  return notifier;
}
