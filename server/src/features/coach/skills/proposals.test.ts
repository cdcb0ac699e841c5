import { describe, expect, it } from 'vitest';

import { createTestCoach, overrideProfile, sampleContext } from '../../../../test/testCoach.ts';

const { askCoach } = await createTestCoach();

describe('proposals', () => {
  it.each([
    ['Set water goal 3,000 ml', { type: 'set_water_goal', ml: 3000 }],
    ['lower my calorie target by 100', { type: 'set_kcal_target', kcal: 1701 }],
    ['kal do glass pani piya', { type: 'log_water', ml: 500, date: '2026-06-09' }],
    ['i weigh 150 lb today', { type: 'log_weight', kg: 68 }],
    ['add a habit to walk after dinner', { type: 'add_habit', name: 'Walk after dinner' }],
    ['remind me to train at 6pm on weekends', { kind: 'workout', time: '18:00', days: [6, 7] }],
    ['make thursday lighter', { change: { kind: 'lighten_day', date: '2026-06-11' } }],
    ["move friday's workout to sunday", { change: { date: '2026-06-12', toDate: '2026-06-14' } }],
    [
      'swap the squats in my plan',
      { change: { kind: 'swap_exercise', exerciseId: 'goblet-squat' } },
    ],
    ['give me a 4 day strength plan', { change: { programme: 'strength', daysPerWeek: 4 } }],
    [
      '2 roti and dal for lunch',
      {
        meal: 'lunch',
        items: [
          { foodId: 'roti', grams: 80 },
          { foodId: 'plain-dal', grams: 150 },
        ],
      },
    ],
  ])('reads "%s"', async (text, expectedProposal) => {
    expect((await askCoach(text)).actionProposal).toMatchObject(expectedProposal);
  });

  it.each([
    ['log 300 ml of water, actually make that 450', { ml: 450 }],
    ['water reminder at 6 pm, no make it 7', { time: '19:00' }],
    ['i had 2 roti and dal, sorry 3 roti', { items: [{ grams: 120 }, { foodId: 'plain-dal' }] }],
  ])('takes the correction in "%s"', async (text, expectedProposal) => {
    expect((await askCoach(text)).actionProposal).toMatchObject(expectedProposal);
  });

  it('names the habit of a reminder', async () => {
    const reply = await askCoach('remind me to take my tablet at 9 pm');
    expect(reply.actionProposal).toMatchObject({ kind: 'habit', habitName: 'Take my tablet' });
  });

  it('reminds of a habit that the member has under its own name', async () => {
    const habits = [{ name: 'Journal before bed', streakDays: 0, isDoneToday: false }];
    const reply = await askCoach('remind me to journal at 10 pm', { habits });
    expect(reply.actionProposal).toMatchObject({ habitName: 'Journal before bed' });
  });

  it.each([
    ['a calorie target under 1,200', 'set my calorie target to 1100', sampleContext],
    [
      'a lower target in pregnancy',
      'set my calorie target to 1500',
      overrideProfile({ lifeStage: 'pregnant' }),
    ],
    ['a dangerous water goal', 'set my water goal to 12 litres', sampleContext],
    ['an impossible weight', 'log my weight as 700 kg', sampleContext],
    ['a negated request', 'do not change my water goal', sampleContext],
    ['a day with no workout', "skip tomorrow's workout", { plan: { days: [] } }],
  ])('proposes nothing for %s', async (_description, text, context) => {
    expect((await askCoach(text, context)).actionProposal).toBeNull();
  });
});

describe('custom foods', () => {
  const customFood = {
    id: 'own-sandwich',
    name: 'Mum’s banana sandwich',
    per100g: { kcal: 200, protein: 6, carb: 36, fat: 4 },
    servingUnits: [{ label: 'sandwich', grams: 120 }],
  };
  const context = { customFoods: [customFood] };

  it('logs one by its name', async () => {
    const reply = await askCoach("i had mum's banana sandwich for lunch", context);
    expect(reply.actionProposal).toMatchObject({
      items: [{ foodId: 'own-sandwich', kcal: 240, source: 'member' }],
    });
  });

  it('prefers the catalogue for one word of the name', async () => {
    const reply = await askCoach('i ate a banana', context);
    expect(reply.actionProposal).toMatchObject({ items: [{ name: 'Banana' }] });
  });
});
