import { z } from 'zod';

import { readDataFile } from '../dataFiles.ts';

const CONCEPT_PATTERNS = Object.entries(
  readDataFile('concepts.yaml', z.record(z.string(), z.string())),
).map(([concept, words]) => {
  const alternatives = words.trim().split(/\s+/).join('|').replaceAll('*', '\\w*');
  return { concept, pattern: new RegExp(`\\b(?:${alternatives})\\b`) };
});

/** Lists the concepts that `text` mentions, then each pair of them. */
export function listConcepts(text: string): string[] {
  const concepts = CONCEPT_PATTERNS.filter(({ pattern }) => pattern.test(text)).map(
    ({ concept }) => concept,
  );
  if (/\d/.test(text)) concepts.push('number');
  const pairs = concepts.flatMap((first, index) =>
    concepts.slice(index + 1).map((second) => `${first}+${second}`),
  );
  return [...concepts, ...pairs];
}
