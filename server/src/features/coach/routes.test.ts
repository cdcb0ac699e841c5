import { describe, expect, it } from 'vitest';

import { createTestCoach, postMessage, TODAY } from '../../../test/testCoach.ts';
import type { TestMember } from '../../../test/testServer.ts';

const { server, premiumMember, askCoach } = await createTestCoach();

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
