import { readFileSync } from 'node:fs';

import { resolveDataPath } from '../../src/features/coach/dataFiles.ts';
import type { KnowledgeEntry } from '../../src/features/coach/knowledge/entries.ts';
import {
  type Intent,
  INTENTS,
  SAFETY_LABELS,
  type SafetyLabel,
} from '../../src/features/coach/understanding/labels.ts';
import { normalizeText, splitWords } from '../../src/features/coach/understanding/normalization.ts';
import type { Lexicon } from '../../src/features/coach/understanding/spelling.ts';

/** The examples contain deliberate misspellings, which rarely occur this often. */
const MIN_EXAMPLE_WORD_COUNT = 3;

/** Spelling correction leaves the words of these files as they are. */
const WORD_FILES = ['hindiWords.txt', 'hinglish.yaml', 'foodWords.yaml', 'concepts.yaml'];

export interface Example<Label extends string> {
  message: string;
  label: Label;
}

function readExamples<Label extends string>(
  directory: string,
  labels: readonly Label[],
): Example<Label>[] {
  return labels.flatMap((label) =>
    readFileSync(resolveDataPath('examples', directory, `${label}.txt`), 'utf8')
      .split('\n')
      .filter(Boolean)
      .map((message) => ({ message, label })),
  );
}

export function readIntentExamples(): Example<Intent>[] {
  return readExamples('intents', INTENTS);
}

export function readSafetyExamples(): Example<SafetyLabel>[] {
  return readExamples('safety', SAFETY_LABELS);
}

function listWords(texts: string[]): string[] {
  return texts.flatMap((text) => splitWords(normalizeText(text)));
}

/** Counts the words of the knowledge base and the recurring words of `messages`. */
export function buildLexicon(messages: string[], entries: KnowledgeEntry[]): Lexicon {
  const wordFileTexts = WORD_FILES.map((fileName) =>
    readFileSync(resolveDataPath(fileName), 'utf8'),
  );
  const answers = entries.map(({ answer }) => answer);
  // A word followed by * is only a stem.
  const trustedWords = new Set(
    listWords([...answers, ...wordFileTexts.map((text) => text.replace(/\w{1,}\*/g, ''))]),
  );
  const counts = new Map<string, number>();
  const questions = entries.flatMap((entry) => entry.questions);
  for (const word of [...listWords([...messages, ...questions]), ...trustedWords]) {
    counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return Object.fromEntries(
    [...counts].filter(
      ([word, count]) =>
        /^[a-z]+$/.test(word) && (trustedWords.has(word) || count >= MIN_EXAMPLE_WORD_COUNT),
    ),
  );
}
