import { randomUUID } from 'node:crypto';

import { beforeEach } from 'vitest';

import { applySeeds } from '../src/db/seed.ts';
import type { CoachContext } from '../src/features/coach/contextSchema.ts';
import type { CoachReply } from '../src/features/coach/schemas.ts';
import { MEAL_IDEAS } from '../src/features/coach/skills/mealIdeas.ts';
import { exerciseSeed } from '../src/features/exercises/seed.ts';
import { loadRecipeFoods } from '../src/features/foods/recipes/loadRecipeFoods.ts';
import { seedFoods } from '../src/features/foods/seed.ts';
import { loadUsdaFoods } from '../src/features/foods/usda/loadUsdaFoods.ts';
import { createSampleContext } from '../tools/coach/sampleContext.ts';
import { createTestServer, type TestMember } from './testServer.ts';

export const TODAY = '2026-06-10';
export const sampleContext = createSampleContext(TODAY);
export const IDEA_FOOD_IDS = new Set(MEAL_IDEAS.flatMap(({ foods }) => Object.keys(foods)));

export function loadIdeaFoods() {
  const usdaFoods = loadUsdaFoods();
  return [...loadRecipeFoods(usdaFoods), ...usdaFoods].filter(({ id }) => IDEA_FOOD_IDS.has(id));
}

export function postMessage(member: TestMember, text: string, fields = {}) {
  return member.api
    .post('/coach/messages')
    .send({ id: randomUUID(), text, timeZone: 'Asia/Kolkata', ...fields });
}

export function overrideProfile(profile: CoachContext['profile']): CoachContext {
  return { ...sampleContext, profile: { ...sampleContext.profile, ...profile } };
}

/** Starts a server with the exercises and the meal ideas' foods. Each test starts on `TODAY`. */
export async function createTestCoach() {
  const server = await createTestServer();
  await seedFoods(server.database, loadIdeaFoods());
  await applySeeds(server.database, [exerciseSeed]);
  const resetClock = () => server.clock.set(`${TODAY}T08:00:00Z`);
  beforeEach(resetClock);
  resetClock();
  const premiumMember = await server.createMember({ isPremium: true });

  async function askCoach(
    text: string,
    context: CoachContext = sampleContext,
  ): Promise<CoachReply> {
    return (await postMessage(premiumMember, text, { context }).expect(200)).body.reply;
  }

  return { server, premiumMember, askCoach };
}
