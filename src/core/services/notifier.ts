import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderKind, ScheduledReminder } from '@/domain/reminders/schedule';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifier {
  /** Replaces any notification that has the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and removes the delivered ones. */
  cancelAll(): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each tap once, including the one that started the app. Returns the unsubscriber. */
  subscribeToTaps(listener: (kind: ReminderKind) => void): () => void;
}

const CHANNEL_ID = 'reminders';

function createTrigger({
  hour,
  minute,
  weekday,
  date,
}: ScheduledReminder): Notifications.NotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = Notifications.SchedulableTriggerInputTypes;
  const channelId = CHANNEL_ID;
  if (date)
    return { type: DATE, channelId, date: set(parseISO(date), { hours: hour, minutes: minute }) };
  // expo-notifications numbers weekdays from Sunday.
  if (weekday) return { type: WEEKLY, channelId, weekday: (weekday % 7) + 1, hour, minute };
  return { type: DAILY, channelId, hour, minute };
}

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android 13 shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createDeviceNotifier(): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const channelCreation = createChannel();

  return {
    async schedule(reminder) {
      await channelCreation;
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.id,
        content: {
          title: reminder.title,
          body: reminder.body,
          sound: true,
          data: { kind: reminder.kind },
        },
        trigger: createTrigger(reminder),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    permission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await channelCreation;
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    subscribeToTaps(listener) {
      const reportTap = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data?.kind as ReminderKind);
      };
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
