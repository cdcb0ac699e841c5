import { createProfile } from '../../../test/createProfile';
import { loadExercises } from '../../../test/fixtures/exercises';
import {
  CATALOGUE,
  createPlan,
  createPlanDay,
  createSessionRecord,
  createTimedItem,
  SQUAT_ITEM,
} from '../../../test/fixtures/workouts';
import { createCatalogue } from '../exercises/catalogue';
import { type AdaptationContext, adaptDay } from './adaptDay';
import { generatePlan } from './generation/generatePlan';
import { listExercises } from './items';
import type { PlanDay } from './plan';

const FIRST_WEEK = ['2027-05-03', '2027-05-05', '2027-05-07'];
const SECOND_WEEK = ['2027-05-10', '2027-05-12', '2027-05-14'];

function createSessions(dates: string[], effort: number) {
  return dates.map((date) => createSessionRecord(date, { effort }));
}

function getAdaptedDay(day: PlanDay, overrides: Partial<AdaptationContext> = {}) {
  const context = {
    plan: createPlan(),
    profile: createProfile(),
    catalogue: CATALOGUE,
    sessions: [],
    isPremium: true,
    isMenstrual: () => false,
  };
  return adaptDay(day, { ...context, ...overrides });
}

function getSets(date: string, sessions: AdaptationContext['sessions'], sets = 2) {
  return getAdaptedDay(createPlanDay(date, { items: [{ ...SQUAT_ITEM, sets }] }), { sessions })
    .items[0]!.sets;
}

describe('the set rule', () => {
  test.each([
    [4, 3],
    [5, 2],
    [8, 2],
    [9, 1],
  ])('effort %i gives %i sets in the next week', (effort, expectedSets) => {
    expect(getSets('2027-05-10', createSessions(FIRST_WEEK, effort))).toBe(expectedSets);
  });

  test('the current week is unchanged', () => {
    expect(getSets('2027-05-09', createSessions(FIRST_WEEK, 3))).toBe(2);
  });

  test('two sessions are not enough', () => {
    expect(getSets('2027-05-10', createSessions(FIRST_WEEK.slice(1), 3))).toBe(2);
  });

  test('the same sessions count once', () => {
    expect(getSets('2027-05-24', createSessions(FIRST_WEEK, 3))).toBe(3);
  });

  test('a second easy week adds a second set', () => {
    expect(getSets('2027-05-17', createSessions([...FIRST_WEEK, ...SECOND_WEEK], 3))).toBe(4);
  });

  test.each([
    [3, 6],
    [10, 1],
  ])('effort %i leaves %i sets as they are', (effort, sets) => {
    expect(getSets('2027-05-10', createSessions(FIRST_WEEK, effort), sets)).toBe(sets);
  });

  test('easy walks add no set', () => {
    expect(
      getSets(
        '2027-05-10',
        FIRST_WEEK.map((date) => createSessionRecord(date, { effort: 2, activity: 'walk' })),
      ),
    ).toBe(2);
  });

  test('a free member keeps her sets and is told the offset', () => {
    const adaptedDay = getAdaptedDay(createPlanDay('2027-05-10'), {
      sessions: createSessions(FIRST_WEEK, 3),
      isPremium: false,
    });
    expect(adaptedDay).toMatchObject({ items: [{ sets: 2 }], setOffset: 0, lockedSetOffset: 1 });
  });

  test.each([{ status: 'done' as const }, { isEdited: true }])(
    'a day with %o is unchanged',
    (overrides) => {
      expect(
        getAdaptedDay(createPlanDay('2027-05-10', overrides), {
          sessions: createSessions(FIRST_WEEK, 3),
        }).items,
      ).toEqual([SQUAT_ITEM]);
    },
  );

  test('no set is added in pregnancy', () => {
    const adaptedDay = getAdaptedDay(createPlanDay('2027-05-10'), {
      sessions: createSessions(FIRST_WEEK, 3),
      profile: createProfile({ lifeStage: 'pregnant' }),
    });
    expect(adaptedDay.items[0]!.sets).toBe(2);
  });
});

describe('substitutes', () => {
  const jumpDay = createPlanDay('2027-05-05', { items: [createTimedItem('jumping-jack', 3)] });

  test.each([
    [true, true, 'march'],
    [true, false, 'jumping-jack'],
    [false, true, 'jumping-jack'],
  ])(
    'with the period swap %s and a period %s, the day has %s',
    (swapsExercisesDuringPeriod, isMenstrual, expectedId) => {
      const { items } = getAdaptedDay(jumpDay, {
        profile: createProfile({ swapsExercisesDuringPeriod }),
        isMenstrual: () => isMenstrual,
      });
      expect(items).toEqual([createTimedItem(expectedId, 3)]);
    },
  );

  test('a plan from before her pregnancy loses its unsuitable exercises', () => {
    expect(
      getAdaptedDay(jumpDay, { profile: createProfile({ lifeStage: 'pregnant' }) }).items[0]!
        .exerciseId,
    ).toBe('march');
  });

  test.each([
    ['2027-04-01', 'march'],
    ['2026-10-01', 'jumping-jack'],
  ])('postpartum since %s, the day has %s', (lifeStageSince, expectedId) => {
    expect(
      getAdaptedDay(jumpDay, {
        profile: createProfile({ lifeStage: 'postpartum', lifeStageSince }),
      }).items[0]!.exerciseId,
    ).toBe(expectedId);
  });

  test('on the real catalogue, the period swap replaces every cautioned exercise of a HIIT plan', () => {
    const catalogue = createCatalogue(loadExercises());
    const profile = createProfile({ fitnessLevel: 'advanced', swapsExercisesDuringPeriod: true });
    const { days } = generatePlan(
      { ...createPlan().data, id: 'plan', programme: 'hiit' },
      profile,
      catalogue,
    );

    const cautionsByDay = days.map((day) =>
      listExercises(
        getAdaptedDay(day, { catalogue, profile, isMenstrual: () => true }).items,
        catalogue,
      ).map(({ phaseCaution }) => phaseCaution),
    );

    expect(cautionsByDay).toEqual(days.map(({ data }) => data.items.map(() => null)));
  });

  test('a lighter day has one set fewer and no jumps', () => {
    expect(getAdaptedDay({ ...jumpDay, data: { ...jumpDay.data, isLight: true } }).items).toEqual([
      createTimedItem('march', 2),
    ]);
  });

  test('an exercise that left the catalogue is dropped', () => {
    expect(
      getAdaptedDay(
        createPlanDay('2027-05-05', { items: [createTimedItem('retired'), SQUAT_ITEM] }),
      ).items,
    ).toEqual([SQUAT_ITEM]);
  });
});
