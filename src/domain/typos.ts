import measureDistance from 'damerau-levenshtein';

const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

function getMaxTypoCount({ length }: string): number {
  if (length < MIN_LENGTH_FOR_ONE_TYPO) return 0;
  return length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
}

/** A typo is one missing, extra or wrong letter, or two adjacent letters that are swapped. */
export function isWithinTypoLimit(queryWord: string, word: string): boolean {
  const maxTypoCount = getMaxTypoCount(queryWord);
  return (
    Math.abs(word.length - queryWord.length) <= maxTypoCount &&
    measureDistance(queryWord, word).steps <= maxTypoCount
  );
}
