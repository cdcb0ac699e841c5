import { sum, sumBy, uniq } from 'es-toolkit';

import { splitWords } from '../understanding/normalization.ts';

/** Words that share a prefix of this length count as one, which merges inflections. */
const STEM_LENGTH = 5;

/** A document in which this many texts contain a stem covers half of the stem's weight. */
const HALF_COVERAGE_TEXT_COUNT = 3;

/** The weight of a stem that no document contains. */
const UNKNOWN_STEM_WEIGHT = 1;

interface Keyword {
  weight: number;
  /** By document index, the number of the document's texts that contain the stem. */
  textCounts: Map<number, number>;
}

function listStems(text: string): string[] {
  return uniq(splitWords(text).map((word) => word.slice(0, STEM_LENGTH)));
}

/** Returns 1 for a stem of one document, down to 0 for one spread evenly over all of them. */
function computeSpecificity(textCounts: number[], documentCount: number): number {
  const totalCount = sum(textCounts);
  const entropy = sumBy(textCounts, (count) => (count / totalCount) * Math.log(totalCount / count));
  return 1 - entropy / Math.log(documentCount);
}

function collectKeywords(documents: string[][]): Map<string, Keyword> {
  const textCountsByStem = new Map<string, Keyword['textCounts']>();
  documents.forEach((texts, documentIndex) => {
    for (const stem of texts.flatMap(listStems)) {
      const textCounts = textCountsByStem.get(stem) ?? new Map<number, number>();
      textCounts.set(documentIndex, (textCounts.get(documentIndex) ?? 0) + 1);
      textCountsByStem.set(stem, textCounts);
    }
  });
  return new Map(
    [...textCountsByStem].map(([stem, textCounts]) => [
      stem,
      { weight: computeSpecificity([...textCounts.values()], documents.length), textCounts },
    ]),
  );
}

/**
 * Indexes `documents`, each a list of texts. The result gives the share of a query's keyword weight
 * that each document covers, so "what is bmr" is decided by "bmr" and not by "what is".
 */
export function indexKeywords(documents: string[][]): (query: string) => Float32Array {
  const keywordsByStem = collectKeywords(documents);
  return (query) => {
    const keywords = listStems(query).map((stem) => keywordsByStem.get(stem));
    const totalWeight = sumBy(keywords, (keyword) => keyword?.weight ?? UNKNOWN_STEM_WEIGHT);
    const coverages = new Float32Array(documents.length);
    for (const { weight, textCounts } of keywords.filter((keyword) => keyword !== undefined)) {
      for (const [documentIndex, count] of textCounts) {
        coverages[documentIndex]! +=
          (weight / totalWeight) * (count / (count + HALF_COVERAGE_TEXT_COUNT));
      }
    }
    return coverages;
  };
}
