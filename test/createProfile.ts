import type { Profile, RecordChange } from '@/domain/records';

/** A 30-year-old member in 2027, with the targets that her answers give. */
export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    goal: 'lose_weight',
    birthYear: 1997,
    heightCm: 165,
    weightKg: 70,
    targetWeightKg: 64,
    activity: 'moderate',
    fitnessLevel: 'beginner',
    place: 'home',
    diet: 'veg',
    kcalTarget: 1801,
    proteinG: 112,
    carbG: 226,
    fatG: 50,
    waterTargetMl: 2500,
    cycleLengthDays: 28,
    periodLengthDays: 5,
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
    customTargets: [],
    lifeStage: 'natural',
    lifeStageSince: null,
    equipment: [],
    units: 'metric',
    swapsExercisesDuringPeriod: false,
    showsPeriodOnLockScreen: false,
    ...overrides,
  };
}

export function createProfileRecord(overrides: Partial<Profile> = {}): RecordChange<'profile'> {
  return { type: 'profile', id: 'profile', date: null, data: createProfile(overrides) };
}
