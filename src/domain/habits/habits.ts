import { groupBy } from 'es-toolkit';

import { FIELD_LIMITS } from '@/constants/generated/limits';

import { addDays, type LocalDate } from '../dates';
import type { Validation } from '../numbers';
import { createDeletion, type RecordChange, type StoredRecord } from '../records';

export interface HabitStatus {
  habit: StoredRecord<'habit'>;
  checkedDates: ReadonlySet<LocalDate>;
  /** Consecutive ticked days up to today. An unticked today does not end the streak yet. */
  streakDays: number;
}

const SUGGESTIONS = [
  'Walk 20 minutes',
  'Stretch',
  'Iron-rich meal',
  'In bed by 11',
  'Take my pill',
  'Take my supplement',
  'Pelvic floor',
  'Eat a fruit',
  'Morning sunlight',
  'Breathe for 5 minutes',
];

function countStreakDays(checkedDates: ReadonlySet<LocalDate>, today: LocalDate): number {
  const lastDate = checkedDates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (checkedDates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}

/** Oldest habit first. */
export function listHabitStatuses(
  habits: readonly StoredRecord<'habit'>[],
  checks: readonly StoredRecord<'habitCheck'>[],
  today: LocalDate,
): HabitStatus[] {
  const checksByHabit = groupBy(checks, (check) => check.data.habitId);
  return [...habits]
    .sort((first, second) => Date.parse(first.data.createdAt) - Date.parse(second.data.createdAt))
    .map((habit) => {
      const checkedDates = new Set(checksByHabit[habit.id]?.map((check) => check.date));
      return { habit, checkedDates, streakDays: countStreakDays(checkedDates, today) };
    });
}

/** Ignores case. */
export function findHabitByName(
  habits: readonly StoredRecord<'habit'>[],
  name: string,
): StoredRecord<'habit'> | undefined {
  return habits.find((habit) => habit.data.name.toLowerCase() === name.toLowerCase());
}

export function listHabitSuggestions(habits: readonly StoredRecord<'habit'>[]): string[] {
  return SUGGESTIONS.filter((name) => !findHabitByName(habits, name));
}

/** The change that creates the habit `id`, or renames it if it is among `habits`. */
export function validateHabit(
  id: string,
  text: string,
  habits: readonly StoredRecord<'habit'>[],
  now: Date,
): Validation<RecordChange<'habit'>> {
  const name = text.trim();
  const { max } = FIELD_LIMITS.Habit.name;
  if (name === '') return { error: 'Give your habit a name.' };
  if (name.length > max) return { error: `Keep the name to ${max} characters.` };
  const otherHabits = habits.filter((habit) => habit.id !== id);
  if (findHabitByName(otherHabits, name)) return { error: 'You already have that habit.' };
  const createdAt = habits.find((habit) => habit.id === id)?.data.createdAt ?? now.toISOString();
  return { value: { type: 'habit', id, date: null, data: { name, target: 'daily', createdAt } } };
}

export function createHabitCheck(
  habitId: string,
  date: LocalDate,
  isChecked: boolean,
): RecordChange<'habitCheck'> {
  return {
    type: 'habitCheck',
    id: `${habitId}:${date}`,
    date,
    data: isChecked ? { habitId } : null,
  };
}

/** Deletes the habit and its reminders. Its ticks stay, so Undo restores the streak. */
export function createHabitDeletion(
  habit: StoredRecord<'habit'>,
  reminders: readonly StoredRecord<'reminder'>[],
): RecordChange[] {
  return [habit, ...reminders.filter((reminder) => reminder.data.habitId === habit.id)].map(
    createDeletion,
  );
}
