import { createProfile } from '../../../test/createProfile';
import { buildProposalChanges, type Proposal } from './proposals';

const TODAY = '2027-05-04';
const ROTI = { foodId: 'roti', name: 'Roti', grams: 80, kcal: 238, protein: 8, carb: 44, fat: 3 };

function buildChanges(proposal: Proposal, habits = []) {
  return buildProposalChanges(proposal, {
    replyId: 'reply',
    now: new Date(`${TODAY}T09:00:00`),
    profile: createProfile(),
    weights: [],
    habits,
    reminders: [],
    buildPlanChanges: () => ({ value: [] }),
  });
}

test.each<Proposal>([
  { type: 'set_kcal_target', kcal: 900 },
  { type: 'set_water_goal', ml: 20_000 },
  { type: 'log_weight', kg: 7, date: TODAY },
  { type: 'log_water', ml: 250, date: '2027-05-05' },
])('the unsafe proposal %j is refused', (proposal) => {
  expect(buildChanges(proposal).error).toEqual(expect.any(String));
});

test.each<[Proposal, string[]]>([
  [{ type: 'log_water', ml: 250, date: TODAY }, ['reply']],
  [{ type: 'log_food', items: [ROTI, ROTI], meal: 'lunch', date: TODAY }, ['reply:0', 'reply:1']],
  [{ type: 'add_habit', name: 'Walk' }, ['reply']],
  [{ type: 'set_reminder', kind: 'water', time: '08:00', days: [1] }, ['reply']],
])('the records of %j take their ids from the reply', (proposal, expectedIds) => {
  expect(buildChanges(proposal).value?.map((change) => change.id)).toEqual(expectedIds);
});

test('a target set through the coach is kept as her own', () => {
  expect(buildChanges({ type: 'set_kcal_target', kcal: 1600 }).value?.[0].data).toMatchObject({
    kcalTarget: 1600,
    customTargets: ['kcal'],
  });
});

describe('a reminder that names a habit', () => {
  const proposal: Proposal = {
    type: 'set_reminder',
    kind: 'habit',
    time: '21:00',
    days: [1],
    habitName: 'Take my pill',
  };

  test('belongs to her habit of that name', () => {
    const habits = [{ id: 'pill', data: { name: 'take my pill' } }];
    expect(buildChanges(proposal, habits).value).toMatchObject([{ data: { habitId: 'pill' } }]);
  });

  test('creates the habit if she lacks it', () => {
    expect(buildChanges(proposal).value).toMatchObject([
      { type: 'habit', id: 'reply', data: { name: 'Take my pill' } },
      { type: 'reminder', data: { habitId: 'reply' } },
    ]);
  });
});
