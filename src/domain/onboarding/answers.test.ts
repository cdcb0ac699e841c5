import {
  createDraftProfile,
  createOnboardingRecords,
  getStepError,
  isStepSkipped,
  listResumedSteps,
} from './answers';
import { EMPTY_DRAFT, type OnboardingDraft } from './draft';
import { convertDraftUnits } from './unitConversion';

const TODAY = '2027-05-04';

const DRAFT: OnboardingDraft = {
  ...EMPTY_DRAFT,
  goal: 'tone',
  birthYear: '1997',
  height: { centimetres: '165', feet: '', inches: '' },
  weight: '70',
  activity: 'moderate',
  fitnessLevel: 'beginner',
  place: 'home',
  diet: 'veg',
  reminders: 'no',
  lastPeriodStart: '2027-04-26',
  disclaimerAcceptedAt: '2027-05-04T09:00:00.000Z',
  isComplete: true,
};

const listTypes = (draft: OnboardingDraft) =>
  createOnboardingRecords(draft, TODAY)?.map((record) => record.type);

test('a finished draft gives a weight, a period day and the profile', () => {
  expect(listTypes(DRAFT)).toEqual(['weightEntry', 'cycleDay', 'profile']);
});

test('nothing is saved without the disclaimer', () => {
  expect(listTypes({ ...DRAFT, disclaimerAcceptedAt: undefined })).toBeUndefined();
});

test('a period date is dropped when she then chooses a stage without periods', () => {
  expect(listTypes({ ...DRAFT, lifeStage: 'pregnant' })).not.toContain('cycleDay');
});

test('skipped optional answers take their defaults', () => {
  expect(createDraftProfile(DRAFT, TODAY)).toMatchObject({
    targetWeightKg: 70,
    cycleLengthDays: 28,
    lifeStage: 'natural',
  });
});

test.each([
  ['2013', undefined],
  ['2014', 'Enter a year from 1927 to 2013.'],
])('she must be 13 before this year’s birthday: %s gives %s', (birthYear, expectedError) => {
  expect(getStepError('birthYear', { ...DRAFT, birthYear }, TODAY)).toBe(expectedError);
});

test('weight loss needs a target weight', () => {
  expect(getStepError('targetWeight', { ...DRAFT, goal: 'lose_weight' }, TODAY)).toMatch(
    /^Enter a number/,
  );
});

test.each([
  ['cycleLength', true],
  ['lastPeriod', false],
  ['weight', false],
] as const)('whether the step %s counts as skipped is %s', (step, expected) => {
  expect(isStepSkipped(step, DRAFT)).toBe(expected);
});

test('switching to imperial converts the typed measurements', () => {
  expect(convertDraftUnits(DRAFT, 'imperial')).toMatchObject({
    weight: '154.3',
    height: { feet: '5', inches: '5' },
  });
});

test('reminder consent creates a default of each general kind', () => {
  const records = createOnboardingRecords({ ...DRAFT, reminders: 'yes' }, TODAY)!;

  const kinds = records.flatMap((record) => (record.type === 'reminder' ? record.data!.kind : []));

  expect(new Set(kinds)).toEqual(new Set(['water', 'workout', 'meal', 'period']));
});

test('onboarding resumes at an earlier answer that was made invalid', () => {
  expect(listResumedSteps({ ...DRAFT, step: 'disclaimer', weight: '' }, TODAY).at(-1)).toBe(
    'weight',
  );
});

test('switching to imperial and back keeps the height', () => {
  const draft = { ...DRAFT, height: { ...DRAFT.height, centimetres: '161' } };

  const { height } = convertDraftUnits(convertDraftUnits(draft, 'imperial'), 'metric');

  expect(height.centimetres).toBe('161');
});
