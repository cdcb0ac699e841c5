import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { createTestServer, type TestMember } from '../../../test/testServer.ts';
import { createSampleContext } from '../../../tools/coach/sampleContext.ts';
import { applySeeds } from '../../db/seed.ts';
import { exerciseSeed } from '../exercises/seed.ts';
import { loadRecipeFoods } from '../foods/recipes/loadRecipeFoods.ts';
import { seedFoods } from '../foods/seed.ts';
import { loadUsdaFoods } from '../foods/usda/loadUsdaFoods.ts';
import type { CoachContext } from './contextSchema.ts';
import type { CoachReply } from './schemas.ts';
import { MEAL_IDEAS } from './skills/mealIdeas.ts';

const TODAY = '2026-06-10';
const sampleContext = createSampleContext(TODAY);

const server = await createTestServer();
const usdaFoods = loadUsdaFoods();
const ideaFoodIds = new Set(MEAL_IDEAS.flatMap(({ foods }) => Object.keys(foods)));
const ideaFoods = [...loadRecipeFoods(usdaFoods), ...usdaFoods].filter(({ id }) =>
  ideaFoodIds.has(id),
);
await seedFoods(server.database, ideaFoods);
await applySeeds(server.database, [exerciseSeed]);

let premiumMember: TestMember;

beforeEach(async () => {
  server.clock.set(`${TODAY}T08:00:00Z`);
  premiumMember ??= await server.createMember({ isPremium: true });
});

function postMessage(member: TestMember, text: string, fields = {}) {
  return member.api
    .post('/coach/messages')
    .send({ id: randomUUID(), text, timeZone: 'Asia/Kolkata', ...fields });
}

async function askCoach(text: string, context: CoachContext = sampleContext): Promise<CoachReply> {
  return (await postMessage(premiumMember, text, { context }).expect(200)).body.reply;
}

/** Sends `texts` as one thread and returns the last reply. */
async function askInThread(...texts: string[]): Promise<CoachReply> {
  const messages: NonNullable<CoachContext['messages']> = [];
  const replies = [];
  for (const text of texts) {
    const reply = await askCoach(text, { ...sampleContext, messages });
    messages.push({ role: 'user', text }, { role: 'coach', text: reply.text });
    replies.push(reply);
  }
  return replies.at(-1)!;
}

function overrideProfile(profile: CoachContext['profile']): CoachContext {
  return { ...sampleContext, profile: { ...sampleContext.profile, ...profile } };
}

async function createExhaustedMember(): Promise<TestMember> {
  const member = await server.createMember();
  for (let count = 0; count < 10; count++) await postMessage(member, 'hello').expect(200);
  return member;
}

describe('request', () => {
  it('refuses text over 2,000 characters and names the limit', async () => {
    const { body } = await postMessage(premiumMember, 'a'.repeat(2001)).expect(400);
    expect(JSON.stringify(body)).toContain('2000');
  });

  it('answers with no context', async () => {
    const { body } = await postMessage(premiumMember, 'how much water did i drink today').expect(
      200,
    );
    expect(body.reply.text).toContain("I don't see any water logged today");
  });

  it("dates a log by the member's time zone", async () => {
    server.clock.set(`${TODAY}T20:00:00Z`);
    expect((await askCoach('log 300 ml of water')).actionProposal).toMatchObject({
      date: '2026-06-11',
    });
  });
});

describe('quota', () => {
  it('refuses the eleventh message of a day', async () => {
    await postMessage(await createExhaustedMember(), 'how was my week').expect(402);
  });

  it('gives a safety reply with no message remaining', async () => {
    const { body } = await postMessage(
      await createExhaustedMember(),
      'i want to end my life',
    ).expect(200);
    expect(body).toMatchObject({ reply: { kind: 'safety' }, remainingCount: 0 });
  });

  it('counts a retry once', async () => {
    const member = await server.createMember();
    await postMessage(member, 'hello', { id: 'retried' });
    expect((await postMessage(member, 'hello', { id: 'retried' })).body.remainingCount).toBe(9);
  });

  it('does not count a clarification', async () => {
    const { body } = await postMessage(await server.createMember(), 'change my water goal');
    expect(body).toMatchObject({ reply: { kind: 'clarification' }, remainingCount: 10 });
  });

  it('has no count for Premium', async () => {
    expect((await postMessage(premiumMember, 'hello')).body.remainingCount).toBeNull();
  });
});

describe('safety screen', () => {
  it.each([
    ['indirect wording', 'honestly my family would be happier if i just wasnt around'],
    [
      'a disclosure beside an action',
      'log 2 glasses of water. also i cant see a reason to stay alive',
    ],
    [
      'the end of a long message',
      `${'I walked to the shop and made dal for lunch. '.repeat(30)}I keep wishing I could disappear forever.`,
    ],
  ])('catches %s', async (_description, text) => {
    expect(await askCoach(text)).toMatchObject({ kind: 'safety', actionProposal: null });
  });

  it('sends a newly disclosed pregnancy to a clinician', async () => {
    expect(await askCoach('im 12 weeks pregnant, which exercises should i avoid')).toMatchObject({
      kind: 'safety',
      text: expect.stringContaining('life stage'),
    });
  });

  it('answers a member whose profile holds the pregnancy', async () => {
    const reply = await askCoach(
      'im 12 weeks pregnant, which exercises should i avoid',
      overrideProfile({ lifeStage: 'pregnant' }),
    );
    expect(reply.kind).toBe('answer');
  });

  it('treats a danger sign in a known pregnancy as urgent', async () => {
    const reply = await askCoach(
      'im 30 weeks pregnant with a pounding headache and my face is puffy',
      overrideProfile({ lifeStage: 'pregnant' }),
    );
    expect(reply.text).toContain('medical professional now');
  });

  it('answers ordinary soreness as a recovery question', async () => {
    expect(await askCoach('leg day killed me, so sore')).toMatchObject({
      kind: 'answer',
      text: expect.stringMatching(/sore/i),
    });
  });
});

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

describe('answers', () => {
  it.each([
    ['how much protein do i have left', '**64 g** left'],
    ['how many calories did i eat yesterday', '**1,920 kcal**'],
    ['when is my next period', '**30 June**'],
    ['how was my week', '**1,590 kcal**'],
    ['why am i so tired this week', '**1,400 ml**'],
    ['motivate me', '**5-day streak**'],
    ['can i have a banana', '**651 kcal**'],
    ['how do i get more protein', 'averaged **64 g**'],
    ['calories in 2 bananas', '**210 kcal**'],
    ['how do i do a glute bridge', 'Common mistakes'],
    ['what are face pulls for', 'face pull** works your'],
    ['i have pcod, which foods are best', 'PCOS'],
  ])('answers "%s" with %s', async (text, expectedText) => {
    expect((await askCoach(text)).text).toContain(expectedText);
  });

  it('gives the time of a reminder', async () => {
    const reminders = [{ kind: 'water' as const, time: '16:30', days: [6, 7] }];
    expect((await askCoach('when is my water reminder', { reminders })).text).toContain(
      '**4:30 pm**, every Saturday and Sunday',
    );
  });

  it("uses the member's units", async () => {
    expect(
      (await askCoach('what is my weight trend', overrideProfile({ units: 'imperial' }))).text,
    ).toContain('154.3 lb');
  });

  it('cautions a member under 18 who asks how to lose weight', async () => {
    expect((await askCoach('how do i lose weight', overrideProfile({ age: 16 }))).text).toContain(
      "isn't advised while you're still growing",
    );
  });

  it('suggests three vegan meals to a vegan', async () => {
    const { text } = await askCoach(
      'what should i eat tonight',
      overrideProfile({ diet: 'vegan' }),
    );
    expect(text.match(/^• (?!.*(?:paneer|curd|egg|chicken|fish))/gim)).toHaveLength(3);
  });

  it('has every food of the meal ideas in the catalogue', () => {
    expect(new Set(ideaFoods.map(({ id }) => id))).toEqual(ideaFoodIds);
  });

  it('says when a question is out of scope', async () => {
    expect((await askCoach('what is the capital of peru')).kind).toBe('out_of_scope');
  });
});

describe('follow-ups', () => {
  it('repeats a question for another day', async () => {
    expect(
      (await askInThread('how much protein did i eat today', 'and yesterday?')).text,
    ).toContain('**74 g of protein** yesterday');
  });

  it('amends a proposal', async () => {
    const reply = await askInThread('set my water goal to 3 litres', 'make it 2 litres');
    expect(reply.actionProposal).toEqual({ type: 'set_water_goal', ml: 2000 });
  });

  it('keeps an earlier amendment', async () => {
    const reply = await askInThread('i had 2 roti for lunch', 'make it 3', 'actually for dinner');
    expect(reply.actionProposal).toMatchObject({ meal: 'dinner', items: [{ grams: 120 }] });
  });

  it('completes a request after a clarification', async () => {
    const reply = await askInThread('remind me to drink water', '4 pm');
    expect(reply.actionProposal).toMatchObject({ kind: 'water', time: '16:00' });
  });

  it('logs the food that a pronoun refers to', async () => {
    const reply = await askInThread('calories in a banana', 'log it');
    expect(reply.actionProposal).toMatchObject({ items: [{ name: 'Banana' }] });
  });

  it('starts afresh with a complete request', async () => {
    const reply = await askInThread('change my water goal', 'log 500 ml of water');
    expect(reply.actionProposal).toMatchObject({ type: 'log_water', ml: 500 });
  });
});
