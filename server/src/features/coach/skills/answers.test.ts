import { expect, it } from 'vitest';

import {
  createTestCoach,
  IDEA_FOOD_IDS,
  loadIdeaFoods,
  overrideProfile,
} from '../../../../test/testCoach.ts';

const { askCoach } = await createTestCoach();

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
  ['how heavy did i go on goblet squats', 'Goblet squat: **3 sets of 10 × 12 kg**'],
  ['what was my best deadlift', "I don't see that exercise"],
  ['why did my calorie target change?', 'follows your weight'],
  ['i did my evening walk, tick my habit', 'tap it on Today'],
  ['did i lift this morning', "I don't see a workout logged today"],
  ['what is bmr', 'energy used at rest'],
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

it('names the habit of a reminder', async () => {
  const reminders = [{ kind: 'habit' as const, time: '19:15', days: [1], habitName: 'Read' }];
  expect((await askCoach('what reminders do i have', { reminders })).text).toContain(
    'Read: **7:15 pm**',
  );
});

it('says when her logs show no cause of tiredness', async () => {
  const week = { averageSleepHours: 8, loggedDayCount: 7 };
  expect((await askCoach('why am i so tired this week', { week })).text).toContain(
    "I don't see an obvious cause",
  );
});

it('names a missed workout', async () => {
  const days = [{ date: '2026-06-09', title: 'Core', status: 'pending' as const, exercises: [] }];
  expect((await askCoach('did i miss any workouts', { plan: { days } })).text).toContain(
    'You missed Core yesterday.',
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
  const { text } = await askCoach('what should i eat tonight', overrideProfile({ diet: 'vegan' }));
  expect(text.match(/^• (?!.*(?:paneer|curd|egg|chicken|fish))/gim)).toHaveLength(3);
});

it('has every food of the meal ideas in the catalogue', () => {
  expect(new Set(loadIdeaFoods().map(({ id }) => id))).toEqual(IDEA_FOOD_IDS);
});

it('says when a question is out of scope', async () => {
  expect((await askCoach('what is the capital of peru')).kind).toBe('out_of_scope');
});

it.each(['asdfgh', 'fhgjdk', 'zzzz'])('asks for details after the letters "%s"', async (text) => {
  expect((await askCoach(text)).kind).toBe('clarification');
});

it('greets a member who stretches her greeting', async () => {
  expect((await askCoach('hiii')).text).toContain('Hello!');
});
