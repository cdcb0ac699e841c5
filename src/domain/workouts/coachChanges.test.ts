import { createProfile } from '../../../test/createProfile';
import { CATALOGUE, createPlan, createPlanDay } from '../../../test/fixtures/workouts';
import type { Schemas } from '../records';
import { buildPlanChanges, type PlanChangeContext } from './coachChanges';
import { findActivePlan } from './plan';
import { generateFirstPlan } from './planEdits';

const TODAY = '2027-05-05';
const DAYS = [
  createPlanDay('2027-05-03', { status: 'done' }),
  createPlanDay(TODAY),
  createPlanDay('2027-05-07', { title: 'Arms' }),
];

function applyChange(change: Schemas['PlanChange'], overrides: Partial<PlanChangeContext> = {}) {
  return buildPlanChanges(change, {
    replyId: 'reply',
    activePlan: { plan: createPlan(), days: DAYS },
    profile: createProfile(),
    catalogue: CATALOGUE,
    today: TODAY,
    now: '2027-05-05T09:00:00.000Z',
    ...overrides,
  });
}

function listDayChanges(change: Schemas['PlanChange']) {
  return applyChange(change).value!.filter(({ type }) => type === 'planDay');
}

describe('a coach proposal', () => {
  test('marks the plan as coach_adjusted', () => {
    expect(applyChange({ kind: 'skip_day', date: TODAY }).value!.at(-1)).toMatchObject({
      id: 'plan',
      data: { source: 'coach_adjusted' },
    });
  });

  test.each([
    ['skip_day', { status: 'skipped' }],
    ['lighten_day', { isLight: true }],
  ] as const)('%s changes that day', (kind, data) => {
    expect(listDayChanges({ kind, date: TODAY })).toMatchObject([{ date: TODAY, data }]);
  });

  test('move_day creates the new day before it deletes the old', () => {
    expect(listDayChanges({ kind: 'move_day', date: TODAY, toDate: '2027-05-06' })).toMatchObject([
      { id: 'reply:2027-05-06', date: '2027-05-06', data: { title: 'Legs' } },
      { date: TODAY, data: null },
    ]);
  });

  test('move_day exchanges two pending days', () => {
    expect(
      listDayChanges({ kind: 'move_day', date: TODAY, toDate: '2027-05-07' }).slice(0, 2),
    ).toMatchObject([
      { date: '2027-05-07', data: { title: 'Legs' } },
      { date: TODAY, data: { title: 'Arms' } },
    ]);
  });

  test('move_day does not exchange a coming day for a missed one', () => {
    const change = { kind: 'move_day', date: TODAY, toDate: '2027-05-07' } as const;
    expect(applyChange(change, { today: '2027-05-06' }).error).toMatch(/Choose a free day/);
  });

  test('swap_exercise picks a like exercise for the pending days only', () => {
    const data = { items: [{ exerciseId: 'air-squat' }] };
    expect(
      listDayChanges({ kind: 'swap_exercise', exerciseId: 'goblet-squat', replacementId: null }),
    ).toMatchObject([
      { date: TODAY, data },
      { date: '2027-05-07', data },
    ]);
  });

  test('adjust_difficulty adds a set on the pending days only', () => {
    const data = { items: [{ sets: 3 }] };
    expect(listDayChanges({ kind: 'adjust_difficulty', direction: 'harder' })).toMatchObject([
      { date: TODAY, data },
      { date: '2027-05-07', data },
    ]);
  });

  test('new_plan archives the old plan and keeps what she did not ask to change', () => {
    expect(
      applyChange({ kind: 'new_plan', place: 'gym' }).value!.filter(
        ({ type }) => type === 'workoutPlan',
      ),
    ).toMatchObject([
      {
        id: 'reply:plan',
        data: { place: 'gym', programme: 'toning', weekdays: [1, 3, 5], source: 'coach_adjusted' },
      },
      { id: 'plan', data: { status: 'archived' } },
    ]);
  });

  test('new_plan leaves a finished day untouched', () => {
    expect(listDayChanges({ kind: 'new_plan' }).map(({ id }) => id)).not.toContain(
      'plan:2027-05-03',
    );
  });

  test.each<Schemas['PlanChange']>([
    { kind: 'skip_day', date: '2027-05-03' },
    { kind: 'lighten_day', date: '2027-05-06' },
    { kind: 'move_day', date: TODAY, toDate: '2027-05-03' },
    { kind: 'move_day', date: TODAY, toDate: '2028-01-01' },
    { kind: 'swap_exercise', exerciseId: 'march', replacementId: null },
  ])('%o is refused with a reason', (change) => {
    expect(applyChange(change)).toEqual({ error: expect.any(String) });
  });

  test('cannot swap in an exercise that is unsuitable in pregnancy', () => {
    const change = {
      kind: 'swap_exercise',
      exerciseId: 'goblet-squat',
      replacementId: 'jumping-jack',
    } as const;
    expect(
      applyChange(change, { profile: createProfile({ lifeStage: 'pregnant' }) }).error,
    ).toBeDefined();
  });
});

describe('the first plan', () => {
  test('has a workout on the day of onboarding', () => {
    expect(generateFirstPlan(createProfile(), CATALOGUE, TODAY).days[0]!.date).toBe(TODAY);
  });

  test('from a stale phone does not replace a plan that she created', () => {
    const { plan } = generateFirstPlan(createProfile(), CATALOGUE, TODAY);
    expect(findActivePlan([plan, createPlan()])!.id).toBe('plan');
  });
});
