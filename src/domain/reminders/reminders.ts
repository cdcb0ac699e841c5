import { isEqual, sumBy, xor } from 'es-toolkit';

import { formatTime } from '../dateFormats';
import type { Validation } from '../numbers';
import type { RecordChange, StoredRecord } from '../records';
import {
  countNotifications,
  MAX_NOTIFICATION_COUNT,
  PERIOD_LEAD_DAYS,
  type Reminder,
  type ReminderKind,
} from './schedule';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const REMINDER_LABELS: Record<ReminderKind, string> = {
  water: 'Water',
  meal: 'Meal',
  workout: 'Workout',
  habit: 'Habit',
  period: 'Period',
};

/** The ids are fixed, so that a repeated onboarding adds no duplicates. */
export function createDefaultReminders(
  workoutDays: number[],
  hasPeriods: boolean,
): RecordChange<'reminder'>[] {
  const defaults: [ReminderKind, string, number[]][] = [
    ['water', '11:00', EVERY_DAY],
    ['water', '16:00', EVERY_DAY],
    ['workout', '18:00', workoutDays],
    ['meal', '20:30', EVERY_DAY],
    ['period', '09:00', EVERY_DAY],
  ];
  return defaults
    .filter(([kind]) => kind !== 'period' || hasPeriods)
    .map(([kind, time, days]) => ({
      type: 'reminder',
      id: `default-${kind}-${time}`,
      date: null,
      data: { kind, time, days, enabled: true },
    }));
}

/** If `planChanges` replace a plan, moves the workout reminders that were on its days to the new one's. */
export function createWorkoutReminderChanges(
  planChanges: readonly RecordChange[],
  reminders: readonly StoredRecord<'reminder'>[],
): RecordChange<'reminder'>[] {
  const plans = planChanges.filter((change) => change.type === 'workoutPlan');
  const oldDays = plans.find(({ data }) => data?.status === 'archived')?.data?.weekdays;
  const newDays = plans.find(({ data }) => data?.status === 'active')?.data?.weekdays;
  if (!oldDays || !newDays) return [];
  return reminders
    .filter(({ data }) => data.kind === 'workout' && xor(data.days, oldDays).length === 0)
    .map((reminder) => ({ ...reminder, data: { ...reminder.data, days: newDays } }));
}

/** True if both reminders are enabled and would give the same notification at the same moment. */
function isDuplicateReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.enabled &&
    second.enabled &&
    first.kind === second.kind &&
    first.habitId === second.habitId &&
    first.time === second.time &&
    first.days.some((day) => second.days.includes(day))
  );
}

/** The change that saves `reminder` under `id` beside the `existing` ones. */
export function validateReminder(
  id: string,
  reminder: Reminder,
  existing: readonly StoredRecord<'reminder'>[],
): Validation<RecordChange<'reminder'>> {
  if (reminder.days.length === 0) return { error: 'Choose at least one day.' };
  const otherReminders = existing.filter((record) => record.id !== id).map((record) => record.data);
  if (
    reminder.enabled &&
    sumBy([...otherReminders, reminder], countNotifications) > MAX_NOTIFICATION_COUNT
  ) {
    return { error: 'That’s more reminders than your phone can hold. Turn one off first.' };
  }
  if (otherReminders.some((other) => isDuplicateReminder(reminder, other))) {
    return { error: 'You already have that reminder at this time.' };
  }
  const days = EVERY_DAY.filter((day) => reminder.days.includes(day));
  return { value: { type: 'reminder', id, date: null, data: { ...reminder, days } } };
}

/** `20:30` gives `8:30 pm`. */
export function formatTimeOfDay(time: string): string {
  return formatTime(`2000-01-01T${time}:00`);
}

export function describeDays({ kind, days }: Pick<Reminder, 'kind' | 'days'>): string {
  if (kind === 'period') return `${PERIOD_LEAD_DAYS} days before it’s expected`;
  if (days.length === 7) return 'Every day';
  if (isEqual(days, [1, 2, 3, 4, 5])) return 'Weekdays';
  return days.map((day) => WEEKDAY_NAMES[day - 1]!.slice(0, 3)).join(', ');
}
