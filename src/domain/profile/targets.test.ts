import { createProfile } from '../../../test/createProfile';
import { computeTargets, getNoDeficitReason, recomputeTargets } from './targets';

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

test('a custom target stays while the others follow her weight', () => {
  const profile = createProfile({ weightKg: 80, waterTargetMl: 3000, customTargets: ['water'] });

  expect(recomputeTargets(profile, TODAY)).toMatchObject({ waterTargetMl: 3000, proteinG: 128 });
});

test('macros follow a custom calorie target', () => {
  const profile = createProfile({ kcalTarget: 2160, customTargets: ['kcal'] });

  expect(recomputeTargets(profile, TODAY)).toMatchObject({ kcalTarget: 2160, fatG: 60 });
});
