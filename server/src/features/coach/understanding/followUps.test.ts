import { expect, it } from 'vitest';

import { createTestCoach, sampleContext } from '../../../../test/testCoach.ts';
import type { CoachContext } from '../contextSchema.ts';
import type { CoachReply } from '../schemas.ts';

const { askCoach } = await createTestCoach();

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

it('repeats a question for another day', async () => {
  expect((await askInThread('how much protein did i eat today', 'and yesterday?')).text).toContain(
    '**74 g of protein** yesterday',
  );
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
