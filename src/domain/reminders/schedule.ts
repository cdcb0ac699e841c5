import { addDays, type LocalDate } from '../dates';
import type { RecordData, Schemas, StoredRecord } from '../records';

export type Reminder = RecordData<'reminder'>;

export type ReminderKind = Schemas['ReminderKind'];

/** One notification. It repeats daily, unless it has a `weekday` (weekly) or a `date` (once). */
export interface ScheduledReminder {
  id: string;
  kind: ReminderKind;
  title: string;
  body: string;
  /** Local time, in whichever time zone the phone is. */
  hour: number;
  minute: number;
  /** ISO weekday. */
  weekday?: number;
  date?: LocalDate;
}

interface ScheduleInput {
  reminders: readonly StoredRecord<'reminder'>[];
  habits: readonly StoredRecord<'habit'>[];
  nextPeriodStart: LocalDate | undefined;
  /** Whether lock-screen text may mention her period or name a habit. */
  showsDetails: boolean;
  now: Date;
}

/** iOS keeps 64 pending notifications and drops the rest. */
export const MAX_NOTIFICATION_COUNT = 60;

export const PERIOD_LEAD_DAYS = 2;

const TEXTS: Record<ReminderKind, { title: string; body: string }> = {
  water: { title: 'Time for some water', body: 'A glass now keeps you on track.' },
  workout: { title: 'Ready to move?', body: 'Even a short workout counts.' },
  meal: { title: 'What did you eat?', body: 'Log it while it’s fresh in your mind.' },
  habit: { title: 'Time for your habit', body: 'Tick it off when you’re done.' },
  period: { title: 'A heads-up from Ritu', body: 'Open the app when you have a moment.' },
};

/** The notifications that `reminder` can occupy at once. */
export function countNotifications({ kind, days, enabled }: Reminder): number {
  if (!enabled) return 0;
  return kind === 'period' || days.length === 7 ? 1 : days.length;
}

function expandReminder(
  { id, data }: StoredRecord<'reminder'>,
  input: ScheduleInput,
): ScheduledReminder[] {
  const { habits, nextPeriodStart, showsDetails, now } = input;
  const [hour = 0, minute = 0] = data.time.split(':').map(Number);
  const notification = { id, kind: data.kind, hour, minute, ...TEXTS[data.kind] };

  if (data.kind === 'period') {
    if (!nextPeriodStart) return [];
    const date = addDays(nextPeriodStart, -PERIOD_LEAD_DAYS);
    if (new Date(`${date}T${data.time}:00`) <= now) return [];
    const details = {
      title: 'Your period may start soon',
      body: `It could begin in about ${PERIOD_LEAD_DAYS} days.`,
    };
    return [{ ...notification, ...(showsDetails && details), date }];
  }
  if (data.habitId) {
    const habit = habits.find((candidate) => candidate.id === data.habitId);
    if (!habit) return [];
    if (showsDetails) notification.title = habit.data.name;
  }
  if (data.days.length === 7) return [notification];
  return data.days.map((weekday) => ({ ...notification, id: `${id}:${weekday}`, weekday }));
}

/** The notifications that should be pending on the phone. */
export function createSchedule(input: ScheduleInput): ScheduledReminder[] {
  return input.reminders
    .filter((reminder) => reminder.data.enabled)
    .flatMap((reminder) => expandReminder(reminder, input))
    .slice(0, MAX_NOTIFICATION_COUNT);
}
