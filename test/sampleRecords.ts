import type { RecordChange, RecordData, RecordType } from '@/domain/records';

import { createProfile } from './createProfile';

const INSTANT = '2026-06-12T10:00:00.000Z';

const createPortion = (marker: number) => ({
  foodId: null,
  name: `Portion ${marker}`,
  grams: 100,
  kcal: 120,
  protein: 4,
  carb: 20,
  fat: 3,
});

/** Valid data for each type. Different markers, from 1 to 999, give different data. */
const DATA_FACTORIES: { [T in RecordType]: (marker: number) => RecordData<T> } = {
  profile: (marker) => createProfile({ kcalTarget: 1200 + marker }),
  food: (marker) => ({
    name: `Food ${marker}`,
    region: 'indian',
    barcode: null,
    per100g: { kcal: 120, protein: 4, carb: 20, fat: 3 },
    servingUnits: [],
  }),
  savedMeal: (marker) => ({ name: 'Lunch', items: [createPortion(marker)] }),
  habit: (marker) => ({ name: `Habit ${marker}`, target: 'daily', createdAt: INSTANT }),
  reminder: (marker) => ({
    kind: 'habit',
    time: '08:00',
    days: [1],
    enabled: true,
    habitId: `h${marker}`,
  }),
  workoutPlan: (marker) => ({
    startDate: '2026-06-08',
    weeks: 4,
    status: 'active',
    source: 'generated',
    programme: 'beginners',
    place: 'home',
    weekdays: [1, 3, 5],
    isGentle: false,
    createdAt: new Date(marker * 1000).toISOString(),
  }),
  workoutRoutine: (marker) => ({
    name: `Routine ${marker}`,
    items: [{ exerciseId: 'push-up', sets: 3, reps: 10, seconds: null, restSec: 60 }],
  }),
  servingSize: (marker) => ({ label: 'bowl', grams: marker, foodId: 'poha', foodName: 'Poha' }),
  waterLog: (marker) => ({ at: INSTANT, ml: marker }),
  foodLog: (marker) => ({ ...createPortion(marker), meal: 'lunch', method: 'search' }),
  cycleDay: (marker) => ({
    flow: 'light',
    symptoms: [],
    mood: 3,
    energy: 3,
    note: `नोट ${marker}`,
  }),
  weightEntry: (marker) => ({ kg: 50 + marker / 10 }),
  recoveryCheckIn: (marker) => ({ sleepHours: marker / 100, soreness: 2 }),
  habitCheck: () => ({ habitId: 'walk' }),
  planDay: (marker) => ({
    planId: 'plan',
    title: `Day ${marker}`,
    warmUp: [],
    items: [],
    coolDown: [],
    status: 'pending',
    place: 'home',
    isLight: false,
    isEdited: false,
  }),
  workoutSession: (marker) => ({
    planDayId: null,
    startedAt: INSTANT,
    endedAt: INSTANT,
    effort: 5,
    kcalEstimate: marker,
    completedItems: 1,
  }),
  chatMessage: (marker) => ({
    role: 'user',
    text: `Message ${marker}`,
    createdAt: INSTANT,
    actionProposal: null,
    actionStatus: 'none',
  }),
};

const UNDATED_TYPES: RecordType[] = [
  'profile',
  'food',
  'savedMeal',
  'habit',
  'reminder',
  'workoutPlan',
  'workoutRoutine',
  'servingSize',
];
const DATE_KEYED_TYPES: RecordType[] = ['cycleDay', 'weightEntry', 'recoveryCheckIn'];

export const RECORD_TYPES = Object.keys(DATA_FACTORIES) as RecordType[];

function createId(type: RecordType, date: string) {
  if (type === 'profile') return 'profile';
  if (type === 'habitCheck') return `walk:${date}`;
  return DATE_KEYED_TYPES.includes(type) ? date : `${type}-${date}`;
}

/** A record whose id follows from `type` and `date`. */
export function createSampleRecord(type: RecordType, date: string, marker: number) {
  return {
    type,
    id: createId(type, date),
    date: UNDATED_TYPES.includes(type) ? null : date,
    data: DATA_FACTORIES[type](marker),
  } as RecordChange;
}
