import { maskHarmlessMentions } from '../safety/harmlessMentions.ts';
import { combineFeatures, type Features } from './classifier.ts';
import type { Encoder } from './encoder.ts';
import { normalizeText, translateHinglish } from './normalization.ts';
import { createSpellingCorrector, type Lexicon } from './spelling.ts';
import { createVectorizer, listClassifierTerms, type Vocabulary } from './tfidf.ts';

export interface Utterance {
  /** Normalized but not corrected, for names that the lexicon lacks. */
  literalText: string;
  /** `literalText` with its spelling corrected. */
  text: string;
  /** `text` with Hindi words replaced by English ones. */
  englishText: string;
  /** `englishText` with idioms and denials masked; the input of the models. */
  modelText: string;
}

export interface Analysis extends Utterance {
  embedding: Float32Array;
  features: Features;
}

export type UtteranceParser = (message: string) => Utterance;

export interface Analyzer {
  encode: Encoder;
  extractFeatures: (modelText: string, embedding: Float32Array) => Features;
  analyzeUtterance: (utterance: Utterance) => Promise<Analysis>;
}

export function createUtteranceParser(lexicon: Lexicon): UtteranceParser {
  const correctSpelling = createSpellingCorrector(lexicon);
  return (message) => {
    const literalText = normalizeText(message);
    const englishText = translateHinglish(
      normalizeText(correctSpelling(translateHinglish(literalText))),
    );
    return {
      literalText,
      text: normalizeText(correctSpelling(literalText)),
      englishText,
      modelText: maskHarmlessMentions(englishText),
    };
  };
}

export function createAnalyzer(vocabulary: Vocabulary, encode: Encoder): Analyzer {
  const vectorize = createVectorizer(vocabulary, listClassifierTerms);
  const extractFeatures: Analyzer['extractFeatures'] = (modelText, embedding) =>
    combineFeatures(embedding, vectorize(modelText));
  return {
    encode,
    extractFeatures,
    async analyzeUtterance(utterance) {
      const embedding = await encode(utterance.modelText);
      return {
        ...utterance,
        embedding,
        features: extractFeatures(utterance.modelText, embedding),
      };
    },
  };
}
