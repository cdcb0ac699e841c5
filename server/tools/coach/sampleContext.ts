import type { CoachContext } from '../../src/features/coach/contextSchema.ts';
import { shiftDate } from '../../src/features/coach/slots/calendar.ts';

/** An invented member's context on `today`, for the evaluation, the benchmark and tests. */
export function createSampleContext(today: string): CoachContext {
  const getDate = (offset: number): string => shiftDate(today, offset);
  const workouts = [{ title: 'Full body', minutes: 35, effort: 7, kcal: 190 }];
  const exercises = [
    { exerciseId: 'goblet-squat', name: 'Goblet squat' },
    { exerciseId: 'glute-bridge', name: 'Glute bridge' },
  ];
  return {
    profile: {
      goal: 'lose_weight',
      age: 30,
      heightCm: 165,
      weightKg: 70,
      targetWeightKg: 64,
      fitnessLevel: 'intermediate',
      place: 'home',
      equipment: ['dumbbell'],
      diet: 'veg',
      lifeStage: 'natural',
      kcalTarget: 1801,
      proteinG: 112,
      carbG: 226,
      fatG: 50,
      waterTargetMl: 2500,
    },
    days: [
      {
        date: today,
        kcal: 1150,
        proteinG: 48,
        carbG: 150,
        fatG: 38,
        waterMl: 1250,
        sleepHours: 6.5,
        foods: [
          { meal: 'breakfast', name: 'Poha', kcal: 420 },
          { meal: 'lunch', name: 'Rajma chawal', kcal: 730 },
        ],
      },
      {
        date: getDate(-1),
        kcal: 1920,
        proteinG: 74,
        waterMl: 1500,
        workouts,
        exercises: [
          { name: 'Goblet squat', sets: '3 sets of 10 × 12 kg' },
          { name: 'Split squat', sets: '2 sets of 8 × 6 kg' },
        ],
        foods: [{ meal: 'dinner', name: 'Khichdi', kcal: 480 }],
      },
      { date: getDate(-3), kcal: 1700, proteinG: 70, waterMl: 1450, workouts },
    ],
    week: {
      averageKcal: 1590,
      averageProteinG: 64,
      averageWaterMl: 1400,
      averageSleepHours: 6.5,
      workoutCount: 2,
      workoutMinutes: 70,
      loggedDayCount: 3,
    },
    weight: { latestKg: 70, date: getDate(-1), change: { kg: -1.2, dayCount: 30 } },
    cycle: {
      day: 9,
      phase: 'follicular',
      lastPeriodStart: getDate(-8),
      cycleLengthDays: 28,
      nextPeriodStart: getDate(20),
      nextPeriodRange: { start: getDate(17), end: getDate(23) },
      ovulationDate: getDate(6),
      fertileWindow: { start: getDate(1), end: getDate(7) },
    },
    recovery: { level: 'moderate', reasons: ['You slept 6.5 hours.'] },
    plan: {
      days: ['Lower body', 'Upper body', 'Yoga flow', 'Full body', 'Core', 'HIIT', 'Mobility'].map(
        (title, offset) => ({
          date: getDate(offset),
          title,
          status: 'pending',
          minutes: 30,
          exercises,
        }),
      ),
    },
    habits: [{ name: 'Evening walk', streakDays: 5, isDoneToday: false }],
    reminders: [{ kind: 'water', time: '11:00', days: [1, 2, 3, 4, 5, 6, 7] }],
  };
}
