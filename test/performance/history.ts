import { range } from 'es-toolkit';

import { EMPTY_CYCLE_DAY } from '@/domain/cycle/cycleDay';
import { getTrailingRange, listDates } from '@/domain/dates';
import type { RecordChange, RecordType } from '@/domain/records';

import { createProfileRecord } from '../createProfile';
import { createSampleRecord } from '../sampleRecords';

const HABIT_IDS = ['walk', 'stretch', 'pill'];

function createDayRecords(date: string, daysAgo: number): RecordChange[] {
  const createLogs = (type: RecordType, count: number) =>
    range(count).map((index) => ({
      ...createSampleRecord(type, date, 250),
      id: `${type}-${date}-${index}-0000-0000-0000`,
    }));
  const flow = daysAgo % 29 >= 2 && daysAgo % 29 < 7 ? 'medium' : null;
  const cycleDay = {
    type: 'cycleDay',
    id: date,
    date,
    data: { ...EMPTY_CYCLE_DAY, flow, mood: 3, energy: 4 },
  } as const;
  return [
    ...createLogs('foodLog', 8),
    ...createLogs('waterLog', 8),
    ...createLogs('workoutSession', daysAgo % 2),
    ...(flow || daysAgo % 3 === 0 ? [cycleDay] : []),
    ...(daysAgo % 3 === 0 ? [createSampleRecord('weightEntry', date, 200 - (daysAgo % 7))] : []),
    ...(daysAgo % 2 === 0 ? [createSampleRecord('recoveryCheckIn', date, 750)] : []),
    ...HABIT_IDS.filter((_, index) => (daysAgo + 1) % (15 + index) !== 0).map(
      (habitId) =>
        ({ type: 'habitCheck', id: `${habitId}:${date}`, date, data: { habitId } }) as const,
    ),
  ];
}

/** About 20.5 records a day, which is 75,000 in ten years. */
export function createHistory(today: string, dayCount: number): RecordChange[] {
  const habits = HABIT_IDS.map((id, index) => ({
    ...createSampleRecord('habit', today, index),
    id,
  }));
  const dates = listDates(getTrailingRange(today, dayCount));
  return [
    createProfileRecord(),
    ...habits,
    ...dates.flatMap((date, index) => createDayRecords(date, dayCount - 1 - index)),
  ];
}
