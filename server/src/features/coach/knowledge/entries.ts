import { readdirSync } from 'node:fs';

import { z } from 'zod';

import { LevelSchema } from '../../exercises/schemas.ts';
import { DietSchema, GoalSchema, LifeStageSchema } from '../../records/types/profile.ts';
import type { CoachContext } from '../contextSchema.ts';
import { readDataFile, resolveDataPath } from '../dataFiles.ts';

const ConditionSchema = z
  .strictObject({
    goal: z.array(GoalSchema),
    fitnessLevel: z.array(LevelSchema),
    diet: z.array(DietSchema),
    lifeStage: z.array(LifeStageSchema),
  })
  .partial();

const KnowledgeEntrySchema = z.strictObject({
  id: z.string(),
  topic: z.string(),
  questions: z.array(z.coerce.string()).min(1),
  answer: z.string(),
  variants: z.array(z.strictObject({ when: ConditionSchema, text: z.string() })).default([]),
});

export type KnowledgeEntry = z.output<typeof KnowledgeEntrySchema>;

/** Loads the knowledge base, adding each entry's example messages to its questions. */
export function loadKnowledgeEntries(): KnowledgeEntry[] {
  const examples = readDataFile(
    'examples/knowledge.yaml',
    z.record(z.string(), z.array(z.string())),
  );
  return readdirSync(resolveDataPath('knowledge'))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .sort()
    .flatMap((fileName) => readDataFile(`knowledge/${fileName}`, z.array(KnowledgeEntrySchema)))
    .map((entry) => ({ ...entry, questions: [...entry.questions, ...(examples[entry.id] ?? [])] }));
}

/** Returns the entry's answer, followed by each variant whose conditions `profile` all meets. */
export function adaptAnswer(entry: KnowledgeEntry, profile: CoachContext['profile'] = {}): string {
  const additions = entry.variants
    .filter(({ when }) =>
      ConditionSchema.keyof().options.every(
        (field) => when[field]?.some((value) => value === profile[field]) ?? true,
      ),
    )
    .map(({ text }) => text);
  return `${entry.answer}\n\n${additions.join(' ')}`.trim();
}
