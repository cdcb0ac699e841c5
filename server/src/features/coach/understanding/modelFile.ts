import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { resolveServerPath } from '../../../paths.ts';
import type { Intent, SafetyLabel } from './labels.ts';
import type { Lexicon } from './spelling.ts';
import type { Vocabulary } from './tfidf.ts';
import type { QuantizedVector } from './vectors.ts';

export const MODEL_PATH = resolveServerPath('models/coach/model.json.gz');

export interface StoredClassifier<Label extends string> {
  labels: readonly Label[];
  weights: QuantizedVector;
}

/** The output of `npm run train:coach`. */
export interface ModelFile {
  lexicon: Lexicon;
  vocabulary: Vocabulary;
  safety: StoredClassifier<SafetyLabel>;
  intent: StoredClassifier<Intent>;
  /** The mean embedding of each knowledge entry's questions, which takes too long to compute at start. */
  entryEmbeddings: [entryId: string, embedding: QuantizedVector][];
}

export async function readModelFile(): Promise<ModelFile> {
  return JSON.parse(gunzipSync(await readFile(MODEL_PATH)).toString()) as ModelFile;
}
