import { createInstant, type DemoDay, type DemoRecord, getNoise, pickItem } from './demoDay.ts';

const PERIOD_FLOWS = ['medium', 'heavy', 'medium', 'light', 'light'];
const WATER_TIMES = [
  '07:00',
  '09:30',
  '11:00',
  '12:30',
  '14:00',
  '15:30',
  '17:00',
  '18:30',
  '20:00',
  '21:30',
];
const TRAINING_WEEKDAYS = [1, 2, 4, 6];

/** `kg` is the load today; it was lighter in earlier months. */
const LIFTS = [
  { exerciseId: 'goblet-squat', name: 'Goblet squat', kg: 12 },
  { exerciseId: 'dumbbell-row', name: 'Dumbbell row', kg: 9 },
  { exerciseId: 'glute-bridge', name: 'Glute bridge', kg: null },
  { exerciseId: 'push-up', name: 'Push-up', kg: null },
];

export const DEMO_HABITS = { walk: 'Walk', iron: 'Iron-rich meal', stretch: 'Stretch' };

function createDailyRecord(type: string, { date }: DemoDay, data: object): DemoRecord {
  return { type, id: date, date, data };
}

function createCycleDay(day: DemoDay): DemoRecord[] {
  const flow = PERIOD_FLOWS[day.cycleDay - 1] ?? null;
  const isPremenstrual = day.cycleDay > 23;
  if (!flow && getNoise(day, 'cycle') < 0.35) return [];
  const symptoms = [
    ...(day.cycleDay <= 2 ? ['Cramps', 'Fatigue'] : []),
    ...(isPremenstrual
      ? ['Bloating', pickItem(day, 'symptom', ['Cravings', 'Tender breasts'])]
      : []),
  ];
  const ratings = day.cycleDay <= 3 || isPremenstrual ? [2, 2, 3] : [3, 4, 4, 5];
  const data = {
    flow,
    symptoms,
    mood: pickItem(day, 'mood', ratings),
    energy: pickItem(day, 'energy', ratings),
    note: '',
  };
  return [createDailyRecord('cycleDay', day, data)];
}

function createWeightEntry(day: DemoDay): DemoRecord[] {
  if (day.daysAgo > 0 && getNoise(day, 'weighIn') < 0.55) return [];
  const fluctuationKg =
    day.daysAgo === 0 ? 0 : getNoise(day, 'weight') * 0.6 - 0.3 + (day.cycleDay <= 3 ? 0.4 : 0);
  const kg = Math.round((68 + day.daysAgo * 0.027 + fluctuationKg) * 10) / 10;
  return [createDailyRecord('weightEntry', day, { kg })];
}

function createWaterLogs(day: DemoDay): DemoRecord[] {
  const glassCount = day.daysAgo === 0 ? 5 : pickItem(day, 'water', [6, 7, 8, 9, 10, 10]);
  return WATER_TIMES.slice(0, glassCount).map((time) => ({
    type: 'waterLog',
    id: `demo-${day.date}-${time}`,
    date: day.date,
    data: { at: createInstant(day, time), ml: 250 },
  }));
}

function createHabitChecks(day: DemoDay): DemoRecord[] {
  const habitIds = Object.keys(DEMO_HABITS).filter((habitId, index) =>
    day.daysAgo === 0 ? index < 2 : getNoise(day, habitId) < 0.85,
  );
  return habitIds.map((habitId) => ({
    type: 'habitCheck',
    id: `${habitId}:${day.date}`,
    date: day.date,
    data: { habitId },
  }));
}

function createWorkoutSession(day: DemoDay): DemoRecord[] {
  const isTrainingDay = day.daysAgo > 0 && TRAINING_WEEKDAYS.includes(day.weekday);
  if (!isTrainingDay || getNoise(day, 'skip') < 0.15) return [];
  const exercises = LIFTS.map(({ kg, ...lift }) => ({
    ...lift,
    target: { sets: 3, reps: 10 },
    sets: [10, 10, 9].map((reps) => ({
      reps,
      seconds: null,
      kg: kg && kg - Math.floor(day.daysAgo / 35),
    })),
  }));
  const data = {
    planDayId: null,
    title: 'Full body',
    startedAt: createInstant(day, '18:00'),
    endedAt: createInstant(day, pickItem(day, 'duration', ['18:28', '18:32', '18:38'])),
    effort: pickItem(day, 'effort', [5, 6, 6, 7, 8]),
    kcalEstimate: 180,
    completedItems: exercises.length,
    exercises,
  };
  return [{ type: 'workoutSession', id: `demo-${day.date}`, date: day.date, data }];
}

function createCheckIn(day: DemoDay): DemoRecord[] {
  const data = {
    sleepHours: pickItem(day, 'sleep', [6, 7, 7, 8, 8]),
    soreness: pickItem(day, 'soreness', [1, 1, 2, 2, 3]),
  };
  return [createDailyRecord('recoveryCheckIn', day, data)];
}

/** Everything but food that the demo member logged on `day`. */
export function createDayLogs(day: DemoDay): DemoRecord[] {
  return [
    createCycleDay,
    createWeightEntry,
    createWaterLogs,
    createHabitChecks,
    createWorkoutSession,
    createCheckIn,
  ].flatMap((createRecords) => createRecords(day));
}
