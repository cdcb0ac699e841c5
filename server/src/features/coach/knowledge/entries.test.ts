import { expect, it } from 'vitest';
import { z } from 'zod';

import { readDataFile } from '../dataFiles.ts';
import { adaptAnswer, loadKnowledgeEntries } from './entries.ts';

const entryIds = loadKnowledgeEntries().map(({ id }) => id);

const entry = {
  id: 'protein',
  topic: 'protein',
  questions: ['protein'],
  answer: 'Eat protein.',
  variants: [
    { when: { diet: ['vegan' as const], goal: ['strength' as const] }, text: 'Try tofu.' },
  ],
};

it('has at least 200 entries', () => {
  expect(entryIds.length).toBeGreaterThanOrEqual(200);
});

it('gives each entry its own id', () => {
  expect(new Set(entryIds).size).toBe(entryIds.length);
});

it('has an entry for every group of examples', () => {
  const examples = readDataFile('examples/knowledge.yaml', z.record(z.string(), z.unknown()));
  expect(entryIds).toEqual(expect.arrayContaining(Object.keys(examples)));
});

it('appends a variant whose conditions the profile all meets', () => {
  expect(adaptAnswer(entry, { diet: 'vegan', goal: 'strength' })).toBe('Eat protein.\n\nTry tofu.');
});

it('omits a variant with an unmet condition', () => {
  expect(adaptAnswer(entry, { diet: 'vegan' })).toBe('Eat protein.');
});
