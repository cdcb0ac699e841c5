import { createProfile } from '../../../test/createProfile';
import {
  computeTargets,
  getGoalWeightKg,
  getKcalTargetNotice,
  getNoDeficitReason,
  recomputeTargets,
} from './targets';

const TODAY = '2027-05-04';

test('the targets of the reference member', () => {
  expect(computeTargets(createProfile(), TODAY)).toEqual({
    kcalTarget: 1801,
    proteinG: 112,
    carbG: 226,
    fatG: 50,
    waterTargetMl: 2500,
  });
});

test('another goal has no deficit', () => {
  expect(computeTargets(createProfile({ goal: 'tone' }), TODAY).kcalTarget).toBe(2201);
});

test('the calorie target is never under 1,200', () => {
  const profile = createProfile({
    birthYear: 1960,
    heightCm: 148,
    weightKg: 50,
    targetWeightKg: 45,
    activity: 'sedentary',
  });

  expect(computeTargets(profile, TODAY).kcalTarget).toBe(1200);
});

describe.each([
  ['pregnant', { lifeStage: 'pregnant' }],
  ['breastfeeding', { lifeStage: 'postpartum' }],
  ['under 18', { birthYear: 2011 }],
  ['17 until her birthday this year', { birthYear: 2009 }],
  ['under BMI 18.5', { weightKg: 49, targetWeightKg: 45 }],
  ['at her target weight', { weightKg: 64 }],
] as const)('a member who is %s', (_, overrides) => {
  const profile = createProfile(overrides);

  test('has no deficit', () => {
    expect(computeTargets(profile, TODAY)).toEqual(
      computeTargets({ ...profile, goal: 'wellness' }, TODAY),
    );
  });

  test('is told why', () => {
    expect(getNoDeficitReason(profile, TODAY)).toEqual(expect.any(String));
  });
});

test('a deficit applies from the year in which she turns 19', () => {
  expect(getNoDeficitReason(createProfile({ birthYear: 2008 }), TODAY)).toBeNull();
});

test('a custom target stays while the others follow her weight', () => {
  const profile = createProfile({ weightKg: 80, waterTargetMl: 3000, customTargets: ['water'] });

  expect(recomputeTargets(profile, TODAY)).toMatchObject({ waterTargetMl: 3000, proteinG: 128 });
});

test('macros follow a custom calorie target', () => {
  const profile = createProfile({ kcalTarget: 2160, customTargets: ['kcal'] });

  expect(recomputeTargets(profile, TODAY)).toMatchObject({ kcalTarget: 2160, fatG: 60 });
});

describe('a custom calorie target of 1,400', () => {
  const profile = createProfile({ goal: 'tone', kcalTarget: 1400, customTargets: ['kcal'] });

  test('has a warning in pregnancy', () => {
    expect(getKcalTargetNotice({ ...profile, lifeStage: 'pregnant' }, TODAY)).toContain(
      '1,400 kcal is under the 2,201 kcal',
    );
  });

  test('has no warning for a healthy adult', () => {
    expect(getKcalTargetNotice(profile, TODAY)).toBeNull();
  });
});

test.each([
  ['natural', 64],
  ['pregnant', null],
] as const)(
  'in the life stage %s, a target weight below hers is shown as %j',
  (lifeStage, expectedKg) => {
    expect(getGoalWeightKg(createProfile({ lifeStage, targetWeightKg: 64 }), TODAY)).toBe(
      expectedKg,
    );
  },
);
